import fc from 'fast-check';

import { getAcwr, getAcwrBand, getLoadSeries } from './acwr';
import { addDays } from './dates';

const TODAY = '2027-01-10';

/** One session a day, ending on `lastDate`; `null` is a rest day. */
const createRows = (loads, lastDate = TODAY) =>
    loads.flatMap((load, index) =>
        load === null ? [] : [{ localDate: addDays(lastDate, index + 1 - loads.length), load }],
    );
const repeat = (load, count) => new Array(count).fill(load);

test.each([
    [0.79, 'low'],
    [0.8, 'inRange'],
    [1.3, 'inRange'],
    [1.31, 'high'],
    [1.5, 'high'],
    [1.51, 'veryHigh'],
])('a ratio of %p is %s', (ratio, band) => {
    expect(getAcwrBand(ratio)).toBe(band);
});

test.each([TODAY, addDays(TODAY, -1)])('a doubled last week ending %s gives 1.60', (lastDate) => {
    const rows = createRows([...repeat(30, 21), ...repeat(60, 7)], lastDate);

    expect(getAcwr(rows, TODAY)).toMatchObject({ ratio: 1.6, band: 'veryHigh' });
});

test('the two-decimal value is classified', () => {
    const rows = createRows([...repeat(100, 21), ...repeat(145, 7)]);

    expect(getAcwr(rows, TODAY)).toMatchObject({ ratio: 1.3, band: 'inRange' });
});

test.each([0, 1, 13])('%p days of sessions are a baseline in progress', (dayCount) => {
    expect(getAcwr(createRows(repeat(30, dayCount)), TODAY)).toEqual({
        state: 'building',
        dayCount,
    });
});

test('13 days of sessions are still a baseline on the morning of day 14', () => {
    const rows = createRows(repeat(30, 13), addDays(TODAY, -1));

    expect(getAcwr(rows, TODAY)).toEqual({ state: 'building', dayCount: 13 });
});

test.each([
    ['every day', [30]],
    ['six days a week', [25, 45, 25, 25, 50, 20, null]],
    ['three days a week', [40, null, 40, null, 40, null, null]],
])('a horse worked %s is green after each day from 14 to 60', (_, week) => {
    for (let dayCount = 14; dayCount <= 60; dayCount += 1) {
        const loads = Array.from({ length: dayCount }, (_, index) => week[index % week.length]);
        const rows = createRows(loads, addDays(TODAY, -1));

        expect(getAcwr(rows, TODAY)).toMatchObject({ band: 'inRange' });
    }
});

test('the baseline restarts after 28 days without a session', () => {
    const rows = createRows([...repeat(30, 40), ...repeat(null, 28), ...repeat(30, 5)]);

    expect(getAcwr(rows, TODAY)).toEqual({ state: 'building', dayCount: 5 });
});

test('the baseline continues after 27 days without a session', () => {
    const rows = createRows([...repeat(30, 40), ...repeat(null, 27), ...repeat(30, 5)]);

    expect(getAcwr(rows, TODAY)).toMatchObject({ state: 'ready', ratio: 4 });
});

test('two sessions of one date add up', () => {
    const rows = [...createRows([10]), ...createRows([15])];

    expect(getLoadSeries(rows, TODAY, 1)).toEqual([{ date: TODAY, load: 25, ratio: null }]);
});

test('the series holds the ratio that each day showed, whatever the order of rows', () => {
    const loadsArbitrary = fc.array(fc.option(fc.nat(80), { freq: 2 }), {
        maxLength: 120,
        size: 'max',
    });
    fc.assert(
        fc.property(loadsArbitrary, (loads) => {
            const rows = createRows(loads);
            return getLoadSeries([...rows].reverse(), TODAY, 28).every(
                ({ date, ratio }) => ratio === (getAcwr(rows, date).ratio ?? null),
            );
        }),
        { seed: 1, numRuns: 40 },
    );
});
