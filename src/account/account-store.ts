import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountMembership, User } from '@/api/types';
import type { KeyValueStorage } from '@/services/storage/types';
import { readJson, writeJsonIfPossible } from '@/storage/json';

export interface AccountState {
    /** Stays set after a 401, so that a recording in progress keeps its stable. */
    user: User | null;
    memberships: AccountMembership[];
    /** The stable on screen: one of `memberships`, or `null` when there is none. */
    stableId: string | null;
    isAuthenticated: boolean;
}

export type AccountStatus = 'signedOut' | 'needsStable' | 'ready';

export const SIGNED_OUT_STATE: AccountState = {
    user: null,
    memberships: [],
    stableId: null,
    isAuthenticated: false,
};

const STORE_NAME = 'account';
const STATE_KEY = 'state';

/** Creates a store that persists every `setState`, so that the app can launch offline. */
export function createAccountStore(storage: KeyValueStorage): StoreApi<AccountState> {
    const keyValueStore = storage.open(STORE_NAME);
    const store = createStore(
        () => readJson<AccountState>(keyValueStore, STATE_KEY) ?? SIGNED_OUT_STATE,
    );
    store.subscribe((state) => writeJsonIfPossible(keyValueStore, STATE_KEY, state));
    return store;
}

export function getAccountStatus({ isAuthenticated, stableId }: AccountState): AccountStatus {
    if (!isAuthenticated) {
        return 'signedOut';
    }
    return stableId === null ? 'needsStable' : 'ready';
}

export function getCurrentMembership(state: AccountState): AccountMembership | null {
    return state.memberships.find(({ stableId }) => stableId === state.stableId) ?? null;
}
