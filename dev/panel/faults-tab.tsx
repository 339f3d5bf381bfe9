import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { RowGroup, SwitchRow } from '@/components';
import { LIMBS } from '@/metrics/types';

import { FAKE_KITS } from '../fakes/kits';
import type { SensorSlot } from '../fakes/settings';
import { useSetting } from './hooks';
import { SettingChips, SettingSwitch } from './setting-controls';

const SLOTS: SensorSlot[] = ['girth', ...LIMBS];

export function FaultsTab(): ReactElement {
    const [offSensors, setOffSensors] = useSetting('offSensors');

    return (
        <>
            <RowGroup label={`Power of ${FAKE_KITS[0].name}`}>
                {SLOTS.map((slot) => (
                    <SwitchRow
                        key={slot}
                        title={slot === 'girth' ? 'Girth sensor on' : `${slot} sensor on`}
                        value={!offSensors.includes(slot)}
                        onChange={() => setOffSensors(xor(offSensors, [slot]))}
                    />
                ))}
            </RowGroup>
            <SettingChips
                title="Girth contact"
                name="girthContact"
                options={[
                    ['good', 'Good'],
                    ['poor', 'Poor'],
                    ['dry', 'Dry coat'],
                ]}
            />
            <SettingChips
                title="GPS signal"
                name="gpsSignal"
                options={[
                    ['good', 'Good'],
                    ['poor', 'Poor'],
                    ['lost', 'Lost'],
                ]}
            />
            <RowGroup>
                <SettingSwitch title="Bluetooth congested" name="isBluetoothCongested" />
            </RowGroup>
        </>
    );
}
