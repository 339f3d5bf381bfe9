import { FakeClock } from '@dev/fakes/clock';

import { createSessionInput, minutesSchema } from './work-entry';

function createInputAt(now, date) {
    const clock = new FakeClock({ wallTimeMs: Date.parse(now), timeZone: 'Australia/Sydney' });
    const entry = { date, workType: 'swim', minutes: 30, intensity: 2, notes: '' };
    return createSessionInput(entry, clock);
}

test('today’s work ends now', () => {
    expect(createInputAt('2027-01-10T07:00:00+11:00', '2027-01-10')).toMatchObject({
        endedAt: '2027-01-09T20:00:00.000Z',
        localDate: '2027-01-10',
    });
});

test('work logged just after midnight starts on its own date', () => {
    expect(createInputAt('2027-01-10T00:10:00+11:00', '2027-01-10').startedAt).toBe(
        '2027-01-09T13:00:00.000Z',
    );
});

test('earlier work starts at 6:00 in the offset of its date', () => {
    expect(createInputAt('2027-01-10T07:00:00+11:00', '2026-09-01')).toMatchObject({
        startedAt: '2026-08-31T20:00:00.000Z',
        utcOffsetMinutes: 600,
    });
});

test('minutes accept a decimal comma', () => {
    expect(minutesSchema.parse(' 7,5 ')).toBe(7.5);
});

test.each(['', '0', '-5', '241', 'ten'])('%p minutes are refused', (text) => {
    expect(minutesSchema.safeParse(text).success).toBe(false);
});
