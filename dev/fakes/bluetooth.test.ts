import { HEART_RATE_MEASUREMENT } from '@/sensors/gatt/characteristics';
import { movesenseDriver } from '@/sensors/motion';

import { createFakeServices } from '.';
import { FAKE_KITS } from './kits';

function connectSensor({ bluetooth }, slot) {
    return bluetooth.connect(`device-${FAKE_KITS[0].serialNumbers[slot]}`, { timeoutMs: 5000 });
}

test('a scan reports the sensors of both kits that are switched on', () => {
    const services = createFakeServices({ settings: { offSensors: ['girth'] } });
    const names = new Set();
    services.bluetooth.scan(
        [HEART_RATE_MEASUREMENT.serviceUuid],
        ({ name }) => names.add(name),
        jest.fn(),
    );

    services.clock.advance(1000);

    expect(names.size).toBe(9);
    expect(names).not.toContain(`Polar H10 ${FAKE_KITS[0].serialNumbers.girth}`);
});

test('a sensor that is switched off falls silent before it disconnects', async () => {
    const services = createFakeServices();
    const connection = await connectSensor(services, 'girth');
    const [onValue, onDisconnect] = [jest.fn(), jest.fn()];
    connection.subscribe(HEART_RATE_MEASUREMENT, onValue);
    connection.onDisconnect(onDisconnect);

    services.settings.setState({ offSensors: ['girth'] });

    services.clock.advance(3500);
    expect(onValue).not.toHaveBeenCalled();
    expect(onDisconnect).not.toHaveBeenCalled();
    services.clock.advance(500);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('a connection to a sensor that is switched off times out', async () => {
    const services = createFakeServices({ settings: { offSensors: ['LF'] } });

    const assertion = expect(connectSensor(services, 'LF')).rejects.toThrow('timed out');
    await services.clock.advanceAsync(5000);

    await assertion;
});

test('congestion makes the real driver fall back to 104 Hz', async () => {
    const services = createFakeServices({ settings: { isBluetoothCongested: true } });
    let samplePeriodMs = 0;
    await movesenseDriver.startStream(await connectSensor(services, 'LF'), {
        getTimeMs: services.clock.getMonotonicTimeMs,
        onBlock: (block) => (samplePeriodMs = block.samplePeriodMs),
    });

    await services.clock.advanceAsync(30_000);

    expect(samplePeriodMs).toBeCloseTo(1000 / 104, 0);
});
