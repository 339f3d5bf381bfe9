import { useMemo } from 'react';

import type { Horse, Session } from '@/api/types';

import { useMembership } from './use-account';

/** What the screens offer. The server enforces the same rules. */
export interface Permissions {
    /** Horses, tracks, team, plans and reports. */
    canManageStable: boolean;
    /** Sessions, HRV readings and sensor pairing. */
    canRecord: boolean;
    canEditSession(session: Pick<Session, 'riderId'>): boolean;
    /** When false, the phone holds only part of the horse's history: derive no figure from it. */
    canReadHistory(horse: Pick<Horse, 'isHistoryVisible'>): boolean;
}

export function usePermissions(): Permissions {
    const membership = useMembership();

    return useMemo(() => {
        const isTrainer = membership?.role === 'trainer';
        const isJockey = membership?.role === 'jockey';
        return {
            canManageStable: isTrainer,
            canRecord: isTrainer || isJockey,
            canEditSession: ({ riderId }) => isTrainer || (isJockey && riderId === membership.id),
            canReadHistory: (horse) => horse.isHistoryVisible,
        };
    }, [membership]);
}
