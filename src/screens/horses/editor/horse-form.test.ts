import { createHorseSchema, getInitialValues } from './horse-form';

const schema = createHorseSchema([{ name: 'Harbour Light', archived: false }], 2027);
const parseValues = (values) =>
    schema.safeParse({ ...getInitialValues(null, { country: 'AU' }), name: 'Ironbark', ...values });

test('a name is trimmed and its spaces are collapsed', () => {
    expect(parseValues({ name: '  Tin   Roof ' }).data.name).toBe('Tin Roof');
});

test.each(['', '   ', 'x'.repeat(41), ' harbour  LIGHT'])('the name %p is refused', (name) => {
    expect(parseValues({ name }).error.issues[0].path).toEqual(['name']);
});

test.each([
    ['', null],
    [' 2023 ', 2023],
])('the foaling year %p is %p', (foalYear, expected) => {
    expect(parseValues({ foalYear }).data.foalYear).toBe(expected);
});

test.each(['23', '1969', '2028', '2e03'])('the foaling year %p is refused', (foalYear) => {
    expect(parseValues({ foalYear }).error.issues[0].path).toEqual(['foalYear']);
});

test.each([
    ['AU', 'southern'],
    ['UK', 'northern'],
])('a new horse in %s is foaled in the %s hemisphere', (country, expected) => {
    expect(getInitialValues(null, { country }).foalingHemisphere).toBe(expected);
});

test('a name that differs only in the form of its apostrophe is a duplicate', () => {
    const stableSchema = createHorseSchema([{ name: "King's Gift", archived: false }], 2027);
    const values = { ...getInitialValues(null, { country: 'AU' }), name: 'King\u2019s Gift' };

    expect(stableSchema.safeParse(values).error.issues[0].path).toEqual(['name']);
});
