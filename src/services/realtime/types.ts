import type { Socket } from 'socket.io-client';

export interface RealtimeService {
    /** Returns a socket that is not yet connected. `getAuth` is called for every connection. */
    createSocket(getAuth: () => Promise<object>): Socket;
}
