import { io } from 'socket.io-client';

import type { RealtimeService } from './types';

export function createDeviceRealtime(apiUrl: string): RealtimeService {
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);

    return {
        // WebSocket only: long polling would need sticky routing across server processes.
        createSocket: (credentials) =>
            io(origin, {
                path: pathname,
                auth: credentials,
                transports: ['websocket'],
                forceNew: true,
            }),
    };
}
