import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HapticFeedback } from '@/services/haptics/types';
import type { PushMessage, PushTrigger } from '@/services/push/types';
import type { TextFile } from '@/services/sharing/types';

/** What the app has sent to the phone's outputs since launch, oldest first. */
export interface OutputLog {
    spokenTexts: string[];
    hapticFeedbacks: HapticFeedback[];
    /** The pulse count of each vibration. */
    vibrations: number[];
    notifications: PushMessage[];
    scheduledNotifications: { message: PushMessage; trigger: PushTrigger }[];
    /** The `content` of an image is its URI. */
    sharedFiles: TextFile[];
    /** The system settings appear as `app-settings:`. */
    openedUrls: string[];
    keepAwakeCount: number;
}

export type OutputLogStore = StoreApi<OutputLog>;

type ListKey = Exclude<keyof OutputLog, 'keepAwakeCount'>;

export function createOutputLog(): OutputLogStore {
    return createStore<OutputLog>(() => ({
        spokenTexts: [],
        hapticFeedbacks: [],
        vibrations: [],
        notifications: [],
        scheduledNotifications: [],
        sharedFiles: [],
        openedUrls: [],
        keepAwakeCount: 0,
    }));
}

export function appendToLog<Key extends ListKey>(
    log: OutputLogStore,
    key: Key,
    entry: OutputLog[Key][number],
): void {
    log.setState((state) => ({ [key]: [...state[key], entry] }));
}
