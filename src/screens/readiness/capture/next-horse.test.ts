import { findNextHorse } from './next-horse';

const TODAY = '2027-01-10';
const HORSES = [
    { id: 'first', isHistoryVisible: true },
    { id: 'current', isHistoryVisible: true },
    { id: 'resting', isHistoryVisible: true, isResting: true },
    { id: 'hidden', isHistoryVisible: false },
    { id: 'last', isHistoryVisible: true },
];

function findNextId(...measuredIds) {
    const histories = new Map(measuredIds.map((id) => [id, { hrvReadings: [{ date: TODAY }] }]));
    return findNextHorse(HORSES, histories, 'current', TODAY)?.id ?? null;
}

test('the next horse is the following one in work', () => {
    expect(findNextId()).toBe('last');
});

test('the search wraps around past horses that have a reading', () => {
    expect(findNextId('last')).toBe('first');
});

test('there is no next horse once all have a reading', () => {
    expect(findNextId('first', 'last')).toBeNull();
});
