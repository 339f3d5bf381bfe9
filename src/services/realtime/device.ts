import { io } from 'socket.io-client';

import type { RealtimeService } from './types';

export function createDeviceRealtime(apiUrl: string): RealtimeService {
    const { origin, pathname } = new URL(`${apiUrl}/socket.io`);

    return {
        createSocket: (getAuth) =>
            io(origin, {
                path: pathname,
                auth: (sendAuth) => void getAuth().then(sendAuth),
                // Long polling would need sticky routing across server processes.
                transports: ['websocket'],
                autoConnect: false,
                forceNew: true,
            }),
    };
}
