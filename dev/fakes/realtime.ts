import type { Socket } from 'socket.io-client';

import type { RealtimeService } from '@/services/realtime/types';

type Listener = (payload?: unknown) => void;

interface SentEvent {
    name: string;
    payload: unknown;
    acknowledge: Listener;
}

/** The part of a Socket.IO client that the app uses. The test plays the server. */
class FakeSocket {
    /** True from `connect()` until the socket stops reconnecting. */
    active = false;
    connected = false;
    readonly sentEvents: SentEvent[] = [];
    private readonly listeners: { name: string; listener: Listener }[] = [];

    connect(): void {
        this.active = true;
    }

    disconnect(): void {
        this.active = false;
        if (this.connected) this.dropConnection('io client disconnect');
    }

    on(name: string, listener: Listener): void {
        this.listeners.push({ name, listener });
    }

    emit(name: string, payload: unknown, acknowledge: Listener): void {
        this.sentEvents.push({ name, payload, acknowledge });
    }

    receiveEvent(name: string, payload?: unknown): void {
        this.listeners
            .filter((entry) => entry.name === name)
            .forEach(({ listener }) => listener(payload));
    }

    acceptConnection(): void {
        this.connected = true;
        this.receiveEvent('connect');
    }

    refuseConnection(): void {
        this.active = false;
        this.receiveEvent('connect_error');
    }

    dropConnection(reason = 'transport close'): void {
        this.connected = false;
        this.receiveEvent('disconnect', reason);
    }
}

/** Sockets that reach no server. `sockets` lists them in order of creation. */
export function createFakeRealtime(): RealtimeService & { sockets: FakeSocket[] } {
    const sockets: FakeSocket[] = [];
    return {
        sockets,
        createSocket: () => {
            const socket = new FakeSocket();
            sockets.push(socket);
            return socket as unknown as Socket;
        },
    };
}
