import type { Unsubscribe } from '../types';

/** Values are property-list types: omit a key instead of sending null. The key `id` is reserved. */
export type WatchPayload = Record<string, string | number | boolean>;

export type WatchMessageListener = (
    message: Record<string, unknown>,
    reply: (payload: WatchPayload) => void,
) => void;

/** The direct link to a paired watch. Without a watch, every call does nothing. */
export interface WatchLink {
    /** Delivers `payload` at once when the watch is reachable, and otherwise drops it. */
    sendMessage(payload: WatchPayload): void;
    /** Replaces the value that the watch receives when its app next runs. */
    updateContext(payload: WatchPayload): void;
    onMessage(listener: WatchMessageListener): Unsubscribe;
}
