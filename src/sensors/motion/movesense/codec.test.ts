import fc from 'fast-check';

import { createImuDecoder, decodeStatus, encodeSubscribe, encodeUnsubscribe } from './codec';

const REFERENCE = 0x63;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const fromHex = (hex) => Uint8Array.from(hex.match(/\w\w/g), (byte) => parseInt(byte, 16));
const SINGLE_SAMPLE = fromHex('0263 40E20100 0000803F000020C000001D41 0000C84200007AC30000003F');

function createFragments(
    values = Array.from({ length: 48 }, (_, index) => index),
    splitOffset = 150,
) {
    const payload = [...fromHex('F0FFFFFF'), ...new Uint8Array(Float32Array.from(values).buffer)];
    return [
        Uint8Array.of(0x02, REFERENCE, ...payload.slice(0, splitOffset)),
        Uint8Array.of(0x03, REFERENCE, ...payload.slice(splitOffset)),
    ];
}

function decodeLast(notifications) {
    const decode = createImuDecoder(REFERENCE);
    return notifications.map((notification) => decode(notification)).at(-1);
}

test('encodes a subscription', () => {
    expect(encodeSubscribe(99, 208)).toEqual(fromHex('0163 2F4D6561732F494D55362F323038 00'));
});

test('encodes the end of a subscription', () => {
    expect(encodeUnsubscribe(99)).toEqual(fromHex('0263'));
});

test.each([
    ['0163C800', 200],
    ['0163AD01', 429],
    ['0164C800', null],
    ['0163C8', null],
    ['0263C800', null],
])('the status of %s is %s', (hex, expected) => {
    expect(decodeStatus(fromHex(hex), REFERENCE)).toBe(expected);
});

test('decodes a packet of one sample', () => {
    expect(decodeLast([SINGLE_SAMPLE])).toEqual({
        timestampMs: 123456,
        sampleCount: 1,
        acceleration: Float32Array.of(1, -2.5, 9.8125),
        angularVelocity: Float32Array.of(100, -250, 0.5),
    });
});

test('decodes the timestamp and first acceleration of a captured payload', () => {
    const packet = decodeLast([
        fromHex(`0263 159E0100 5C6E61BD56D29CBD8C2A1DC1 ${'00'.repeat(12)}`),
    ]);

    expect(packet.timestampMs).toBe(106005);
    expect(Array.from(packet.acceleration, (value) => value.toFixed(3))).toEqual([
        '-0.055',
        '-0.077',
        '-9.823',
    ]);
});

test('joins fragments that split inside a float', () => {
    const fragments = createFragments();
    expect(fragments[1].subarray(0, 4)).toEqual(fromHex('03631042'));

    const packet = decodeLast(fragments);

    expect(packet).toMatchObject({ timestampMs: 0xfffffff0, sampleCount: 8 });
    expect([...packet.acceleration.slice(-3)]).toEqual([21, 22, 23]);
    expect([...packet.angularVelocity.slice(-3)]).toEqual([45, 46, 47]);
});

test('joins fragments at another split offset', () => {
    expect(decodeLast(createFragments(undefined, 153))).toEqual(decodeLast(createFragments()));
});

test('discards a continuation without its first fragment', () => {
    const [first, continuation] = createFragments();

    expect(decodeLast([first, continuation, continuation])).toBeNull();
});

test('discards a first fragment without its continuation', () => {
    expect(decodeLast([createFragments()[0], SINGLE_SAMPLE]).timestampMs).toBe(123456);
});

test('ignores another reference', () => {
    expect(createImuDecoder(1)(SINGLE_SAMPLE)).toBeNull();
});

test.each([NaN, Infinity, -Infinity, 1e20])('refuses a packet that contains %s', (value) => {
    expect(decodeLast(createFragments(Array(48).fill(1).with(47, value)))).toBeNull();
});

test('refuses every truncation of a packet of one sample', () => {
    for (let length = 0; length < SINGLE_SAMPLE.length; length++) {
        expect(decodeLast([SINGLE_SAMPLE, SINGLE_SAMPLE.subarray(0, length)])).toBeNull();
    }
});

const arbitraryNotifications = fc.array(
    fc
        .tuple(fc.integer({ min: 0, max: 4 }), fc.uint8Array({ maxLength: 900, size: 'max' }))
        .map(([type, bytes]) => Uint8Array.of(type, REFERENCE, ...bytes)),
);

test('decodes the next packet correctly after arbitrary bytes', () => {
    const expected = decodeLast(createFragments());

    fc.assert(
        fc.property(arbitraryNotifications, (notifications) => {
            expect(decodeLast([...notifications, ...createFragments()])).toEqual(expected);
        }),
        PROPERTY_OPTIONS,
    );
});

test('returns either nothing or exactly the finite floats that were sent', () => {
    const arbitraryValues = fc.array(fc.float(), { minLength: 6, maxLength: 6 });

    fc.assert(
        fc.property(arbitraryValues, (values) => {
            const packet = decodeLast(createFragments(values).slice(0, 1));
            const isPlausible = values.every((value) => Math.abs(value) < 10_000);

            expect(packet && [...packet.acceleration, ...packet.angularVelocity]).toEqual(
                isPlausible ? values : null,
            );
        }),
        PROPERTY_OPTIONS,
    );
});
