import { groupSectionals } from './sectional-groups';

function describeGroups(timesS, effort) {
    let endTimeMs = 0;
    const sectionals = timesS.map((rawS, index) => ({
        index,
        rawS,
        endTimeMs: (endTimeMs += rawS * 1000),
    }));
    return groupSectionals(sectionals, effort).map((group) => [
        group.sectionals.length,
        group.isCollapsible,
    ]);
}

test('slow sectionals collapse on both sides of the effort', () => {
    expect(
        describeGroups([60, 55, 13, 12, 40, 60], { startTimeMs: 115_000, finishTimeMs: 140_000 }),
    ).toEqual([
        [2, true],
        [2, false],
        [2, true],
    ]);
});

test('a slow sectional in which the effort starts stays listed', () => {
    expect(
        describeGroups([60, 55, 30, 12], { startTimeMs: 135_000, finishTimeMs: 157_000 }),
    ).toEqual([
        [2, true],
        [2, false],
    ]);
});

test('a single slow sectional is not collapsed', () => {
    expect(describeGroups([60], null)).toEqual([[1, false]]);
});
