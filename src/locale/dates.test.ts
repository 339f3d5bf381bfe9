import { formatDateRange, formatDay, formatSessionStart, toLocalDate } from './dates';

const TODAY = '2027-01-10';

test.each([
    ['2027-01-10', 'Today'],
    ['2027-01-09', 'Yesterday'],
    ['2027-01-07', 'Thu 7 Jan'],
    ['2026-12-14', 'Mon 14 Dec'],
    ['2026-06-14', '14 Jun 2026'],
])('%s is %s', (date, expected) => {
    expect(formatDay(date, TODAY)).toBe(expected);
});

test('a session start is shown in the UTC offset where it was recorded', () => {
    const session = { startedAt: '2027-01-09T19:04:30Z', localDate: TODAY, utcOffsetMinutes: 660 };
    expect(formatSessionStart(session, TODAY)).toBe('Today 6:04');
});

test('the local date follows the UTC offset across midnight', () => {
    expect(toLocalDate(Date.parse('2027-01-09T19:04:30Z'), 660)).toBe('2027-01-10');
});

test.each([
    ['2026-10-12', TODAY, '12 Oct to 10 Jan'],
    ['2026-01-10', TODAY, '10 Jan 2026 to 10 Jan 2027'],
    ['2026-03-01', '2026-03-31', '1 Mar 2026 to 31 Mar 2026'],
])('the range %s to %s is %s', (from, to, expected) => {
    expect(formatDateRange(from, to, TODAY)).toBe(expected);
});
