import type { StoreApi } from 'zustand/vanilla';

import type { LiveMetrics } from '@/metrics/live-analyzer';
import type { FinishLine, HeartRateSample, Recording, SessionAnalysis } from '@/metrics/types';
import type { LostSensor } from '@/sensors/dropout-tracker';
import type { PairedSensor } from '@/sensors/types';

import type { GirthReading } from './girth-monitor';

/** `idle` means that no session is prepared. The other values are the states of a session. */
export type RecorderPhase = 'idle' | 'draft' | 'live' | 'recovering' | 'complete' | 'aborted';

export interface SessionOwner {
    userId: string;
    stableId: string;
}

/** The choices made before Start. The journal stores them, so a relaunch needs nothing else. */
export interface SessionSetup extends SessionOwner {
    horseId: string;
    horseName: string;
    riderId: string;
    riderName: string;
    trackId: string | null;
    finishLine: FinishLine | null;
    sensors: PairedSensor[];
}

/** What is fixed at Start. */
export interface SessionHeader {
    id: string;
    setup: SessionSetup;
    /** Epoch milliseconds. */
    startedAtMs: number;
    utcOffsetMinutes: number;
}

export interface FinishedSession {
    id: string;
    setup: SessionSetup;
    /** ISO 8601, in UTC. */
    startedAt: string;
    /** `startedAt` plus the monotonic time to Stop. */
    endedAt: string;
    /** The phone's date at Start, as `YYYY-MM-DD`. */
    localDate: string;
    utcOffsetMinutes: number;
    recording: Recording;
    analysis: SessionAnalysis;
}

/** Where finished sessions go. */
export interface SessionOutbox {
    /** Persists `session` before returning, or throws. A repeated `session.id` adds nothing. */
    enqueueSession(session: FinishedSession): void;
    /** False once the upload has been accepted or the user has deleted the session. */
    isUploadPending(owner: SessionOwner, sessionId: string): boolean;
}

export type StartRefusal =
    | 'notPrepared'
    | 'sessionActive'
    | 'bluetoothDenied'
    | 'bluetoothOff'
    | 'noGirthSensor'
    | 'girthNotConnected';

export type StartResult =
    { isStarted: true; sessionId: string } | { isStarted: false; refusal: StartRefusal };

/** `failed` means that updates could not start, for example because location is switched off. */
export type LocationStatus = 'unknown' | 'denied' | 'imprecise' | 'failed' | 'active';

/**
 * - `storageFull`: chunks are held in memory until a write succeeds.
 * - `damaged`: corrupt chunks were skipped after a relaunch.
 * - `unreadable`: a journal has no valid header; it is kept on disk.
 */
export type JournalFault = 'storageFull' | 'damaged' | 'unreadable';

/** State that changes a few times in a session. */
export interface RecorderState {
    phase: RecorderPhase;
    setup: SessionSetup | null;
    /** Set from Start onwards. */
    sessionId: string | null;
    /** The session was read back from its journal after a relaunch. */
    isRestored: boolean;
    locationStatus: LocationStatus;
    /** Android has no background service without location, so the screen must stay on. */
    isScreenHeldAwake: boolean;
    lostSensors: LostSensor[];
    isStationaryPromptDue: boolean;
    journalFault: JournalFault | null;
    /** Finished sessions that the outbox has not accepted yet. */
    unsavedSessionCount: number;
}

/** State that changes up to several times a second. Select single fields from it. */
export interface LiveState extends GirthReading {
    /** `null` without a recent fix. */
    gpsAccuracyM: number | null;
    /** Whole seconds since Start. It keeps counting through recovery. */
    elapsedS: number;
    /** Whole seconds; `null` outside recovery. */
    recoveryRemainingS: number | null;
    /** The samples of the 240 s after the recovery origin. */
    recoverySamples: HeartRateSample[];
    metrics: LiveMetrics | null;
}

export interface Recorder {
    readonly store: StoreApi<RecorderState>;
    readonly liveStore: StoreApi<LiveState>;
    /** Resumes or completes what a killed process left. Call it once, at launch. */
    restore(): void;
    /** Clears `isRestored`, once the rider has been told. */
    acknowledgeRestore(): void;
    /** Connects the sensors and starts location updates. Does nothing during a session. */
    prepare(setup: SessionSetup): void;
    /** Returns to `idle` from `draft`, and otherwise does nothing. */
    cancelPreparation(): void;
    /** Returns to `idle` from `draft`, `complete` or `aborted`. */
    reset(): void;
    requestPermissions(): Promise<void>;
    getStartRefusal(): StartRefusal | null;
    start(): StartResult;
    /** Begins recovery, or aborts a session shorter than `MIN_SESSION_DURATION_MS`. */
    stop(): void;
    /** Ends recovery before its countdown does. */
    finishRecovery(): void;
    dismissStationaryPrompt(): void;
    /** Returns `null` unless a session is live or recovering. */
    getHeader(): SessionHeader | null;
    /** Offers the unsaved sessions to the outbox again. */
    retrySave(): void;
    deleteJournal(sessionId: string): void;
}
