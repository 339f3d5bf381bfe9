import * as Network from 'expo-network';

import { createEmitter } from '../emitter';
import type { NetworkService } from './types';

export function createDeviceNetwork(apiUrl: string): NetworkService {
    const changes = createEmitter<boolean>();
    let isOnline = true;

    // `isInternetReachable` is ignored, because the server may be on the local network.
    function updateState({ isConnected = true }: Network.NetworkState): void {
        if (isConnected === isOnline) return;
        isOnline = isConnected;
        changes.emit(isOnline);
    }

    Network.addNetworkStateListener(updateState);
    void Network.getNetworkStateAsync().then(updateState);

    return { apiUrl, fetch, isOnline: () => isOnline, onOnlineChange: changes.subscribe };
}
