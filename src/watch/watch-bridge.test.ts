import { MIN_SESSION_DURATION_MS } from '@/recording/constants';
import { createRecorder } from '@/recording/recorder';
import { createSensorManager } from '@/sensors/sensor-manager';
import { createFakeServices } from '@dev/fakes';
import { FAKE_KITS } from '@dev/fakes/kits';
import { SCENARIOS } from '@dev/simulator/scenarios';

import { MAX_COMMAND_AGE_MS } from './commands';
import { startWatchBridge } from './watch-bridge';

const SETUP = {
    userId: 'user',
    stableId: 'stable',
    horseId: 'horse-1',
    horseName: 'Midnight Ledger',
    riderId: 'rider',
    riderName: 'Demo Rider',
    trackId: null,
    finishLine: null,
    sensors: [
        {
            id: 'girth',
            type: 'hr',
            model: 'Polar H10',
            serialNumber: FAKE_KITS[0].serialNumbers.girth,
            limb: null,
        },
    ],
};

function createHarness(units = 'metric') {
    const services = createFakeServices();
    const sensorManager = createSensorManager(services);
    const outbox = { enqueueSession: jest.fn(), isUploadPending: () => false };
    const recorder = createRecorder({ services, sensorManager, outbox });
    startWatchBridge({ services, recorder, sensorManager, getUnitSystem: () => units });

    const getSnapshot = () => services.watchLink.store.getState().snapshot;
    const sendCommand = (action, overrides = {}) =>
        services.watchLink.sendCommand({
            action,
            commandId: services.random.createId(),
            issuedAtMs: services.clock.getWallTimeMs(),
            horseId: getSnapshot().horseId,
            sessionId: getSnapshot().sessionId,
            ...overrides,
        });
    const prepareSession = async () => {
        await recorder.requestPermissions();
        recorder.prepare(SETUP);
        await services.clock.advanceAsync(3000);
    };
    const runGallop = async (durationMs) => {
        await prepareSession();
        await sendCommand('start');
        services.horses[0].startScenario(SCENARIOS.gallop1000);
        await services.clock.advanceAsync(durationMs);
    };
    const getPhase = () => recorder.store.getState().phase;
    return { services, recorder, getSnapshot, getPhase, sendCommand, prepareSession, runGallop };
}

describe('snapshots', () => {
    it('names the prepared horse', async () => {
        const { getSnapshot, prepareSession } = createHarness();

        await prepareSession();

        expect(getSnapshot()).toEqual({
            phase: 'ready',
            horseId: 'horse-1',
            horseName: 'Midnight Ledger',
            sentAtMs: expect.any(Number),
        });
    });

    it("mirrors the recorder's heart rate, distance and pace", async () => {
        const { recorder, getSnapshot, runGallop } = createHarness();

        await runGallop(40_000);

        const { heartRateBpm, metrics } = recorder.liveStore.getState();
        const { heartRate, distance, pace } = getSnapshot();
        expect(Math.abs(Number(heartRate) - heartRateBpm)).toBeLessThan(5);
        expect(Math.abs(Number(distance) - metrics.distanceM)).toBeLessThan(20);
        expect(Math.abs(Number(pace) - 200 / metrics.speedMs)).toBeLessThan(1);
    });

    it('uses furlongs in imperial units', async () => {
        const { getSnapshot, runGallop } = createHarness('imperial');

        await runGallop(10_000);

        expect(getSnapshot()).toMatchObject({ distanceUnit: 'f', paceUnit: 's/f' });
    });

    it('shows a dash and a warning while the girth sensor is lost', async () => {
        const { services, getSnapshot, runGallop } = createHarness();
        await runGallop(10_000);

        services.settings.setState({ offSensors: ['girth'] });
        await services.clock.advanceAsync(5000);

        expect(getSnapshot()).toMatchObject({ heartRate: '–', warning: 'Girth lost' });
    });

    it('reaches a watch that was out of range when the phase changed', async () => {
        const { services, getSnapshot, prepareSession } = createHarness();
        services.watchLink.setReachable(false);
        await prepareSession();

        services.watchLink.setReachable(true);

        expect(getSnapshot().phase).toBe('ready');
    });
});

describe('start', () => {
    it('starts the prepared session without a network', async () => {
        const { services, getPhase, sendCommand, prepareSession } = createHarness();
        services.settings.setState({ isAirplaneMode: true });
        await prepareSession();

        const reply = await sendCommand('start');

        expect([getPhase(), reply.phase]).toEqual(['live', 'live']);
    });

    it('asks for a horse when nothing is prepared', async () => {
        const reply = await createHarness().sendCommand('start');

        expect(reply.refusal).toBe('Choose a horse on your phone first.');
    });

    it("passes on the recorder's reason for refusing", async () => {
        const { services, sendCommand, prepareSession } = createHarness();
        services.settings.setState({ offSensors: ['girth'] });
        await prepareSession();

        const reply = await sendCommand('start');

        expect(reply.refusal).toBe('The girth sensor is not connected.');
    });

    it('refuses when the watch names another horse', async () => {
        const { getPhase, sendCommand, prepareSession } = createHarness();
        await prepareSession();

        const reply = await sendCommand('start', { horseId: 'horse-2' });

        expect([getPhase(), reply.refusal]).toEqual([
            'draft',
            expect.stringContaining('Midnight Ledger'),
        ]);
    });

    it('ignores a stale command', async () => {
        const { services, getPhase, sendCommand, prepareSession } = createHarness();
        await prepareSession();

        await sendCommand('start', {
            issuedAtMs: services.clock.getWallTimeMs() - MAX_COMMAND_AGE_MS - 1,
        });

        expect(getPhase()).toBe('draft');
    });

    it('ignores a duplicate command', async () => {
        const { recorder, getPhase, sendCommand, prepareSession } = createHarness();
        await prepareSession();
        await sendCommand('start', { commandId: 'same' });
        recorder.stop();
        await prepareSession();

        await sendCommand('start', { commandId: 'same' });

        expect(getPhase()).toBe('draft');
    });

    it('ignores a command without an id', async () => {
        const { getPhase, sendCommand, prepareSession } = createHarness();
        await prepareSession();

        await sendCommand('start', { commandId: undefined });

        expect(getPhase()).toBe('draft');
    });
});

describe('stop', () => {
    it('begins the recovery countdown', async () => {
        const { sendCommand, runGallop } = createHarness();
        await runGallop(MIN_SESSION_DURATION_MS + 1000);

        const reply = await sendCommand('stop');

        expect(reply).toMatchObject({ phase: 'recovering', recoveryRemainingMs: 240_000 });
    });

    it('does not discard a session that is too short to save', async () => {
        const { getPhase, sendCommand, runGallop } = createHarness();
        await runGallop(10_000);

        const reply = await sendCommand('stop');

        expect([getPhase(), reply.refusal]).toEqual([
            'live',
            expect.stringContaining('under a minute'),
        ]);
    });

    it('ignores a command for another session', async () => {
        const { getPhase, sendCommand, runGallop } = createHarness();
        await runGallop(MIN_SESSION_DURATION_MS + 1000);

        await sendCommand('stop', { sessionId: 'earlier' });

        expect(getPhase()).toBe('live');
    });
});
