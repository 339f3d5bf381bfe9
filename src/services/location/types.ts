import type { PermissionStatus, Unsubscribe } from '../types';

export interface LocationPermission {
    status: PermissionStatus;
    /** False when the user allows only an approximate location. */
    isPrecise: boolean;
}

/** A fix as the operating system reports it. */
export interface LocationFix {
    /** Epoch milliseconds; fractional on iOS and not monotonic. */
    timestampMs: number;
    lat: number;
    lon: number;
    /** An unknown speed is -1 on iOS and 0 on Android. */
    speedMs: number | null;
    accuracyM: number | null;
}

/** The text of the notification that Android shows while location updates run. */
export interface TrackingNotice {
    title: string;
    body: string;
}

export interface LocationService {
    getPermission(): Promise<LocationPermission>;
    requestPermission(): Promise<LocationPermission>;
    /**
     * Starts updates that continue in the background. Rejects when the app is not in the
     * foreground, unless updates are already running.
     */
    start(notice: TrackingNotice): Promise<void>;
    /** Does nothing when updates are not running. */
    stop(): Promise<void>;
    /** A batch can be late, unordered, or repeat a fix. */
    onFixes(listener: (fixes: LocationFix[]) => void): Unsubscribe;
    getCurrentFix(): Promise<LocationFix>;
}
