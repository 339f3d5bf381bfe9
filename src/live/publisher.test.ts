import { createFakeServices } from '@dev/fakes';
import { createStore } from 'zustand/vanilla';

import { createLiveAnalyzer } from '@/metrics/live-analyzer';

import { BACKGROUND_RETRY_INTERVAL_MS, REFUSAL_RETRY_DELAY_MS } from './connection';
import { startLivePublisher } from './publisher';
import { PROGRESS_INTERVAL_MS, STOP_TIMEOUT_MS } from './session-publisher';

const SETUP = { stableId: 'stable', horseId: 'horse', trackId: null };
const METRICS = createLiveAnalyzer().getMetrics(0);

function startSession() {
    const services = createFakeServices();
    const store = createStore(() => ({
        phase: 'idle',
        sessionId: null,
        setup: null,
        lostSensors: [],
    }));
    const liveStore = createStore(() => ({
        elapsedS: 0,
        heartRateBpm: 80,
        recoveryRemainingS: null,
        metrics: METRICS,
    }));
    startLivePublisher({ services, getToken: async () => 'token' }, { store, liveStore });
    store.setState({ phase: 'live', sessionId: 'session', setup: SETUP });
    const [socket] = services.realtime.sockets;

    const getLastEvent = () => socket.sentEvents.at(-1);
    const getEventNames = () => socket.sentEvents.map((event) => event.name);
    const acknowledge = (error = null) => getLastEvent().acknowledge({ error });
    const advanceSeconds = (count) => {
        for (let second = 0; second < count; second++) {
            services.clock.advance(1000);
            liveStore.setState(({ elapsedS }) => ({ elapsedS: elapsedS + 1 }));
        }
    };
    /** Accepts the connection, `session:start` and the first `session:metrics`. */
    const completeHandshake = () => {
        socket.acceptConnection();
        acknowledge();
        acknowledge();
    };
    return {
        services,
        store,
        liveStore,
        socket,
        getLastEvent,
        getEventNames,
        acknowledge,
        advanceSeconds,
        completeHandshake,
    };
}

describe('startLivePublisher', () => {
    it('announces the session before its metrics', () => {
        const { getEventNames, completeHandshake } = startSession();

        completeHandshake();

        expect(getEventNames()).toEqual(['session:start', 'session:metrics']);
    });

    it('queues nothing while disconnected', () => {
        const { getEventNames, advanceSeconds } = startSession();

        advanceSeconds(30);

        expect(getEventNames()).toEqual([]);
    });

    it.each([
        ['background', 1],
        ['foreground', 0],
    ])('in the %s, restarts a lost connection %d times', (appState, expectedCallCount) => {
        const { services, socket, advanceSeconds, completeHandshake } = startSession();
        completeHandshake();
        jest.spyOn(services.lifecycle, 'isForeground').mockReturnValue(appState === 'foreground');
        const connect = jest.spyOn(socket, 'connect');

        socket.dropConnection();
        advanceSeconds(BACKGROUND_RETRY_INTERVAL_MS / 1000);

        expect(connect).toHaveBeenCalledTimes(expectedCallCount);
    });

    it('skips to the latest state after a slow acknowledgement', () => {
        const { socket, acknowledge, advanceSeconds, completeHandshake } = startSession();
        completeHandshake();
        advanceSeconds(30);

        acknowledge();

        const elapsedTimes = socket.sentEvents
            .slice(1)
            .map(({ payload }) => payload.readings.elapsedS);
        expect(elapsedTimes).toEqual([0, 1, 30]);
    });

    it('sends the whole current state after a reconnection', () => {
        const { socket, getLastEvent, advanceSeconds, completeHandshake } = startSession();
        completeHandshake();
        socket.dropConnection();
        advanceSeconds(3);

        completeHandshake();

        expect(getLastEvent().payload).toMatchObject({
            readings: { elapsedS: 3 },
            progress: { trace: [] },
        });
    });

    it.each([
        [1, false],
        [PROGRESS_INTERVAL_MS / 1000, true],
    ])('after %d s includes the trace: %s', (seconds, hasProgress) => {
        const { services, liveStore, getLastEvent, completeHandshake } = startSession();
        completeHandshake();

        services.clock.advance(seconds * 1000);
        liveStore.setState({ elapsedS: seconds });

        expect(getLastEvent().payload.progress !== null).toBe(hasProgress);
    });

    it('sends a new sectional with the next readings', () => {
        const { liveStore, getLastEvent, advanceSeconds, completeHandshake } = startSession();
        completeHandshake();

        liveStore.setState({ metrics: { ...METRICS, sectionals: [{ rawS: 12.1 }] } });
        advanceSeconds(1);

        expect(getLastEvent().payload.progress.sectionals).toEqual([{ rawS: 12.1 }]);
    });

    it('announces a refused session again after a delay', () => {
        const { socket, getEventNames, acknowledge, advanceSeconds } = startSession();
        socket.acceptConnection();

        acknowledge({ code: 'horse_not_found' });
        advanceSeconds(REFUSAL_RETRY_DELAY_MS / 1000);

        expect(getEventNames()).toEqual(['session:start', 'session:start']);
    });

    it('reports a session that ended while disconnected', () => {
        const { store, socket, getEventNames } = startSession();
        store.setState({ phase: 'complete' });

        socket.acceptConnection();

        expect(getEventNames()).toEqual(['session:stop']);
    });

    it('closes the connection once the stop is acknowledged', () => {
        const { store, socket, acknowledge, completeHandshake } = startSession();
        completeHandshake();

        store.setState({ phase: 'complete' });
        acknowledge();

        expect(socket.active).toBe(false);
    });

    it('stops reconnecting when the stop cannot be delivered', () => {
        const { services, store, socket } = startSession();

        store.setState({ phase: 'aborted' });
        services.clock.advance(STOP_TIMEOUT_MS);

        expect(socket.active).toBe(false);
    });
});
