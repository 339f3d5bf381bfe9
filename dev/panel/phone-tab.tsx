import type { ReactElement } from 'react';

import { Button, RowGroup } from '@/components';
import type { PermissionStatus } from '@/services/types';

import { SettingChips, SettingSwitch } from './setting-controls';

const PERMISSION_OPTIONS: [PermissionStatus, string][] = [
    ['undetermined', 'Not asked'],
    ['granted', 'Granted'],
    ['denied', 'Denied'],
    ['blocked', 'Blocked'],
];

export function PhoneTab(): ReactElement {
    return (
        <>
            <RowGroup>
                <SettingSwitch title="Airplane mode" name="isAirplaneMode" />
                <SettingSwitch title="Bluetooth" name="isBluetoothOn" />
                <SettingSwitch title="Precise location" name="isLocationPrecise" />
                <SettingSwitch title="App in foreground" name="isForeground" />
                <SettingSwitch title="Storage full" name="isStorageFull" />
            </RowGroup>
            <Button
                label="Kill app"
                size="small"
                variant="secondary"
                onPress={firstlotDev.killApp}
            />
            <SettingChips
                title="Server"
                name="serverLink"
                options={[
                    ['up', 'Up'],
                    ['unreachable', 'Unreachable'],
                    ['stalled', 'Stalled'],
                    ['losesResponses', 'Responses lost'],
                ]}
            />
            <SettingChips
                title="Bluetooth permission"
                name="bluetoothPermission"
                options={PERMISSION_OPTIONS}
            />
            <SettingChips
                title="Location permission"
                name="locationPermission"
                options={PERMISSION_OPTIONS}
            />
            <SettingChips
                title="Notification permission"
                name="notificationPermission"
                options={PERMISSION_OPTIONS}
            />
            <SettingChips
                title="Platform"
                name="platform"
                options={[
                    ['ios', 'iOS'],
                    ['android', 'Android'],
                ]}
            />
        </>
    );
}
