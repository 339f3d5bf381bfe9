import { createHrvCapture, type HrvCapture, type HrvCaptureState } from '@/recording/hrv-capture';
import type { FinishedSession, RecorderPhase, SessionOutbox } from '@/recording/types';
import type { LocationFix } from '@/services/location/types';

import { FAKE_KITS } from '../fakes/kits';
import type { SensorSlot } from '../fakes/settings';
import { createMemoryStorage } from '../fakes/storage';
import type { LogEvent } from './event-log';
import { getKitSensor } from './kit-sensors';
import { launchReplayProcess, type ReplayProcess } from './replay-process';
import { createSessionSetup } from './session-setup';

const DRAIN_STEP_MS = 10_000;

export interface ReplayResult {
    /** The final state of the log's last session; `null` when the log starts none. */
    sessionState: RecorderPhase | null;
    /** That session, when it is complete. */
    session: FinishedSession | null;
    /** The log's last resting reading; `null` when it has none. */
    hrv: Pick<HrvCaptureState, 'result'> | null;
}

const GIRTH_SENSOR = getKitSensor(FAKE_KITS[0], 'girth');

function getSensorSlots(events: LogEvent[]): SensorSlot[] {
    const slots = new Set<SensorSlot>();
    for (const event of events) {
        if (event.type === 'heart_rate' || event.type === 'motion') {
            slots.add(event.type === 'motion' ? event.limb : 'girth');
        }
    }
    return [...slots];
}

/** Feeds `events` through the sensor manager, recorder, journal and metrics on a virtual clock. */
export async function replayLog(events: LogEvent[]): Promise<ReplayResult> {
    const storage = createMemoryStorage();
    const setup = createSessionSetup(getSensorSlots(events));
    const finishedSessions = new Map<string, FinishedSession>();
    const outbox: SessionOutbox = {
        enqueueSession: (session) => void finishedSessions.set(session.id, session),
        isUploadPending: (_owner, sessionId) => finishedSessions.has(sessionId),
    };
    let timeZone = 'UTC';
    let timeMs = 0;
    let sessionId: string | null = null;
    let hrvCapture = null as HrvCapture | null;
    let pendingFixes: LocationFix[] = [];
    let app = launchProcess(0);

    function launchProcess(wallTimeMs: number): ReplayProcess {
        const process = launchReplayProcess(storage, outbox, { wallTimeMs, timeZone });
        process.recorder.restore();
        process.recorder.prepare(setup);
        return process;
    }

    async function applyEvent(event: LogEvent): Promise<void> {
        const { clock } = app.services;
        switch (event.type) {
            case 'clock':
                timeZone = event.timeZone ?? timeZone;
                clock.setTimeZone(timeZone);
                return clock.setWallTime(event.wallTimeMs);
            case 'location':
                return void pendingFixes.push({ ...event, timestampMs: event.timestamp });
            case 'heart_rate':
                return app.sendNotification('girth', event.payload);
            case 'motion':
                return app.sendNotification(event.limb, event.payload);
            case 'start': {
                app.recorder.prepare(setup);
                await clock.advanceAsync(0);
                const result = app.recorder.start();
                sessionId = result.isStarted ? result.sessionId : sessionId;
                return;
            }
            case 'stop':
                return app.recorder.stop();
            case 'start_hrv':
                hrvCapture?.close();
                hrvCapture = createHrvCapture(app.services, app.sensorManager, GIRTH_SENSOR);
                return hrvCapture.start();
            case 'relaunch':
                // A resting reading is held in memory only, so an unfinished one is lost.
                if (hrvCapture?.store.getState().phase === 'capturing') {
                    hrvCapture.cancel();
                }
                app = launchProcess(clock.getWallTimeMs());
        }
    }

    for (const [index, event] of events.entries()) {
        await app.services.clock.advanceAsync(event.t - timeMs);
        timeMs = event.t;
        await applyEvent(event);

        // Successive fixes with the same `t` arrived as one batch.
        const nextEvent = events.at(index + 1);
        if (event.type === 'location' && (nextEvent?.type !== 'location' || nextEvent.t > timeMs)) {
            app.sendFixes(pendingFixes);
            pendingFixes = [];
        }
    }
    while (app.recorder.getHeader() || hrvCapture?.store.getState().phase === 'capturing') {
        await app.services.clock.advanceAsync(DRAIN_STEP_MS);
    }

    const session = (sessionId && finishedSessions.get(sessionId)) || null;
    return {
        sessionState: sessionId && (session ? 'complete' : 'aborted'),
        session,
        hrv: hrvCapture?.store.getState() ?? null,
    };
}
