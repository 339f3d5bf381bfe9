import type { Unsubscribe } from '../types';

export interface NetworkService {
    /** The server's base URL, without a trailing slash. */
    readonly apiUrl: string;
    readonly fetch: typeof fetch;
    /** True when the phone has a connection, which does not prove that the server is reachable. */
    isOnline(): boolean;
    onOnlineChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
