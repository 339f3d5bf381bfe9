/** One GATT notification, and the time at which the phone receives it. */
export interface Notification {
    timeMs: number;
    payload: Uint8Array;
}
