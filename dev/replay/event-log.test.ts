import { parseEventLog } from './event-log';

const START_LINE = '{"t":0,"type":"start"}';

test('accepts a byte order mark, CRLF and blank lines', () => {
    const events = parseEventLog(`\uFEFF${START_LINE}\r\n\r\n{"t":5,"type":"stop"}\r\n`);

    expect(events.map((event) => event.type)).toEqual(['start', 'stop']);
});

test('decodes a payload in either case', () => {
    const [event] = parseEventLog('{"t":0,"type":"heart_rate","payloadHex":"00d2 FF"}');

    expect(event.payload).toEqual(Uint8Array.of(0x00, 0xd2, 0xff));
});

test.each([
    ['invalid JSON', '{"t":1,'],
    ['a value that is not an object', 'null'],
    ['an unknown type', '{"t":1,"type":"pause"}'],
    ['a missing t', '{"type":"stop"}'],
    ['a missing field', '{"t":1,"type":"location","timestamp":1,"lat":1,"accuracyM":5}'],
    ['an odd number of hexadecimal digits', '{"t":1,"type":"heart_rate","payloadHex":"16D"}'],
    ['an unknown limb', '{"t":1,"type":"motion","limb":"XX","payloadHex":"02"}'],
    ['an invalid wall time', '{"t":1,"type":"clock","wallTime":"dawn","timeZone":"UTC"}'],
    [
        'an unknown time zone',
        '{"t":1,"type":"clock","wallTime":"2027-01-09T19:30:00Z","timeZone":"Moon/Base"}',
    ],
])('names the line number of %s', (_, line) => {
    expect(() => parseEventLog(`${START_LINE}\n\n${line}`)).toThrow(/^line 3: /);
});

test('rejects a decreasing t', () => {
    expect(() => parseEventLog(`{"t":9,"type":"start"}\n{"t":8,"type":"stop"}`)).toThrow(
        'line 2: t=8 is earlier than the previous t=9',
    );
});

test('refuses a fix whose timestamp is in seconds', () => {
    const fix = { t: 0, type: 'location', timestamp: 1_799_523_000, lat: 1, lon: 1, accuracyM: 5 };

    expect(() => parseEventLog(JSON.stringify(fix))).toThrow(
        'line 1: timestamp: expected epoch milliseconds',
    );
});
