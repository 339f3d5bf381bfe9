import type { PermissionStatus, Unsubscribe } from '../types';

export interface PushMessage {
    /** Scheduling a message replaces a pending one that has the same id. */
    id: string;
    title: string;
    body: string;
    /** The route that opens when the user taps the notification. */
    route: string;
}

export type PushTrigger =
    | { kind: 'now' }
    | { kind: 'date'; wallTimeMs: number }
    | { kind: 'daily'; hour: number; minute: number };

/** The phone's notifications. */
export interface PushService {
    getPermission(): Promise<PermissionStatus>;
    /** Requests permission to show notifications. */
    register(): Promise<PermissionStatus>;
    /** Reports each notification that the user taps, including the one that launched the app. */
    onMessage(listener: (message: PushMessage) => void): Unsubscribe;
    schedule(message: PushMessage, trigger: PushTrigger): Promise<void>;
    cancel(messageId: string): Promise<void>;
}
