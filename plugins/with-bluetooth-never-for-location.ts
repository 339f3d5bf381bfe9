import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * Marks the scan permission `neverForLocation`, so that Android 12 and later find sensors when
 * location is denied. react-native-ble-plx's option of that name also limits the location
 * permissions to API 30, which would break GPS recording.
 */
const withBluetoothNeverForLocation: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const { manifest } = modConfig.modResults;
        const otherPermissions = (manifest['uses-permission'] ?? []).filter(
            (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
        );
        const attributes = {
            'android:name': SCAN_PERMISSION,
            'android:usesPermissionFlags': 'neverForLocation',
        };
        manifest['uses-permission'] = [...otherPermissions, { $: attributes }];
        return modConfig;
    });

export default withBluetoothNeverForLocation;
