import type { PermissionStatus } from './types';

interface ExpoPermission {
    status: 'granted' | 'undetermined' | 'denied';
    canAskAgain: boolean;
}

export function toPermissionStatus({ status, canAskAgain }: ExpoPermission): PermissionStatus {
    return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
