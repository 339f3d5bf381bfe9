import { useStore } from 'zustand';

import type { Account } from '@/account/account';
import {
    type AccountStatus,
    getAccountStatus,
    getCurrentMembership,
} from '@/account/account-store';
import type { AccountMembership, Role, User } from '@/api/types';
import { useRuntime } from '@/runtime/runtime-provider';

export function useAccount(): Account {
    return useRuntime().account;
}

export function useIsRecording(): boolean {
    return useStore(
        useRuntime().recorder.store,
        ({ phase }) => phase === 'live' || phase === 'recovering',
    );
}

/** Drives the router's guards. A 401 or a revocation takes effect once a recording has ended. */
export function useAccountStatus(): AccountStatus {
    const status = useStore(useAccount().store, getAccountStatus);
    const hasUser = useUser() !== null;
    return useIsRecording() && hasUser ? 'ready' : status;
}

export function useUser(): User | null {
    return useStore(useAccount().store, (state) => state.user);
}

export function useAccountMemberships(): AccountMembership[] {
    return useStore(useAccount().store, (state) => state.memberships);
}

/** Returns the user's membership of the open stable. Its `id` is what `riderId` refers to. */
export function useMembership(): AccountMembership | null {
    return useStore(useAccount().store, getCurrentMembership);
}

export function useStableId(): string | null {
    return useStore(useAccount().store, (state) => state.stableId);
}

export function useRole(): Role | null {
    return useMembership()?.role ?? null;
}
