import { useState } from 'react';

import type { Horse, Membership, Track } from '@/api/types';
import { useMembership } from '@/hooks/use-account';
import { useHorses, useMembers, useStable, useTrack, useTracks } from '@/hooks/use-records';
import { useStoredChoice } from '@/hooks/use-stored-choice';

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

/** The horse is chosen for each session. The rider and track are stored. */
export function useSessionChoices(initialHorseId: string | undefined): SessionChoices {
    const membership = useMembership();
    const horses = useHorses().filter((horse) => !horse.archived);
    const tracks = useTracks();
    const defaultTrack = useTrack(useStable()?.defaultTrackId) ?? tracks.at(0) ?? null;
    const otherRiders = useMembers().filter(
        ({ id, role, status }) => id !== membership?.id && role === 'jockey' && status === 'active',
    );
    const [horseId, selectHorse] = useState(initialHorseId);
    const [riderId, selectRider] = useStoredChoice<string | null>('rider');
    const [trackChoice, storeTrack] = useStoredChoice<{ id: string | null }>('track');

    const fallbackTrack = trackChoice?.id === null ? null : defaultTrack;
    return {
        horses,
        horse: horses.find(({ id, isReadOnly }) => id === horseId && !isReadOnly) ?? null,
        selectHorse,
        otherRiders,
        rider: otherRiders.find(({ id }) => id === riderId) ?? null,
        selectRider,
        tracks,
        track: tracks.find(({ id }) => id === trackChoice?.id) ?? fallbackTrack,
        selectTrack: (id) => storeTrack({ id }),
    };
}
