import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// The default accessibility makes the token unreadable while the phone is locked in a pocket.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export function createDeviceSecureStorage(): SecureStorage {
    return {
        get: (key) => SecureStore.getItemAsync(key, OPTIONS),
        set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
        remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
    };
}
