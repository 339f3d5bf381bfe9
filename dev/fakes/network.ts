import type { NetworkService } from '@/services/network/types';

import { subscribeToSetting, type SettingsStore } from './settings';

function createNetworkError(): TypeError {
    return new TypeError('Network request failed');
}

function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
    return new Promise((_resolve, reject) => {
        signal?.addEventListener('abort', () => reject(createNetworkError()));
    });
}

/** Passes requests to `sendRequest`, subject to airplane mode and the `serverLink` setting. */
export function createFakeNetwork(
    settings: SettingsStore,
    apiUrl: string,
    sendRequest: typeof fetch,
): NetworkService {
    return {
        apiUrl,
        fetch: async (input, init) => {
            const { isAirplaneMode, serverLink } = settings.getState();
            if (isAirplaneMode || serverLink === 'unreachable') throw createNetworkError();
            if (serverLink === 'stalled') return waitForAbort(init?.signal);

            const response = await sendRequest(input, init);
            if (serverLink === 'losesResponses') throw createNetworkError();
            return response;
        },
        isOnline: () => !settings.getState().isAirplaneMode,
        onOnlineChange: (listener) =>
            subscribeToSetting(settings, (state) => !state.isAirplaneMode, listener),
    };
}
