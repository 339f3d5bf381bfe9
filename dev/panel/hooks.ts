import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { FakeSettings } from '../fakes/settings';

const POLL_INTERVAL_MS = 500;

export function useSetting<Key extends keyof FakeSettings>(
    key: Key,
): [FakeSettings[Key], (value: FakeSettings[Key]) => void] {
    const value = useStore(firstlotDev.services.settings, (settings) => settings[key]);
    return [value, (newValue) => firstlotDev.configure({ [key]: newValue })];
}

/** Re-reads a value that has no change event, in real time. `readValue` must be a stable function. */
export function usePolledValue<Value>(readValue: () => Value): Value {
    const [value, setValue] = useState(readValue);
    useEffect(() => {
        const timer = setInterval(() => setValue(readValue()), POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [readValue]);
    return value;
}
