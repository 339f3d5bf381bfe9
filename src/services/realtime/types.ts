import type { Socket } from 'socket.io-client';

export interface RealtimeCredentials {
    token: string;
    stableId: string;
}

export interface RealtimeService {
    /** Returns a socket that connects at once and reconnects until `disconnect()` is called. */
    createSocket(credentials: RealtimeCredentials): Socket;
}
