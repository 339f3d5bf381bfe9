import { createRecorder, type Recorder } from '@/recording/recorder';
import type { FinishedSession, SessionOutbox } from '@/recording/types';
import { createSensorManager } from '@/sensors/sensor-manager';
import type { Services } from '@/services';

import { createFakeServices, type FakeServices, type FakeServicesOptions } from '../fakes';
import type { SensorSlot } from '../fakes/settings';
import { createSessionSetup } from '../replay/session-setup';

const CONNECTION_TIME_MS = 2000;

export interface RecorderFixture extends FakeServices {
    recorder: Recorder;
    outbox: SessionOutbox;
    /** The sessions in the outbox. */
    getSessions(): FinishedSession[];
    /** Prepares a session with the first kit's sensors, and waits for them to connect. */
    prepareSession(slots?: SensorSlot[]): Promise<void>;
    startSession(slots?: SensorSlot[]): Promise<void>;
}

/** A launched recorder on fake services. Its outbox is in `storage`, so it survives a relaunch. */
export function createRecorderFixture(
    options: FakeServicesOptions = {},
    overrideServices: (services: FakeServices) => Partial<Services> = () => ({}),
): RecorderFixture {
    const services = createFakeServices(options);
    const recorderServices = { ...services, ...overrideServices(services) };
    const outboxStore = services.storage.open('outbox');
    const outbox: SessionOutbox = {
        enqueueSession: (session) => outboxStore.set(session.id, JSON.stringify(session)),
        isUploadPending: (_owner, sessionId) => outboxStore.get(sessionId) !== null,
    };
    const sensorManager = createSensorManager(recorderServices);
    const recorder = createRecorder({ services: recorderServices, sensorManager, outbox });
    recorder.restore();

    async function prepareSession(slots: SensorSlot[] = ['girth']): Promise<void> {
        recorder.prepare(createSessionSetup(slots));
        await services.clock.advanceAsync(CONNECTION_TIME_MS);
    }

    return {
        ...services,
        recorder,
        outbox,
        getSessions: () => outboxStore.getKeys().map((id) => JSON.parse(outboxStore.get(id) ?? '')),
        prepareSession,
        async startSession(slots) {
            await prepareSession(slots);
            const result = recorder.start();
            if (!result.isStarted) {
                throw new Error(`The recorder refused to start: ${result.refusal}`);
            }
        },
    };
}
