import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';

import { createDeviceSecureStorage } from '@/services/secure-storage/device';
import { createDeviceSharing } from '@/services/sharing/device';
import { createDeviceStorage } from '@/services/storage/device';
import { createDeviceViewCapture } from '@/services/view-capture/device';

import type { DevHost } from './types';

export function createPhoneHost(): DevHost {
    return {
        storage: createDeviceStorage(),
        secureStorage: createDeviceSecureStorage(),
        sharing: createDeviceSharing(),
        viewCapture: createDeviceViewCapture(),
        hostName: Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost',
        relaunch: () => void reloadAppAsync(),
    };
}
