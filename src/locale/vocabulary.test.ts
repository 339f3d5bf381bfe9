import { i18n } from './i18n';
import { createUnitFormat } from './units';
import { describeHorse, describeWork, getGoingOptions, getInitials } from './vocabulary';

const FILLY = { foalYear: 2023, foalingHemisphere: 'southern', sex: 'filly', colour: 'bay' };

test.each([
    [FILLY, '3yo bay filly'],
    [{ ...FILLY, foalingHemisphere: 'northern' }, '4yo bay filly'],
    [{ ...FILLY, foalYear: 2025 }, 'Yearling bay filly'],
    [{ ...FILLY, foalYear: null, colour: null }, 'Filly'],
    [{ ...FILLY, colour: 'Palomino' }, '3yo palomino filly'],
])('%j is a %s', (horse, expected) => {
    expect(describeHorse(horse, '2027-01-10')).toBe(expected);
});

test.each([
    ['gallop', 985, 3400, '1000 m gallop'],
    ['trot', null, 3400, '3400 m trot'],
    ['swim', null, null, '20 min swim'],
    ['treadmill', null, 12, '20 min treadmill'],
])(
    'a %s with an effort of %p m in %p m is a %s',
    (workType, fastestEffortDistanceM, distanceM, expected) => {
        const metrics = { fastestEffortDistanceM, distanceM, durationMs: 1_200_000 };
        expect(describeWork({ workType, metrics }, createUnitFormat('metric'))).toBe(expected);
    },
);

test.each([
    ['AU', 'turf', 'Good 4'],
    ['UK', 'turf', 'Good to firm'],
    ['UK', 'synthetic', 'Standard to slow'],
])('the going in %s on %s includes %s', (country, surface, label) => {
    expect(getGoingOptions(country, surface).map((option) => option.label)).toContain(label);
});

test.each([
    ['  copper   valley lad', 'CV'],
    ['Élan', 'É'],
    ['🐎 Star', '🐎S'],
])('the initials of %p are %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});

test('interpolated user text stays literal', () => {
    const label = '<b>{{label}} $t(actions.back)</b>';
    expect(i18n.t('forms.increase', { label })).toBe(`Increase ${label}`);
});
