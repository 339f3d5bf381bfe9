import fc from 'fast-check';

import { findMotionDriver } from '..';
import { encodeSubscribe, encodeUnsubscribe } from './codec';
import { movesenseDriver } from './driver';

const PACKET_INTERVAL_MS = 8000 / 208;
const VALUES = Float32Array.from({ length: 48 }, (_, index) => index);

function createFragments(packetIndex) {
    const timestamp = new Uint8Array(Uint32Array.of(packetIndex * PACKET_INTERVAL_MS).buffer);
    const payload = [...timestamp, ...new Uint8Array(VALUES.buffer)];
    return [
        Uint8Array.of(2, 1, ...payload.slice(0, 150)),
        Uint8Array.of(3, 1, ...payload.slice(150)),
    ];
}

function connect({ mtu = 160, write = jest.fn(async () => {}) } = {}) {
    const listeners = new Set();
    const blocks = [];
    const subscribe = (_, listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    };
    const stream = movesenseDriver.startStream(
        { mtu, write, subscribe },
        {
            getTimeMs: () => 0,
            onBlock: (block) => blocks.push([...block.acceleration, ...block.angularVelocity]),
        },
    );
    const notify = (notification) => listeners.forEach((listener) => listener(notification));
    function sendPackets(count, isLost = () => false) {
        for (let index = 0; index < count; index++) {
            if (!isLost(index)) createFragments(index).forEach(notify);
        }
    }
    const getCommands = () => write.mock.calls.map(([, command]) => command);
    return { stream, blocks, listeners, notify, sendPackets, getCommands };
}

test('recognises the sensor by name although it advertises the heart rate service', () => {
    const advertisement = {
        name: 'Movesense 203730001234',
        serviceUuids: ['0000180d-0000-1000-8000-00805f9b34fb'],
    };

    expect(findMotionDriver(advertisement).getSerialNumber(advertisement)).toBe('203730001234');
});

test.each(['Polar H10 A1B2C3D4', null])('has no driver for the name %s', (name) => {
    expect(findMotionDriver({ name, serviceUuids: [] })).toBeNull();
});

test('refuses an MTU that would truncate notifications', async () => {
    await expect(connect({ mtu: 154 }).stream).rejects.toThrow('MTU of at least 155, got 154');
});

test('subscribes at 208 Hz and resolves on the acknowledgement', async () => {
    const { stream, notify, getCommands } = connect();

    notify(Uint8Array.of(1, 1, 200, 0));

    await expect(stream).resolves.toBeInstanceOf(Function);
    expect(getCommands()).toEqual([encodeSubscribe(1, 208)]);
});

test('resolves on data when the firmware sends no acknowledgement', async () => {
    const { stream, sendPackets } = connect();

    sendPackets(2);

    await expect(stream).resolves.toBeInstanceOf(Function);
});

test('rejects and stops listening when the sensor refuses', async () => {
    const { stream, notify, listeners } = connect();

    notify(Uint8Array.of(1, 1, 0xad, 0x01));

    await expect(stream).rejects.toThrow('status 429');
    expect(listeners.size).toBe(0);
});

test('rejects when the command cannot be written', async () => {
    const write = jest.fn().mockRejectedValue(new Error('disconnected'));

    await expect(connect({ write }).stream).rejects.toThrow('disconnected');
});

test('falls back to 104 Hz once when packets are lost repeatedly', async () => {
    const { stream, sendPackets, getCommands } = connect();

    sendPackets(800, (index) => index % 8 === 7);
    await stream;

    expect(getCommands().slice(1)).toEqual([encodeUnsubscribe(1), encodeSubscribe(1, 104)]);
});

test.each([
    ['an occasional lost packet', (index) => index % 50 === 49],
    ['one outage of 2 s', (index) => index > 100 && index < 152],
])('stays at 208 Hz after %s', async (_, isLost) => {
    const { stream, sendPackets, getCommands } = connect();

    sendPackets(800, isLost);
    await stream;

    expect(getCommands()).toHaveLength(1);
});

test('delivers no values from a truncated notification', () => {
    // Lengths of 6 + 24 N bytes are well-formed packets of fewer samples.
    const lengths = fc.oneof(fc.nat(151), fc.constantFrom(24, 30, 54, 126, 128, 150));

    fc.assert(
        fc.property(lengths, fc.nat(1), (length, fragmentIndex) => {
            const { blocks, notify, sendPackets } = connect();
            sendPackets(5);
            const fragments = createFragments(5);
            fragments[fragmentIndex] = fragments[fragmentIndex].subarray(0, length);

            [...fragments, ...createFragments(6)].forEach(notify);

            expect(blocks.length).toBeGreaterThanOrEqual(5);
            expect(blocks).toEqual(blocks.map(() => [...VALUES]));
        }),
        { seed: 1, numRuns: 200 },
    );
});
