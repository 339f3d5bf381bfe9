import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createDeviceLocation } from './device';

jest.mock('expo-location', () => ({
    Accuracy: {},
    ActivityType: {},
    getForegroundPermissionsAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
    defineTask: jest.fn(),
    isTaskRegisteredAsync: async () => true,
}));

const NOTICE = { title: 'Title', body: 'Body' };
const [[, runTask]] = TaskManager.defineTask.mock.calls;

beforeEach(() => jest.resetAllMocks());

describe('createDeviceLocation', () => {
    it("passes the background task's fixes to listeners", async () => {
        const listener = jest.fn();
        createDeviceLocation().onFixes(listener);
        const coords = { latitude: -33.9, longitude: 151.2, speed: -1, accuracy: 4 };

        await runTask({ data: { locations: [{ timestamp: 1000.5, coords }] }, error: null });

        expect(listener).toHaveBeenCalledWith([
            { timestampMs: 1000.5, lat: -33.9, lon: 151.2, speedMs: -1, accuracyM: 4 },
        ]);
    });

    it.each([
        [
            { status: 'granted', ios: { accuracy: 'reduced' } },
            { status: 'granted', isPrecise: false },
        ],
        [
            { status: 'granted', android: { accuracy: 'coarse' } },
            { status: 'granted', isPrecise: false },
        ],
        [{ status: 'denied', canAskAgain: false }, { status: 'blocked' }],
    ])('maps the permission %j', async (response, expected) => {
        Location.getForegroundPermissionsAsync.mockResolvedValue(response);

        expect(await createDeviceLocation().getPermission()).toMatchObject(expected);
    });

    it('starts only after an earlier stop has finished', async () => {
        const calls = [];
        Location.stopLocationUpdatesAsync.mockImplementation(async () => calls.push('stop'));
        Location.startLocationUpdatesAsync.mockImplementation(async () => calls.push('start'));
        const location = createDeviceLocation();

        await Promise.all([location.stop(), location.start(NOTICE)]);

        expect(calls).toEqual(['stop', 'start']);
    });

    it('accepts a refused start when updates are already running', async () => {
        Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not in the foreground'));
        Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

        await expect(createDeviceLocation().start(NOTICE)).resolves.toBeUndefined();
    });

    it('rejects a refused start otherwise', async () => {
        Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Not in the foreground'));

        await expect(createDeviceLocation().start(NOTICE)).rejects.toThrow('Not in the foreground');
    });
});
