import { connectDevice } from './device-connection';

jest.mock('react-native-ble-plx', () => ({ ConnectionPriority: { High: 1 } }));

const CHARACTERISTIC = { serviceUuid: 'service', uuid: 'characteristic' };

/** Mirrors react-native-ble-plx, which reports a removed monitor as an error. */
function createDevice() {
    const device = {
        mtu: 155,
        cancelConnection: jest.fn(async () => device),
        discoverAllServicesAndCharacteristics: async () => device,
        onDisconnected: (listener) => {
            device.dropLink = listener;
            return { remove: jest.fn() };
        },
        monitorCharacteristicForService: (_serviceUuid, _uuid, listener) => {
            device.notify = listener;
            return { remove: () => listener(new Error('Operation was cancelled')) };
        },
    };
    return device;
}

async function connect(device = createDevice()) {
    const manager = { connectToDevice: async () => device };
    const connection = await connectDevice(manager, 'device', { timeoutMs: 1000 });
    const onDisconnect = jest.fn();
    const onValue = jest.fn();
    connection.onDisconnect(onDisconnect);
    const unsubscribe = connection.subscribe(CHARACTERISTIC, onValue);
    return { device, connection, onDisconnect, onValue, unsubscribe };
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

describe('connectDevice', () => {
    it('decodes notifications from base64', async () => {
        const { device, onValue } = await connect();

        device.notify(null, { value: 'EByACA==' });

        expect(onValue).toHaveBeenCalledWith(Uint8Array.of(0x10, 0x1c, 0x80, 0x08));
    });

    it('reports a lost link once, although the monitor fails too', async () => {
        const { device, onDisconnect } = await connect();

        device.notify(new Error('Device was disconnected'));
        device.dropLink();
        await flushPromises();

        expect(onDisconnect).toHaveBeenCalledTimes(1);
    });

    it('stays connected after an unsubscribe', async () => {
        const { device, unsubscribe } = await connect();

        unsubscribe();

        expect(device.cancelConnection).not.toHaveBeenCalled();
    });

    it('does not report a requested disconnect', async () => {
        const { connection, onDisconnect } = await connect();

        await connection.disconnect();
        await flushPromises();

        expect(onDisconnect).not.toHaveBeenCalled();
    });

    it('releases the device when discovery fails', async () => {
        const device = createDevice();
        device.discoverAllServicesAndCharacteristics = () =>
            Promise.reject(new Error('Discovery failed'));

        await expect(connect(device)).rejects.toThrow('Discovery failed');

        expect(device.cancelConnection).toHaveBeenCalled();
    });
});
