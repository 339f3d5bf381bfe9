import isEqual from 'lodash/isEqual';
import { createStore } from 'zustand/vanilla';

import type { SensorManager } from '@/sensors/sensor-manager';
import type { Services } from '@/services';

import { createActiveSession, type ActiveSession } from './active-session';
import {
    MAX_RESUME_AGE_MS,
    MAX_SESSION_DURATION_MS,
    MIN_SESSION_DURATION_MS,
    STATIONARY_PROMPT_MS,
} from './constants';
import { NO_GIRTH_READING } from './girth-monitor';
import { createJournalStore } from './journal/journal-store';
import { restoreJournals } from './restore-journals';
import { startScreenWakeLock } from './screen-wake-lock';
import { createSessionHandover } from './session-handover';
import { createSessionInputs } from './session-inputs';
import { getSessionProgress, isRecoveryOver, NO_PROGRESS } from './session-progress';
import { getStartRefusal } from './start-refusal';
import type {
    LiveState,
    Recorder,
    RecorderState,
    SessionOutbox,
    SessionSetup,
    StartRefusal,
    StartResult,
} from './types';

export type { Recorder };

interface RecorderOptions {
    services: Pick<Services, 'clock' | 'lifecycle' | 'location' | 'random' | 'storage'>;
    sensorManager: SensorManager;
    outbox: SessionOutbox;
    /** False allows a session without a girth sensor, as when a log has no heart rate. */
    requiresGirthSensor?: boolean;
}

const NO_SESSION_STATE = {
    phase: 'idle',
    setup: null,
    sessionId: null,
    isRestored: false,
    lostSensors: [],
    isStationaryPromptDue: false,
    journalFault: null,
} satisfies Partial<RecorderState>;

const NO_LIVE_STATE: LiveState = { ...NO_GIRTH_READING, ...NO_PROGRESS, gpsAccuracyM: null };

/** The state machine of a session. See docs/recording.md. */
export function createRecorder(options: RecorderOptions): Recorder {
    const { services, sensorManager, outbox, requiresGirthSensor = true } = options;
    const { clock, random, storage } = services;
    const store = createStore<RecorderState>(() => ({
        ...NO_SESSION_STATE,
        locationStatus: 'unknown',
        isScreenHeldAwake: false,
        unsavedSessionCount: 0,
    }));
    const liveStore = createStore<LiveState>(() => NO_LIVE_STATE);
    const journals = createJournalStore(storage);
    const handover = createSessionHandover(outbox, journals, (unsavedSessionCount) =>
        updateState({ unsavedSessionCount }),
    );
    const inputs = createSessionInputs(services, sensorManager, {
        onHeartRate(sensor, bpm) {
            session?.addHeartRate(sensor, bpm);
            liveStore.setState(inputs.getGirthReading());
            updateState({ lostSensors: session?.getLostSensors() ?? [] });
        },
        onMotion: (sensor, block) => session?.addMotion(sensor, block),
        onFixes: (fixes) => session?.addFixes(fixes),
        onLocationStatus: (locationStatus) => updateState({ locationStatus }),
        onTick: handleTick,
    });
    let session: ActiveSession | null = null;
    let promptDismissalTimeMs = 0;

    /** Notifies subscribers only when a value differs, and keeps equal values' references. */
    function updateState(change: Partial<RecorderState>): void {
        const state = store.getState();
        const changedEntries = Object.entries(change).filter(
            ([key, value]) => !isEqual(value, state[key as keyof RecorderState]),
        );
        if (changedEntries.length > 0) {
            store.setState(Object.fromEntries(changedEntries));
        }
    }

    function handleTick(): void {
        const stopTimeMs = session?.getStopTimeMs() ?? null;
        if (session && stopTimeMs !== null && isRecoveryOver(session, stopTimeMs)) {
            finishSession(session);
        } else if (
            session &&
            stopTimeMs === null &&
            session.getTimeMs() >= MAX_SESSION_DURATION_MS
        ) {
            finishSession(session);
        } else {
            publishProgress();
            session?.precomputeSummary();
        }
    }

    function publishProgress(): void {
        const progress = session ? getSessionProgress(session) : NO_PROGRESS;
        liveStore.setState({
            ...progress,
            ...inputs.getGirthReading(),
            gpsAccuracyM: inputs.getGpsAccuracyM(),
        });
        if (!session) {
            return;
        }
        const { phase, journalFault } = store.getState();
        const readFault = journalFault === 'storageFull' ? null : journalFault;
        const unpromptedMs = Math.min(
            progress.metrics?.stationaryMs ?? 0,
            session.getTimeMs() - promptDismissalTimeMs,
        );
        updateState({
            journalFault: session.writeJournal() ? readFault : 'storageFull',
            lostSensors: session.getLostSensors(),
            isStationaryPromptDue: phase === 'live' && unpromptedMs >= STATIONARY_PROMPT_MS,
        });
    }

    function enterLive(liveSession: ActiveSession): void {
        const { id: sessionId, setup } = liveSession.header;
        session = liveSession;
        promptDismissalTimeMs = 0;
        liveSession.writeJournal();
        inputs.open(setup.sensors);
        updateState({ phase: 'live', sessionId, setup });
        publishProgress();
    }

    /** Completes or aborts a session. Without a Stop, the session ends at its last sample. */
    function finishSession(finishedSession: ActiveSession): void {
        const { header } = finishedSession;
        const stopTimeMs =
            finishedSession.getStopTimeMs() ??
            Math.min(finishedSession.getLastSampleTimeMs(), MAX_SESSION_DURATION_MS);
        const isLongEnough = stopTimeMs >= MIN_SESSION_DURATION_MS;
        session = null;
        inputs.close();

        if (isLongEnough) {
            finishedSession.stop(stopTimeMs);
            finishedSession.writeJournal();
            handover.addSession(header, finishedSession.getRecording(stopTimeMs));
        } else {
            journals.deleteJournal(header.id);
        }
        updateState({
            phase: isLongEnough ? 'complete' : 'aborted',
            sessionId: header.id,
            setup: header.setup,
            lostSensors: [],
            isStationaryPromptDue: false,
        });
    }

    function prepare(setup: SessionSetup): void {
        if (!session) {
            inputs.open(setup.sensors);
            updateState({ ...NO_SESSION_STATE, phase: 'draft', setup });
            publishProgress();
        }
    }

    function reset(): void {
        if (!session) {
            inputs.close();
            updateState(NO_SESSION_STATE);
            liveStore.setState(NO_LIVE_STATE);
        }
    }

    function findStartRefusal(): StartRefusal | null {
        const refusal = getStartRefusal(store.getState(), sensorManager.store.getState());
        return refusal === 'noGirthSensor' && !requiresGirthSensor ? null : refusal;
    }

    function start(): StartResult {
        const { setup } = store.getState();
        const refusal = findStartRefusal();
        if (refusal || !setup) {
            return { isStarted: false, refusal: refusal ?? 'notPrepared' };
        }
        const startedAtMs = Math.round(clock.getWallTimeMs());
        const utcOffsetMinutes = clock.getUtcOffsetMinutes(startedAtMs);
        const header = { id: random.createId(), setup, startedAtMs, utcOffsetMinutes };
        enterLive(createActiveSession(clock, journals, header, null));
        return { isStarted: true, sessionId: header.id };
    }

    function stop(): void {
        if (!session || session.getStopTimeMs() !== null) {
            return;
        }
        const stopTimeMs = Math.min(session.getTimeMs(), MAX_SESSION_DURATION_MS);
        session.stop(stopTimeMs);
        if (stopTimeMs < MIN_SESSION_DURATION_MS) {
            finishSession(session);
            return;
        }
        inputs.open(session.header.setup.sensors.filter((sensor) => sensor.type === 'hr'));
        updateState({ phase: 'recovering' });
        publishProgress();
    }

    function restore(): void {
        const { sessions, fault } = restoreJournals(clock, journals, outbox);
        const latestSession = sessions.pop();
        updateState({ journalFault: fault, isRestored: latestSession !== undefined });
        sessions.forEach(finishSession);

        if (!latestSession) {
            // Location updates outlive a process that was killed in Pre-session.
            inputs.close();
        } else if (
            latestSession.getStopTimeMs() === null &&
            latestSession.getTimeMs() - latestSession.getLastSampleTimeMs() < MAX_RESUME_AGE_MS
        ) {
            enterLive(latestSession);
        } else {
            finishSession(latestSession);
        }
    }

    startScreenWakeLock(services, store);

    return {
        store,
        liveStore,
        restore,
        prepare,
        cancelPreparation() {
            if (store.getState().phase === 'draft') {
                reset();
            }
        },
        reset,
        start,
        stop,
        finishRecovery() {
            if (session && session.getStopTimeMs() !== null) {
                finishSession(session);
            }
        },
        dismissStationaryPrompt() {
            promptDismissalTimeMs = session?.getTimeMs() ?? 0;
            updateState({ isStationaryPromptDue: false });
        },
        acknowledgeRestore: () => updateState({ isRestored: false }),
        getStartRefusal: findStartRefusal,
        getHeader: () => session?.header ?? null,
        requestPermissions: inputs.requestPermissions,
        retrySave: handover.retry,
        deleteJournal: journals.deleteJournal,
    };
}
