import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sensor } from '@/api/types';
import {
    Badge,
    IconButton,
    Notice,
    PendingCloud,
    Row,
    RowGroup,
    SectionHeading,
} from '@/components';
import { useSensorStatus } from '@/hooks/use-sensor-status';
import { usePendingState } from '@/hooks/use-sync';
import { formatBattery } from '@/screens/shared/sensor-text';
import type { Kit } from '@/sensors/kits';

import { SensorMark } from './sensor-mark';

export function PairedSensorRow({ sensor }: { sensor: Sensor }): ReactElement {
    const { t } = useTranslation('sensors');
    const status = useSensorStatus(sensor);
    const pendingState = usePendingState('sensors', sensor.id);
    const { serialNumber } = sensor;
    return (
        <Row
            left={<SensorMark type={sensor.type} limb={sensor.limb} />}
            title={sensor.name}
            subtitle={formatBattery(status) ?? sensor.model}
            right={
                <>
                    <PendingCloud state={pendingState} />
                    {(status.isConnected || status.isNearby) && (
                        <Badge
                            tone="success"
                            label={t(status.isConnected ? 'status.connected' : 'status.nearby')}
                        />
                    )}
                </>
            }
            onPress={() =>
                router.push({ pathname: '/settings/sensors/edit', params: { serialNumber } })
            }
        />
    );
}

export function KitSection({ kit, isChosen }: { kit: Kit; isChosen: boolean }): ReactElement {
    const { t } = useTranslation('sensors');
    const hasGirth = kit.sensors.some((sensor) => sensor.type === 'hr');
    return (
        <>
            <SectionHeading
                title={kit.name}
                subtitle={isChosen ? t('kits.thisPhone') : undefined}
                right={
                    <IconButton
                        icon={Pencil}
                        label={t('kits.edit', { name: kit.name })}
                        onPress={() =>
                            router.push({
                                pathname: '/settings/sensors/kit',
                                params: { kitId: kit.id },
                            })
                        }
                    />
                }
            />
            {kit.sensors.length === 0 ? (
                <Notice message={t('kits.empty')} />
            ) : (
                <RowGroup hint={hasGirth ? undefined : t('kits.noGirth')}>
                    {kit.sensors.map((sensor) => (
                        <PairedSensorRow key={sensor.id} sensor={sensor} />
                    ))}
                </RowGroup>
            )}
        </>
    );
}
