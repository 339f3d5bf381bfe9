import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { PermissionStatus } from '../types';

const ANDROID_12_API_LEVEL = 31;

/** Before Android 12, scanning is covered by the location permission. */
function getRequiredPermissions(): Permission[] {
    const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
        PermissionsAndroid.PERMISSIONS;
    return Number(Platform.Version) >= ANDROID_12_API_LEVEL
        ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
        : [ACCESS_FINE_LOCATION];
}

export async function hasAndroidPermission(): Promise<boolean> {
    const results = await Promise.all(
        getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    return results.every(Boolean);
}

export async function requestAndroidPermission(): Promise<PermissionStatus> {
    const results = Object.values(
        await PermissionsAndroid.requestMultiple(getRequiredPermissions()),
    );
    if (results.includes('never_ask_again')) return 'blocked';
    return results.includes('denied') ? 'denied' : 'granted';
}
