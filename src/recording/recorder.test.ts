import { STANDING_START_GALLOP } from '@dev/simulator';
import { createRecorderFixture } from '@dev/testing/recorder-fixture';

import { MAX_SESSION_DURATION_MS, STATIONARY_PROMPT_MS } from './constants';

function stopTimers({ clock }) {
    let areTimersRunning = true;
    return {
        stop: () => (areTimersRunning = false),
        clock: {
            ...clock,
            setInterval: (callback, intervalMs) =>
                clock.setInterval(() => areTimersRunning && callback(), intervalMs),
        },
    };
}

describe('start', () => {
    test('is refused when nothing is prepared', () => {
        const { recorder } = createRecorderFixture();

        expect(recorder.start()).toEqual({ isStarted: false, refusal: 'notPrepared' });
    });

    test.each([
        ['bluetoothDenied', { bluetoothPermission: 'denied' }, ['girth']],
        ['bluetoothOff', { isBluetoothOn: false }, ['girth']],
        ['girthNotConnected', { offSensors: ['girth'] }, ['girth']],
        ['noGirthSensor', {}, ['LF']],
    ])('is refused with %s', async (refusal, settings, slots) => {
        const { recorder, prepareSession } = createRecorderFixture({ settings });

        await prepareSession(slots);

        expect(recorder.start()).toEqual({ isStarted: false, refusal });
    });

    test('is refused during a session', async () => {
        const { recorder, startSession } = createRecorderFixture();

        await startSession();

        expect(recorder.start()).toEqual({ isStarted: false, refusal: 'sessionActive' });
    });

    test('is allowed with a girth sensor that reads 0', async () => {
        const { recorder, prepareSession } = createRecorderFixture({
            settings: { girthContact: 'dry' },
        });

        await prepareSession();

        expect(recorder.liveStore.getState()).toMatchObject({
            heartRateBpm: null,
            isGirthContactLost: true,
        });
        expect(recorder.start().isStarted).toBe(true);
    });

    test('records location when a prepared session starts in the background', async () => {
        const { recorder, prepareSession, settings, clock } = createRecorderFixture();
        await prepareSession();

        settings.setState({ isForeground: false });
        recorder.start();
        await clock.advanceAsync(5000);

        expect(recorder.liveStore.getState().metrics.trace.length).toBeGreaterThan(0);
    });
});

test('reset releases the sensors and location of a prepared session', async () => {
    const { recorder, prepareSession, clock, bluetooth, location } = createRecorderFixture();
    await prepareSession(['girth', 'LF']);

    recorder.reset();
    await clock.advanceAsync(0);

    expect(bluetooth.getConnectedSerialNumbers()).toEqual([]);
    expect(location.isRunning()).toBe(false);
});

describe('stop', () => {
    test('aborts under 60 s and leaves no journal', async () => {
        const { recorder, startSession, clock, storage, getSessions } = createRecorderFixture();
        await startSession();
        await clock.advanceAsync(59_000);

        recorder.stop();

        expect(recorder.store.getState().phase).toBe('aborted');
        expect(getSessions()).toEqual([]);
        expect(storage.open('journals').getKeys()).toEqual([]);
    });

    test('keeps only the girth sensor connected for recovery', async () => {
        const { recorder, startSession, clock, bluetooth } = createRecorderFixture();
        await startSession(['girth', 'LF']);
        await clock.advanceAsync(60_000);

        recorder.stop();
        await clock.advanceAsync(10_000);

        expect(bluetooth.getConnectedSerialNumbers()).toEqual(['8C4CAD2D']);
        expect(recorder.store.getState().lostSensors).toEqual([]);
        expect(recorder.liveStore.getState().recoveryRemainingS).toBe(230);
    });

    test('keeps the values so far when recovery is ended early', async () => {
        const { recorder, startSession, clock, horses, getSessions } = createRecorderFixture();
        await startSession();
        horses[0].startScenario({ workout: STANDING_START_GALLOP });
        await clock.advanceAsync(70_000);
        recorder.stop();
        await clock.advanceAsync(45_000);

        recorder.finishRecovery();

        expect(getSessions()[0].analysis.metrics).toMatchObject({
            recoveryHr: { s30: expect.any(Number), s60: null },
            recoveryScore: null,
        });
    });
});

describe('while timers are stopped', () => {
    async function startWithoutTimers() {
        let timers;
        const fixture = createRecorderFixture({}, (services) => {
            timers = stopTimers(services);
            return { clock: timers.clock };
        });
        await fixture.startSession();
        timers.stop();
        return fixture;
    }

    test('a location batch reveals a dropout', async () => {
        const { recorder, clock, settings } = await startWithoutTimers();

        settings.setState({ offSensors: ['girth'] });
        await clock.advanceAsync(4000);

        expect(recorder.store.getState().lostSensors).toMatchObject([{ sensorId: 'heart_rate' }]);
    });

    test('recovery ends after 240 s', async () => {
        const { recorder, clock } = await startWithoutTimers();
        await clock.advanceAsync(60_000);

        recorder.stop();
        await clock.advanceAsync(239_000);
        expect(recorder.store.getState().phase).toBe('recovering');
        await clock.advanceAsync(3000);
        expect(recorder.store.getState().phase).toBe('complete');
    });
});

describe('a dropout', () => {
    async function switchOffGirth() {
        const fixture = createRecorderFixture();
        await fixture.startSession();
        await fixture.clock.advanceAsync(20_000);
        fixture.settings.setState({ offSensors: ['girth'] });
        await fixture.clock.advanceAsync(4000);
        return fixture;
    }

    test('is reported within 4 s, without the last heart rate', async () => {
        const { recorder } = await switchOffGirth();

        expect(recorder.store.getState().lostSensors).toHaveLength(1);
        expect(recorder.liveStore.getState().heartRateBpm).toBeNull();
    });

    test('clears on the first packet', async () => {
        const { recorder, clock, settings } = await switchOffGirth();
        await clock.advanceAsync(36_000);

        settings.setState({ offSensors: [] });
        while (recorder.liveStore.getState().heartRateBpm === null) {
            await clock.advanceAsync(100);
        }

        expect(recorder.store.getState().lostSensors).toEqual([]);
    });
});

test('steady packets do not notify subscribers of the recorder state', async () => {
    const { recorder, startSession, clock } = createRecorderFixture();
    await startSession();
    const listener = jest.fn();
    recorder.store.subscribe(listener);

    await clock.advanceAsync(10_000);

    expect(listener).not.toHaveBeenCalled();
});

describe('without location permission', () => {
    test('records heart rate only', async () => {
        const { recorder, startSession, clock, getSessions } = createRecorderFixture({
            settings: { locationPermission: 'denied' },
        });
        await startSession();
        await clock.advanceAsync(60_000);

        recorder.stop();
        recorder.finishRecovery();

        expect(getSessions()[0].analysis.metrics).toMatchObject({
            distanceM: null,
            load: expect.any(Number),
        });
    });

    test.each([
        ['android', 1],
        ['ios', 0],
    ])('on %s holds %d wake locks until the session ends', async (platform, expectedCount) => {
        const { recorder, startSession, outputLog } = createRecorderFixture({
            settings: { locationPermission: 'denied', platform },
        });

        await startSession();
        expect(outputLog.getState().keepAwakeCount).toBe(expectedCount);
        recorder.stop();
        expect(outputLog.getState().keepAwakeCount).toBe(0);
    });
});

describe('a forgotten Stop', () => {
    test('prompts after 15 minutes of standing, and again 15 minutes after a dismissal', async () => {
        const { recorder, startSession, clock } = createRecorderFixture();
        const isPromptDue = () => recorder.store.getState().isStationaryPromptDue;
        await startSession();

        clock.advance(STATIONARY_PROMPT_MS + 5000);
        expect(isPromptDue()).toBe(true);
        recorder.dismissStationaryPrompt();
        clock.advance(STATIONARY_PROMPT_MS - 5000);
        expect(isPromptDue()).toBe(false);
        clock.advance(10_000);
        expect(isPromptDue()).toBe(true);
    });

    test('ends the session at the maximum length', async () => {
        const { startSession, clock, getSessions } = createRecorderFixture({
            settings: { locationPermission: 'denied' },
        });
        await startSession();

        clock.advance(MAX_SESSION_DURATION_MS + 1000);

        expect(getSessions()[0].recording.stopTimeMs).toBeGreaterThan(
            MAX_SESSION_DURATION_MS - 2000,
        );
        expect(getSessions()[0].recording.stopTimeMs).toBeLessThanOrEqual(MAX_SESSION_DURATION_MS);
    });
});
