import { router } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button, Notice, Row, RowGroup, SectionHeading, Spinner } from '@/components';
import { useSensors } from '@/hooks/use-records';
import { joinFacts } from '@/locale';
import { useRuntime } from '@/runtime/runtime-provider';
import type { NearbySensor } from '@/sensors/sensor-discovery';

import { SensorMark } from './sensor-mark';

const SENSOR_TYPES = ['hr', 'motion'] as const;

function NearbySensorRow({ sensor }: { sensor: NearbySensor }): ReactElement {
    const { t } = useTranslation('sensors');
    const { type, model, serialNumber, batteryPercent } = sensor;

    function openEditor(): void {
        router.push({
            pathname: '/settings/sensors/edit',
            params: { serialNumber, type, model },
        });
    }

    return (
        <Row
            left={<SensorMark type={type} />}
            title={model}
            subtitle={joinFacts(
                serialNumber ?? t('nearby.reading'),
                batteryPercent !== null && t('batteryShort', { percent: batteryPercent }),
            )}
            right={
                <Button
                    size="small"
                    variant="raised"
                    label={t('nearby.pair')}
                    aria-label={t('nearby.pairLabel', { name: `${model} ${serialNumber ?? ''}` })}
                    isDisabled={serialNumber === null}
                    onPress={openEditor}
                />
            }
        />
    );
}

/** The sensors in range that the stable has not paired, by type. */
export function NearbySection(): ReactElement {
    const { t } = useTranslation('sensors');
    const { discoveryStore } = useRuntime().sensorManager;
    const pairedSerialNumbers = new Set<string | null>(
        useSensors().map((sensor) => sensor.serialNumber),
    );
    const newSensors = useStore(discoveryStore, (state) => state.nearbySensors).filter(
        (sensor) => !pairedSerialNumbers.has(sensor.serialNumber),
    );

    return (
        <>
            <SectionHeading
                title={t('nearby.title')}
                subtitle={t('nearby.scanning')}
                right={<Spinner />}
            />
            {newSensors.length === 0 && (
                <Notice
                    icon={BluetoothSearching}
                    title={t('nearby.noNewSensors')}
                    message={t('nearby.hint')}
                />
            )}
            {SENSOR_TYPES.map((type) => {
                const sensors = newSensors.filter((sensor) => sensor.type === type);
                return (
                    sensors.length > 0 && (
                        <RowGroup key={type} label={t(`type.${type}`)}>
                            {sensors.map((sensor) => (
                                <NearbySensorRow key={sensor.deviceId} sensor={sensor} />
                            ))}
                        </RowGroup>
                    )
                );
            })}
        </>
    );
}
