import { getSymmetryFlag } from './symmetry-flag';

test.each([
    [[], null],
    [[null], null],
    [[15], null],
    [[15.1], 'single'],
    [[11, 12], null],
    [[11, 12, 10.1], 'consecutive'],
    [[11, 10, 12], null],
    [[11, null, 12, null, 13], 'consecutive'],
    [[20, null], 'single'],
    [[20, 4], null],
])('the history %j has the flag %s', (indexHistory, expected) => {
    expect(getSymmetryFlag(indexHistory)).toBe(expected);
});
