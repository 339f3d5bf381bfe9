import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/storage/types';
import { readJson, writeJsonIfPossible } from '@/storage/json';

import type { Runner } from '../validate/race-file';

/** The part of the dev entry's own state that survives a relaunch, besides the settings. */
export interface DevState {
    /** The simulated wall clock minus the real one. */
    wallOffsetMs: number;
    /** Set while a session is live. */
    scenarioStartWallTimeMs: number | null;
    /** When set, it replaces the scenario of the settings. */
    raceRunner: Runner | null;
    /** Set while an event log plays. */
    logPlayback: { text: string; firstEventIndex: number; wallShiftMs: number } | null;
}

export type DevStateStore = StoreApi<DevState>;

export function createDevStateStore(): DevStateStore {
    return createStore<DevState>(() => ({
        wallOffsetMs: 0,
        scenarioStartWallTimeMs: null,
        raceRunner: null,
        logPlayback: null,
    }));
}

/** Restores `store` from `storage` and saves its changes, one key per field. */
export function persistStore<State extends object>(
    store: StoreApi<State>,
    storage: KeyValueStore,
): void {
    const savedEntries = storage.getKeys().map((key) => [key, readJson(storage, key)]);
    store.setState(Object.fromEntries(savedEntries));
    store.subscribe((state, previousState) => {
        for (const key in state) {
            if (state[key] !== previousState[key]) writeJsonIfPossible(storage, key, state[key]);
        }
    });
}
