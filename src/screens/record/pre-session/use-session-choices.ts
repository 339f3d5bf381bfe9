import pick from 'lodash/pick';
import { useEffect, useMemo, useRef, useState } from 'react';

import type { Horse, Membership, Sensor, Track } from '@/api/types';
import { useMembership, useStableId, useUser } from '@/hooks/use-account';
import { useRecorder } from '@/hooks/use-recorder';
import { useHorses, useMembers, useTracks } from '@/hooks/use-records';
import { useRememberedChoice } from '@/hooks/use-remembered-choice';
import type { SessionSetup } from '@/recording/types';
import { useRuntime, useServices } from '@/runtime/runtime-provider';
import { requestNotificationPermission } from '@/services/push/request-permission';
import type { Unsubscribe } from '@/services/types';

export interface SessionChoices {
    horses: Horse[];
    horse: Horse | null;
    selectHorse(horseId: string): void;
    /** The other people who can be named as the rider. A jockey can name nobody else. */
    otherRiders: Membership[];
    /** `null` when the user rides. */
    rider: Membership | null;
    selectRider(riderId: string | null): void;
    tracks: Track[];
    track: Track | null;
    selectTrack(trackId: string | null): void;
}

/** The horse is chosen for each session. The rider and track are remembered. */
export function useSessionChoices(initialHorseId: string | undefined): SessionChoices {
    const membership = useMembership();
    const horses = useHorses().filter((horse) => !horse.archived);
    const tracks = useTracks();
    const otherRiders = useMembers().filter(
        ({ id, role, status }) => id !== membership?.id && role === 'jockey' && status === 'active',
    );
    const [horseId, selectHorse] = useState(initialHorseId);
    const [riderId, selectRider] = useRememberedChoice<string | null>('rider');
    const [trackChoice, rememberTrack] = useRememberedChoice<{ id: string | null }>('track');

    const defaultTrack = trackChoice?.id === null ? null : (tracks.at(0) ?? null);
    return {
        horses,
        horse: horses.find(({ id, isReadOnly }) => id === horseId && !isReadOnly) ?? null,
        selectHorse,
        otherRiders,
        rider: otherRiders.find(({ id }) => id === riderId) ?? null,
        selectRider,
        tracks,
        track: tracks.find(({ id }) => id === trackChoice?.id) ?? defaultTrack,
        selectTrack: (id) => rememberTrack({ id }),
    };
}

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
            riderName: rider ? (rider.displayName ?? rider.email) : user.displayName,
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
