import type { Services } from '@/services';
import type { BluetoothState } from '@/services/bluetooth/types';
import type { PermissionStatus } from '@/services/types';

import type { BluetoothAvailability } from './types';

export interface BluetoothMonitor {
    /** Reads the permission again, without a prompt. */
    refreshPermission(): Promise<void>;
    requestPermission(): Promise<void>;
}

function getAvailability(
    permission: PermissionStatus,
    state: BluetoothState,
): BluetoothAvailability {
    if (permission === 'denied' || permission === 'blocked' || state === 'unauthorized') {
        return 'permissionDenied';
    }
    if (permission === 'undetermined') {
        return 'unknown';
    }
    return state === 'on' ? 'available' : state;
}

/** Combines the permission and the adapter's state into one availability. */
export function createBluetoothMonitor(
    { bluetooth }: Pick<Services, 'bluetooth'>,
    onChange: (availability: BluetoothAvailability) => void,
): BluetoothMonitor {
    let permission: PermissionStatus = 'undetermined';
    let state: BluetoothState = 'unknown';
    let isObservingState = false;

    function handlePermission(newPermission: PermissionStatus): void {
        permission = newPermission;
        // On iOS, observing the state shows the permission prompt, so it waits for the grant.
        if (permission === 'granted' && !isObservingState) {
            isObservingState = true;
            bluetooth.onStateChange((newState) => {
                state = newState;
                onChange(getAvailability(permission, state));
            });
        }
        onChange(getAvailability(permission, state));
    }

    return {
        refreshPermission: () => bluetooth.getPermission().then(handlePermission),
        requestPermission: () => bluetooth.requestPermission().then(handlePermission),
    };
}
