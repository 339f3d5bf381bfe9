import type { Schemas } from '@/api/types';
import { analyzeRecording } from '@/metrics/analyze-recording';
import type { Recording } from '@/metrics/types';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';
import { createSessionOutbox } from '@/sync/session-outbox';
import type { StableContext } from '@/sync/stable-context';

import { createFakeServices, type FakeServices, type FakeServicesOptions } from '../fakes';
import { createMemoryStorage } from '../fakes/storage';
import {
    createInMemoryServer,
    type InMemoryServer,
    type InMemoryServerOptions,
} from '../in-memory-server';
import { TEST_USER } from '../in-memory-server/records';
import { createSessionSetup } from '../replay/session-setup';
import { createFixes, createHeartRates, createRecording } from './synthetic-recording';

export const TEST_RECORDING = createRecording({
    locations: createFixes([4, 20], [16, 63]),
    heartRates: createHeartRates([120, 20], [205, 63]),
});

export const TEST_CREDENTIALS = { email: TEST_USER.email, password: 'any password' };

/** The real runtime on fake services, without screens. */
export class TestDevice {
    services!: FakeServices;
    runtime!: Runtime;
    private readonly options: FakeServicesOptions;

    constructor(options: FakeServicesOptions) {
        this.options = { storage: createMemoryStorage(), ...options };
        this.launch(options.settings);
    }

    /** The open stable. */
    get stable(): StableContext {
        const { current } = this.runtime.stables.store.getState();
        if (current === null) throw new Error('The test device has no open stable');
        return current;
    }

    async signIn(credentials: Schemas['LoginRequest'] = TEST_CREDENTIALS): Promise<void> {
        await this.runtime.account.signIn(credentials);
        await this.sync();
    }

    sync(): Promise<void> {
        return this.stable.syncEngine.syncNow();
    }

    setOnline(isOnline: boolean): void {
        this.services.settings.setState({ isAirplaneMode: !isOnline });
    }

    /** Starts a new process on the same storage. */
    relaunch(): void {
        this.runtime.stables.store.getState().contexts.forEach((item) => item.syncEngine.stop());
        this.launch(this.services.settings.getState());
    }

    /** Hands a finished session to the outbox, as the recorder does, and returns its id. */
    enqueueRecording(horseId: string, recording: Recording = TEST_RECORDING): string {
        const { userId, stableId } = this.stable;
        const { clock, random } = this.services;
        const id = random.createId();
        const riderId = this.runtime.account.store.getState().memberships[0].id;
        const startedAt = new Date(clock.getWallTimeMs()).toISOString();
        createSessionOutbox(this.runtime.stables).enqueueSession({
            id,
            setup: { ...createSessionSetup([]), userId, stableId, horseId, riderId },
            startedAt,
            endedAt: new Date(clock.getWallTimeMs() + recording.stopTimeMs).toISOString(),
            localDate: startedAt.slice(0, 10),
            utcOffsetMinutes: 0,
            recording,
            analysis: analyzeRecording(recording, { finishLine: null, trim: null }),
        });
        return id;
    }

    private launch(settings: FakeServicesOptions['settings']): void {
        // No socket is opened, also when `apiUrl` names a real server.
        const { realtime } = createFakeServices();
        this.services = { ...createFakeServices({ ...this.options, settings }), realtime };
        this.runtime = createRuntime(this.services);
    }
}

export interface SyncedDevice {
    device: TestDevice;
    server: InMemoryServer;
}

/** Returns a device that has signed in to a new in-memory server and synced. */
export async function createSyncedDevice(options?: InMemoryServerOptions): Promise<SyncedDevice> {
    const server = createInMemoryServer(options);
    const device = new TestDevice({ fetch: server.fetch });
    await device.signIn();
    server.requests.length = 0;
    return { device, server };
}
