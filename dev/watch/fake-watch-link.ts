import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter } from '@/services/emitter';
import type { WatchLink, WatchMessageListener, WatchPayload } from '@/services/watch-link/types';
import { snapshotSchema, type WatchCommand, type WatchSnapshot } from '@/watch/messages';

interface FakeWatchState {
    snapshot: WatchSnapshot | null;
    isReachable: boolean;
}

/** A `WatchLink` together with the watch's end of it. */
export interface FakeWatchLink extends WatchLink {
    store: StoreApi<FakeWatchState>;
    setReachable(isReachable: boolean): void;
    /** Resolves to the phone's reply; rejects when the phone is unreachable. */
    sendCommand(command: WatchCommand): Promise<WatchSnapshot>;
}

export function createFakeWatchLink(): FakeWatchLink {
    const store = createStore<FakeWatchState>(() => ({ snapshot: null, isReachable: true }));
    const messages = createEmitter<Parameters<WatchMessageListener>>();
    let deferredContext: WatchPayload | null = null;

    function receivePayload(payload: WatchPayload): WatchSnapshot {
        const snapshot = snapshotSchema.strict().parse(payload);
        store.setState({ snapshot });
        return snapshot;
    }

    return {
        store,
        sendMessage: (payload) => {
            if (store.getState().isReachable) receivePayload(payload);
        },
        updateContext: (payload) => {
            if (store.getState().isReachable) receivePayload(payload);
            else deferredContext = payload;
        },
        onMessage: (listener) => messages.subscribe(([message, reply]) => listener(message, reply)),
        setReachable: (isReachable) => {
            store.setState({ isReachable });
            if (!isReachable || deferredContext === null) return;
            receivePayload(deferredContext);
            deferredContext = null;
        },
        sendCommand: (command) =>
            new Promise((resolve, reject) => {
                if (!store.getState().isReachable) reject(new Error('The phone is unreachable.'));
                else messages.emit([command, (reply) => resolve(receivePayload(reply))]);
            }),
    };
}
