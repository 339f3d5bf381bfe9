import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/services/storage/types';
import { readJson, writeJsonIfPossible } from '@/storage/json';

/** The last choices made in forms, by a key that each feature defines. Values are JSON. */
export type ChoicesStore = StoreApi<Record<string, unknown>>;

const CHOICES_KEY = 'choices';

/** Creates a store that persists every `setState`. */
export function createChoicesStore(keyValueStore: KeyValueStore): ChoicesStore {
    const store = createStore(
        () => readJson<Record<string, unknown>>(keyValueStore, CHOICES_KEY) ?? {},
    );
    store.subscribe((choices) => writeJsonIfPossible(keyValueStore, CHOICES_KEY, choices));
    return store;
}
