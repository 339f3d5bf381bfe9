import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Notice, RowGroup, Screen, SectionHeading } from '@/components';
import { useIsStableLoaded, useSensors } from '@/hooks/use-records';
import { useSensorKit } from '@/hooks/use-sensor-kit';
import { useBluetoothAvailability } from '@/hooks/use-sensor-status';
import { getLocationStatus } from '@/recording/location-tracker';
import type { LocationStatus } from '@/recording/types';
import { useRuntime, useServices } from '@/runtime/runtime-provider';
import { BluetoothNotice } from '@/screens/shared/bluetooth-notice';
import { LocationNotice } from '@/screens/shared/location-notice';

import { KitSection, PairedSensorRow } from './kit-section';
import { NearbySection } from './nearby-section';

/** Follows the location permission without requesting it. */
function useLocationStatus(): LocationStatus {
    const { lifecycle, location } = useServices();
    const [status, setStatus] = useState<LocationStatus>('unknown');

    useEffect(() => {
        function refreshStatus(): void {
            void location.getPermission().then(getLocationStatus).then(setStatus);
        }
        refreshStatus();
        return lifecycle.onForegroundChange(refreshStatus);
    }, [lifecycle, location]);

    return status;
}

function PairedSections(): ReactElement {
    const { t } = useTranslation('sensors');
    const { kits, kit: chosenKit } = useSensorKit();
    const sensors = useSensors();
    const spareSensors = sensors.filter(
        ({ sensorSetId }) => !kits.some(({ id }) => id === sensorSetId),
    );

    return (
        <>
            {sensors.length === 0 && (
                <Notice tone="info" title={t('kits.introTitle')} message={t('kits.intro')} />
            )}
            {kits.map((kit) => (
                <KitSection
                    key={kit.id}
                    kit={kit}
                    isChosen={kits.length > 1 && kit === chosenKit}
                />
            ))}
            {spareSensors.length > 0 && (
                <>
                    <SectionHeading title={t('kits.spare')} />
                    <RowGroup>
                        {spareSensors.map((sensor) => (
                            <PairedSensorRow key={sensor.id} sensor={sensor} />
                        ))}
                    </RowGroup>
                </>
            )}
        </>
    );
}

export function SensorsScreen(): ReactElement {
    const { t } = useTranslation('sensors');
    const { sensorManager } = useRuntime();
    const isStableLoaded = useIsStableLoaded();
    const isBluetoothAvailable = useBluetoothAvailability() === 'available';
    const locationStatus = useLocationStatus();

    // The scan continues behind the editor, because Android limits how often one can start.
    useEffect(() => {
        void sensorManager.requestPermission();
        return sensorManager.startDiscovery();
    }, [sensorManager]);

    return (
        <Screen title={t('title')}>
            <BluetoothNotice />
            <LocationNotice status={locationStatus} />
            {isStableLoaded ? <PairedSections /> : <LoadingState />}
            {isStableLoaded && isBluetoothAvailable && <NearbySection />}
        </Screen>
    );
}
