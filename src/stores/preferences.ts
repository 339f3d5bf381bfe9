import { createStore, type StoreApi } from 'zustand/vanilla';

import type { UnitSystem } from '@/metrics/types';
import type { KeyValueStorage } from '@/services/storage/types';
import { readJson, writeJsonIfPossible } from '@/storage/json';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of this phone, whoever is signed in. */
export interface Preferences {
    theme: ThemePreference;
    /** `null` follows the stable's units. */
    unitSystem: UnitSystem | null;
    areCalloutsEnabled: boolean;
    /** Sectionals slower than this speed are not called out. */
    calloutMinSpeedMs: number;
    isAcwrAlertEnabled: boolean;
    isSymmetryAlertEnabled: boolean;
    isReminderEnabled: boolean;
    /** Local time of the morning reading reminder. */
    reminderTime: { hour: number; minute: number };
}

export type PreferencesStore = StoreApi<Preferences>;

const STORE_NAME = 'preferences';
const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
    theme: 'system',
    unitSystem: null,
    areCalloutsEnabled: true,
    calloutMinSpeedMs: 10,
    isAcwrAlertEnabled: true,
    isSymmetryAlertEnabled: true,
    isReminderEnabled: false,
    reminderTime: { hour: 5, minute: 0 },
};

/** Creates a store that persists every `setState`. */
export function createPreferencesStore(storage: KeyValueStorage): PreferencesStore {
    const keyValueStore = storage.open(STORE_NAME);
    const store = createStore<Preferences>(() => ({
        ...DEFAULT_PREFERENCES,
        ...readJson<Partial<Preferences>>(keyValueStore, PREFERENCES_KEY),
    }));
    store.subscribe((preferences) =>
        writeJsonIfPossible(keyValueStore, PREFERENCES_KEY, preferences),
    );
    return store;
}
