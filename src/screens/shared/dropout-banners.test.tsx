import { describeDropouts } from './dropout-banners';

function createLosses(...limbs) {
    return limbs.map((limb) => ({ limb, sinceTimeMs: 20_000 }));
}

test('names the girth before a fetlock', () => {
    expect(describeDropouts(createLosses('LF', null), 32)).toEqual([
        'Girth lost 00:12 ago',
        'Fetlock LF lost 00:12 ago',
    ]);
});

test('joins three or more fetlocks into one line', () => {
    expect(describeDropouts(createLosses('LF', 'RF', 'LH'), 32)).toEqual([
        'Fetlocks LF, RF, LH lost 00:12 ago',
    ]);
});
