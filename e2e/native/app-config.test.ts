import { execFileSync } from 'node:child_process';

function runExpoTool(...commandArguments) {
    const output = execFileSync('npx', [...commandArguments, '--json'], {
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1' },
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    return JSON.parse(output);
}

const config = runExpoTool('expo', 'config', '--type', 'introspect');
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const permissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .map((element) => element.$)
    .filter((attributes) => attributes['tools:node'] !== 'remove');

function findPermissions(name) {
    return permissions.filter(
        (attributes) => attributes['android:name'] === `android.permission.${name}`,
    );
}

describe('Info.plist', () => {
    it.each(['location', 'bluetooth-central', 'audio'])(
        'enables the %s background mode',
        (mode) => {
            expect(infoPlist.UIBackgroundModes).toContain(mode);
        },
    );

    it.each(['NSBluetoothAlwaysUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
        'explains %s in its own words',
        (key) => {
            expect(infoPlist[key]).toMatch(/^Firstlot /);
        },
    );

    it.each([
        'NSMicrophoneUsageDescription',
        'NSMotionUsageDescription',
        'NSFaceIDUsageDescription',
    ])('omits the unused %s', (key) => {
        expect(infoPlist).not.toHaveProperty(key);
    });
});

describe('privacy manifest', () => {
    it('declares precise location as linked to the user and not used for tracking', () => {
        expect(config.ios.privacyManifests.NSPrivacyCollectedDataTypes).toContainEqual(
            expect.objectContaining({
                NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
                NSPrivacyCollectedDataTypeLinked: true,
                NSPrivacyCollectedDataTypeTracking: false,
            }),
        );
    });
});

describe('AndroidManifest.xml', () => {
    it.each([
        'BLUETOOTH_CONNECT',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
    ])('requests %s', (name) => {
        expect(findPermissions(name)).toHaveLength(1);
    });

    it.each(['RECORD_AUDIO', 'ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
        'does not request %s',
        (name) => {
            expect(findPermissions(name)).toEqual([]);
        },
    );

    it('allows scanning without the location permission', () => {
        const flags = findPermissions('BLUETOOTH_SCAN').map(
            (attributes) => attributes['android:usesPermissionFlags'],
        );

        expect(flags).toEqual(['neverForLocation']);
    });

    it('requests precise location on every API level', () => {
        const maxSdkVersions = findPermissions('ACCESS_FINE_LOCATION').map(
            (attributes) => attributes['android:maxSdkVersion'],
        );

        expect(new Set(maxSdkVersions)).toEqual(new Set([undefined]));
    });
});

describe('autolinking', () => {
    it.each([
        ['ios', true],
        ['android', false],
    ])('on %s links the watch library: %s', (platform, isLinked) => {
        const { dependencies } = runExpoTool(
            'expo-modules-autolinking',
            'react-native-config',
            '--platform',
            platform,
        );

        expect('react-native-watch-connectivity' in dependencies).toBe(isLinked);
    });
});
