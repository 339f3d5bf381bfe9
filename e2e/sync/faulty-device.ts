import { createKillableStorage } from '@dev/testing/killable-storage';
import { TestDevice } from '@dev/testing/test-device';

export type NetworkFault = 'none' | 'lostRequest' | 'lostResponse';

/** A device on the real server, whose requests and storage writes fail on demand. */
export function createFaultyDevice(apiUrl: string) {
    const storage = createKillableStorage();
    /** One is consumed by each request of the sync engine. */
    const networkFaults: NetworkFault[] = [];

    const device = new TestDevice({
        apiUrl,
        storage,
        fetch: async (request: Request, init) => {
            // The account refresh runs beside the sync, and would take a fault at a random position.
            const fault = request.url.endsWith('/account') ? 'none' : networkFaults.shift();
            if (fault === 'lostRequest') throw new TypeError('The request was lost');
            const response = await fetch(request, init);
            if (fault === 'lostResponse') throw new TypeError('The response was lost');
            return response;
        },
    });
    return Object.assign(device, { storage, networkFaults });
}
