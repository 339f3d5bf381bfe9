import { addDays } from '@/metrics/dates';

import { buildHorseEntries, filterEntries, searchEntries } from './horse-entries';

const TODAY = '2027-01-10';

const createHorse = (name, fields = {}) => ({
    id: name,
    name,
    archived: false,
    isResting: false,
    isReadOnly: false,
    isHistoryVisible: true,
    ...fields,
});
const createHistory = (lastWeekLoad) => ({
    hrvReadings: [],
    workload: Array.from({ length: 28 }, (_, index) => ({
        localDate: addDays(TODAY, index - 27),
        load: index < 21 ? 30 : lastWeekLoad,
        peakHr: null,
        symmetryIndex: null,
    })),
});
const getNames = (entries) => entries.map(({ horse }) => horse.name);

const HORSES = [
    createHorse('Archived', { archived: true }),
    createHorse('Resting', { isResting: true }),
    createHorse('Steady'),
    createHorse('Zoë’s Overload'),
];
const HISTORIES = new Map(HORSES.map(({ id }) => [id, createHistory(id === 'Steady' ? 30 : 60)]));
const ENTRIES = buildHorseEntries(HORSES, HISTORIES, TODAY);

test('horses that need attention come first, and resting ones last', () => {
    expect(getNames(filterEntries(ENTRIES, 'all'))).toEqual([
        'Zoë’s Overload',
        'Steady',
        'Resting',
    ]);
});

test('a resting or archived horse needs no attention for its load', () => {
    expect(getNames(filterEntries(ENTRIES, 'attention'))).toEqual(['Zoë’s Overload']);
});

test('search ignores case, accents and apostrophes', () => {
    expect(getNames(searchEntries(ENTRIES, " ZOE'S over"))).toEqual(['Zoë’s Overload']);
});

test('a horse whose history is hidden has no status', () => {
    const horses = [createHorse('Steady', { isHistoryVisible: false })];

    expect(buildHorseEntries(horses, HISTORIES, TODAY)[0].status).toBeNull();
});

test('no horse has a status before its history has arrived', () => {
    expect(buildHorseEntries([createHorse('Steady')], new Map(), TODAY)[0].status).toBeNull();
});

test('a changed history replaces only the entry of its horse', () => {
    const histories = new Map([...HISTORIES, ['Zoë’s Overload', createHistory(30)]]);
    const before = buildHorseEntries(HORSES, HISTORIES, TODAY);

    const changed = buildHorseEntries(HORSES, histories, TODAY).filter((e) => !before.includes(e));
    expect(changed.map(({ status }) => status.acwr.ratio)).toEqual([1]);
});
