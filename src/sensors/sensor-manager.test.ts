import { createFakeServices } from '@dev/fakes';
import { createFakeBluetooth } from '@dev/fakes/bluetooth';
import { FAKE_KITS } from '@dev/fakes/kits';
import { createKitPeripherals } from '@dev/fakes/peripherals';
import { getKitSensor } from '@dev/replay/kit-sensors';

import { createDeviceDirectory } from './device-directory';
import { createSensorManager } from './sensor-manager';

const GIRTH = getKitSensor(FAKE_KITS[0], 'girth');

function createFixture(options) {
    const services = createFakeServices(options);
    const connect = jest.spyOn(services.bluetooth, 'connect');
    const scan = jest.spyOn(services.bluetooth, 'scan');
    return { ...services, services, connect, scan, manager: createSensorManager(services) };
}

function getLink(manager, sensor = GIRTH) {
    return manager.store.getState().links[sensor.serialNumber];
}

describe('discovery', () => {
    test('lists a Movesense as a motion sensor although it advertises heart rate', async () => {
        const { manager, clock } = createFixture();

        manager.startDiscovery();
        await clock.advanceAsync(10_000);

        expect(manager.discoveryStore.getState().nearbySensors.slice(0, 2)).toMatchObject([
            { type: 'hr', model: 'Polar H10', serialNumber: '8C4CAD2D', batteryPercent: 90 },
            {
                type: 'motion',
                model: 'Movesense',
                serialNumber: '234530000101',
                batteryPercent: 82,
            },
        ]);
    });

    test('removes a sensor that stops advertising', async () => {
        const { manager, clock, settings } = createFixture();
        manager.startDiscovery();
        await clock.advanceAsync(10_000);

        settings.setState({ offSensors: ['girth'] });
        await clock.advanceAsync(31_000);

        expect(manager.discoveryStore.getState().nearbySensors).not.toContainEqual(
            expect.objectContaining({ serialNumber: GIRTH.serialNumber }),
        );
    });

    test('defers a fifth scan start until 30 s after the first', async () => {
        const { manager, clock, scan } = createFixture();
        for (let count = 0; count < 4; count++) {
            const stopDiscovery = manager.startDiscovery();
            await clock.advanceAsync(1000);
            stopDiscovery();
        }

        manager.startDiscovery();
        await clock.advanceAsync(25_000);
        expect(scan).toHaveBeenCalledTimes(4);
        await clock.advanceAsync(2000);
        expect(scan).toHaveBeenCalledTimes(5);
    });
});

describe('connection', () => {
    test('finds by serial number a sensor that another phone paired, and no other', async () => {
        const { manager, clock, connect } = createFixture();

        manager.connect(GIRTH, {});
        await clock.advanceAsync(5000);

        expect(getLink(manager)).toEqual({ isConnected: true, batteryPercent: 90 });
        expect(connect.mock.calls.map(([deviceId]) => deviceId)).toEqual(['device-8C4CAD2D']);
    });

    test('finds a sensor whose name holds no serial number', async () => {
        const services = createFakeServices();
        const peripherals = [1, 0].map((index) => {
            const [girth] = createKitPeripherals(FAKE_KITS[index], services.horses[index]);
            return { ...girth, advertisement: { ...girth.advertisement, name: 'HRM' } };
        });
        const bluetooth = createFakeBluetooth(services.clock, services.settings, peripherals);

        createSensorManager({ ...services, bluetooth }).connect({ ...GIRTH, model: 'HRM' }, {});
        await services.clock.advanceAsync(5000);

        expect(bluetooth.getConnectedSerialNumbers()).toEqual([GIRTH.serialNumber]);
    });

    test('uses a saved device id without scanning', async () => {
        const { services, clock, scan } = createFixture();
        createDeviceDirectory(services.storage).saveDeviceId(GIRTH.serialNumber, 'device-8C4CAD2D');
        const manager = createSensorManager(services);

        manager.connect(GIRTH, {});
        await clock.advanceAsync(1000);

        expect(getLink(manager).isConnected).toBe(true);
        expect(scan).not.toHaveBeenCalled();
    });

    test('scans when the saved device id is obsolete', async () => {
        const { services, clock } = createFixture();
        createDeviceDirectory(services.storage).saveDeviceId(GIRTH.serialNumber, 'obsolete');
        const manager = createSensorManager(services);

        manager.connect(GIRTH, {});
        await clock.advanceAsync(40_000);

        expect(getLink(manager).isConnected).toBe(true);
    });

    test('disconnects after the last caller releases the sensor', async () => {
        const { manager, clock, bluetooth } = createFixture();
        const releases = [manager.connect(GIRTH, {}), manager.connect(GIRTH, {})];
        await clock.advanceAsync(2000);

        releases[0]();
        expect(bluetooth.getConnectedSerialNumbers()).toHaveLength(1);
        releases[1]();
        expect(bluetooth.getConnectedSerialNumbers()).toEqual([]);
    });

    test.each([
        [{ bluetoothPermission: 'blocked' }, 'permissionDenied'],
        [{ isBluetoothOn: false }, 'off'],
    ])('reports %j as %s and attempts nothing', async (settings, expectedAvailability) => {
        const { manager, clock, connect, scan } = createFixture({ settings });

        manager.connect(GIRTH, {});
        await clock.advanceAsync(5000);

        expect(manager.store.getState().bluetooth).toBe(expectedAvailability);
        expect([...connect.mock.calls, ...scan.mock.calls]).toEqual([]);
    });
});

describe('reconnection', () => {
    async function connectGirth(fixture) {
        const onHeartRate = jest.fn();
        fixture.manager.connect(GIRTH, { onHeartRate });
        await fixture.clock.advanceAsync(3000);
        return onHeartRate;
    }

    test('subscribes again when the fourth attempt succeeds', async () => {
        const fixture = createFixture();
        const onHeartRate = await connectGirth(fixture);
        const connection = await fixture.connect.mock.results[0].value;
        for (let count = 0; count < 3; count++) {
            fixture.connect.mockRejectedValueOnce(new Error('GATT error 133'));
        }

        connection.drop();
        onHeartRate.mockClear();
        await fixture.clock.advanceAsync(6000);

        expect(fixture.connect).toHaveBeenCalledTimes(5);
        expect(onHeartRate).toHaveBeenCalled();
    });

    test('continues for 10 minutes while timers are stopped', async () => {
        const { services, clock, settings } = createFixture();
        const stoppedClock = { ...clock, setInterval: () => () => {}, setTimeout: () => () => {} };
        createDeviceDirectory(services.storage).saveDeviceId(GIRTH.serialNumber, 'device-8C4CAD2D');
        const manager = createSensorManager({ ...services, clock: stoppedClock });
        await connectGirth({ manager, clock });

        settings.setState({ offSensors: ['girth'] });
        await clock.advanceAsync(600_000);
        expect(getLink(manager).isConnected).toBe(false);
        settings.setState({ offSensors: [] });
        await clock.advanceAsync(1000);

        expect(getLink(manager).isConnected).toBe(true);
    });

    test('replaces a connection that delivers no packets', async () => {
        const fixture = createFixture();
        const onHeartRate = await connectGirth(fixture);

        (await fixture.connect.mock.results[0].value).stopNotifications();
        onHeartRate.mockClear();
        await fixture.clock.advanceAsync(13_000);

        expect(onHeartRate).toHaveBeenCalled();
    });

    test('resumes when Bluetooth is switched on again', async () => {
        const fixture = createFixture();
        await connectGirth(fixture);

        fixture.settings.setState({ isBluetoothOn: false });
        await fixture.clock.advanceAsync(60_000);
        fixture.settings.setState({ isBluetoothOn: true });
        await fixture.clock.advanceAsync(2000);

        expect(getLink(fixture.manager).isConnected).toBe(true);
    });
});
