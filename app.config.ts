import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.FIRSTLOT_APP_ID ?? 'app.firstlot';
const BACKGROUND_COLOR = '#0a0a0a';
const ACCENT_COLOR = '#6fd3ff';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const BLUETOOTH_PURPOSE =
    'Firstlot connects to the heart rate and stride sensors that your horse wears.';
const LOCATION_PURPOSE =
    'Firstlot uses your location to map each work and time its sectionals, also while the phone is locked in your pocket.';

const COLLECTED_DATA_TYPES = [
    'Name',
    'EmailAddress',
    'UserID',
    'PreciseLocation',
    'OtherUserContent',
];
/** Apple's reason codes for the APIs that React Native, Expo and MMKV call. */
const ACCESSED_API_REASONS = {
    UserDefaults: 'CA92.1',
    FileTimestamp: 'C617.1',
    SystemBootTime: '35F9.1',
    DiskSpace: 'E174.1',
};

const config: ExpoConfig = {
    name: 'Firstlot',
    slug: 'firstlot',
    scheme: 'firstlot',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    ios: {
        bundleIdentifier: APP_ID,
        appleTeamId: process.env.FIRSTLOT_APPLE_TEAM_ID,
        supportsTablet: false,
        config: { usesNonExemptEncryption: false },
        // For spoken sectionals. expo-audio's own option would also add an unused Android service.
        infoPlist: { UIBackgroundModes: ['audio'] },
        privacyManifests: {
            NSPrivacyTracking: false,
            NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
                NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
                NSPrivacyCollectedDataTypeLinked: true,
                NSPrivacyCollectedDataTypeTracking: false,
                NSPrivacyCollectedDataTypePurposes: [
                    'NSPrivacyCollectedDataTypePurposeAppFunctionality',
                ],
            })),
            NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
                ([category, reason]) => ({
                    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
                    NSPrivacyAccessedAPITypeReasons: [reason],
                }),
            ),
        },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            backgroundColor: ACCENT_COLOR,
        },
        // A backup would copy recorded locations to the user's cloud account.
        allowBackup: false,
        // expo-task-manager schedules persisted jobs, which crash without RECEIVE_BOOT_COMPLETED.
        permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.VIBRATE'],
        blockedPermissions: [
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.WRITE_EXTERNAL_STORAGE',
            'android.permission.SYSTEM_ALERT_WINDOW',
        ],
    },
    plugins: [
        ['expo-router', { root: './src/routes' }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 160,
                backgroundColor: BACKGROUND_COLOR,
            },
        ],
        [
            'react-native-ble-plx',
            { modes: ['central'], bluetoothAlwaysPermission: BLUETOOTH_PURPOSE },
        ],
        './plugins/with-bluetooth-never-for-location.ts',
        [
            'expo-location',
            {
                locationWhenInUsePermission: LOCATION_PURPOSE,
                locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
                isIosBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
                androidForegroundServiceIcon: NOTIFICATION_ICON,
            },
        ],
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                enableBackgroundPlayback: false,
            },
        ],
        ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT_COLOR }],
        ['expo-secure-store', { faceIDPermission: false }],
        'expo-localization',
        './plugins/with-watch-embed-phase.ts',
        '@bacons/apple-targets',
    ],
};

export default config;
