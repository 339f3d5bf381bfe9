import { createFakeServices } from '@dev/fakes';

import { STALE_AFTER_MS } from './board';
import { REFUSAL_RETRY_DELAY_MS } from './connection';
import { CLOSE_DELAY_MS, createLiveViewer } from './viewer';

const SESSION = { sessionId: 'session', readings: { position: null }, progress: null, ageMs: 0 };

function openViewer() {
    const services = createFakeServices();
    const viewer = createLiveViewer({ services, getToken: async () => 'token' });
    const unsubscribe = viewer.subscribe('stable');
    const [socket] = services.realtime.sockets;
    const replaySession = () => {
        socket.acceptConnection();
        socket.receiveEvent('session:state', {
            isReplay: true,
            sessions: [SESSION],
            endedSessionIds: [],
        });
    };
    return { services, viewer, socket, unsubscribe, replaySession };
}

describe('createLiveViewer', () => {
    it('is connected once the board has been replayed', () => {
        const { viewer, replaySession } = openViewer();

        replaySession();

        expect(viewer.store.getState().status).toBe('connected');
    });

    it('keeps the last figures, with their age, after losing the connection', () => {
        const { services, viewer, socket, replaySession } = openViewer();
        replaySession();

        socket.dropConnection();
        services.clock.advance(STALE_AFTER_MS);

        expect(viewer.store.getState()).toMatchObject({
            status: 'disconnected',
            board: { session: { staleAgeMs: STALE_AFTER_MS } },
        });
    });

    it("shows nothing of the previous stable's board", () => {
        const { viewer, replaySession } = openViewer();
        replaySession();

        viewer.subscribe('other-stable');

        expect(viewer.store.getState().board).toEqual({});
    });

    it('closes the connection after the last subscriber has left', () => {
        const { services, socket, unsubscribe } = openViewer();

        unsubscribe();
        services.clock.advance(CLOSE_DELAY_MS);

        expect(socket.active).toBe(false);
    });

    it('keeps the connection when another screen subscribes in time', () => {
        const { services, viewer, socket, unsubscribe } = openViewer();

        unsubscribe();
        viewer.subscribe('stable');
        services.clock.advance(CLOSE_DELAY_MS);

        expect(socket.active).toBe(true);
    });

    it('connects as soon as the phone is online again', () => {
        const { services, socket } = openViewer();
        services.settings.setState({ isAirplaneMode: true });
        const wasActiveOffline = socket.active;

        services.settings.setState({ isAirplaneMode: false });

        expect([wasActiveOffline, socket.active]).toEqual([false, true]);
    });

    it('retries a refused connection', () => {
        const { services, socket } = openViewer();

        socket.refuseConnection();
        services.clock.advance(REFUSAL_RETRY_DELAY_MS);

        expect(socket.active).toBe(true);
    });
});
