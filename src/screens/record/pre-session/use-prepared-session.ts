import pick from 'lodash/pick';
import { useEffect, useMemo, useRef } from 'react';

import type { Sensor } from '@/api/types';
import { useMembership, useStableId, useUser } from '@/hooks/use-account';
import { useRecorder } from '@/hooks/use-recorder';
import type { SessionSetup } from '@/recording/types';
import { useRuntime, useServices } from '@/runtime/runtime-provider';
import { getMemberName } from '@/screens/shared/member-name';
import { requestNotificationPermission } from '@/services/push/request-permission';
import type { Unsubscribe } from '@/services/types';

import type { SessionChoices } from './use-session-choices';

/** Connects `sensors` while the horse is still being chosen. */
function useConnections(sensors: Sensor[]): void {
    const { sensorManager } = useRuntime();
    const releasesRef = useRef<Unsubscribe[]>([]);

    // New connections are taken before the old are released, so an unchanged sensor stays connected.
    useEffect(() => {
        const previousReleases = releasesRef.current;
        releasesRef.current = sensors.map((sensor) => sensorManager.connect(sensor, {}));
        previousReleases.forEach((release) => release());
    }, [sensorManager, sensors]);

    useEffect(() => () => releasesRef.current.forEach((release) => release()), []);
}

/** Keeps the recorder prepared with the current choices, so that the phone or watch can start it. */
export function usePreparedSession(
    { horse, rider, track }: SessionChoices,
    sensors: Sensor[],
): void {
    const recorder = useRecorder();
    const { push } = useServices();
    const user = useUser();
    const membership = useMembership();
    const stableId = useStableId();

    const setup = useMemo((): SessionSetup | null => {
        if (!user || !membership || !stableId || !horse) {
            return null;
        }
        return {
            userId: user.id,
            stableId,
            horseId: horse.id,
            horseName: horse.name,
            riderId: (rider ?? membership).id,
            riderName: rider ? getMemberName(rider) : user.displayName,
            trackId: track?.id ?? null,
            finishLine: track?.finishLine ?? null,
            sensors: sensors.map((sensor) =>
                pick(sensor, 'id', 'type', 'model', 'serialNumber', 'limb'),
            ),
        };
    }, [user, membership, stableId, horse, rider, track, sensors]);

    useEffect(() => {
        // The stationary prompt and Android's recording notice are notifications.
        void recorder.requestPermissions().then(() => requestNotificationPermission(push));
        return () => recorder.cancelPreparation();
    }, [push, recorder]);

    useEffect(() => {
        if (setup) {
            recorder.prepare(setup);
        } else {
            recorder.cancelPreparation();
        }
    }, [recorder, setup]);

    useConnections(sensors);
}
