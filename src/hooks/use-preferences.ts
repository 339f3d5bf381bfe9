import { useStore } from 'zustand';

import type { UnitSystem } from '@/metrics/types';
import { useRuntime } from '@/runtime/runtime-provider';
import type { Preferences } from '@/stores/preferences';

import { useRepositorySelector } from './use-stable-context';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
    return useStore(useRuntime().preferences, (preferences) => preferences[key]);
}

export function useSetPreferences(): (changes: Partial<Preferences>) => void {
    return useRuntime().preferences.setState;
}

/** Returns the user's choice of units, or else the stable's. */
export function useUnitSystem(): UnitSystem {
    const stableUnits = useRepositorySelector((repository) => repository.getStable()?.units, null);
    return usePreference('unitSystem') ?? stableUnits ?? 'metric';
}
