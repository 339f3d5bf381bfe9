import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToNothing, useStableContext } from './use-stable-context';

/** Stores a JSON value under `key`, for this user and stable, across launches. */
export function useStoredChoice<Value>(key: string): [Value | null, (value: Value) => void] {
    const store = useStableContext()?.choices;
    const choice = useSyncExternalStore(
        store?.subscribe ?? subscribeToNothing,
        () => (store?.getState()[key] as Value | undefined) ?? null,
    );
    const storeChoice = useCallback(
        (value: Value) => store?.setState({ [key]: value }),
        [store, key],
    );
    return [choice, storeChoice];
}
