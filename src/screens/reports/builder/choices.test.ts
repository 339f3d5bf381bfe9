import {
    DEFAULT_CHOICES,
    getInitialChoices,
    getInitialOwnerIds,
    addReportChoices,
} from './report-choices';
import { getPresetRange, reportFormSchema } from './report-form';

const storedChoices = [
    { horseId: 'horse', ownerIds: ['a'], preset: 'days90', sections: ['bests', 'notes'] },
    { horseId: 'horse', ownerIds: ['b'], preset: 'custom', sections: ['bests', 'speed'] },
].reduce(addReportChoices, {});

test('each owner of a horse keeps their own choices', () => {
    expect(getInitialChoices(storedChoices, 'horse', ['a'])).toEqual({
        preset: 'days90',
        sections: ['bests', 'notes'],
    });
});

test('several owners start with the sections that all of them had', () => {
    expect(getInitialChoices(storedChoices, 'horse', ['a', 'b']).sections).toEqual(['bests']);
});

test('a new owner does not inherit a section that is off by default', () => {
    expect(getInitialChoices(storedChoices, 'horse', ['a', 'new']).sections).toEqual(['bests']);
});

test('another horse starts from the defaults', () => {
    expect(getInitialChoices(storedChoices, 'other', ['a'])).toEqual(DEFAULT_CHOICES);
});

test('a custom range is not stored', () => {
    expect(getInitialChoices(storedChoices, 'horse', ['b']).preset).toBe(DEFAULT_CHOICES.preset);
});

test('an owner who left the horse is not selected', () => {
    expect(getInitialOwnerIds(storedChoices, { id: 'horse', ownerIds: ['a'] })).toEqual(['a']);
});

test.each([
    ['days30', '2027-01-10', { from: '2026-12-12', to: '2027-01-10' }],
    ['lastMonth', '2027-01-10', { from: '2026-12-01', to: '2026-12-31' }],
    ['lastMonth', '2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
])('the preset %s on %s gives its range', (preset, today, expectedRange) => {
    expect(getPresetRange(preset, today)).toEqual(expectedRange);
});

test.each([
    ['sections', []],
    ['comment', 'x'.repeat(1001)],
    ['customRange', { from: '2025-01-01', to: '2027-01-10' }],
])('an invalid %s is refused beside its field', (name, value) => {
    const { error } = reportFormSchema.safeParse({
        horseId: 'horse',
        ownerIds: [],
        preset: 'custom',
        customRange: { from: '2027-01-01', to: '2027-01-10' },
        sections: ['bests'],
        comment: '',
        [name]: value,
    });

    expect(error?.issues.map(({ path }) => path)).toEqual([[name]]);
});
