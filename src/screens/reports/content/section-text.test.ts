import { buildSnapshot } from '@/metrics/report/build-snapshot';
import { SECTION_KINDS } from '@/metrics/report/types';
import {
    createFinishBreakdown,
    createReportSession,
    createSnapshotInput,
    createTimedDistance,
} from '@dev/testing/report-history';

import { createReportWording } from './report-document';
import { describeSection } from './section-text';

/** Words the section that the real builder makes of one session a week. */
function describeWeeks(kind, weeks, fields = {}) {
    const sessions = weeks.map((week, index) => createReportSession(index * 7, week));
    const snapshot = buildSnapshot(createSnapshotInput({ sections: [kind], sessions, ...fields }));
    return describeSection(snapshot.contents[0], createReportWording(snapshot));
}

function describeSpeeds(speedsMs, fields = {}) {
    return describeWeeks(
        'speed',
        speedsMs.map((topSpeedMs) => ({ topSpeedMs })),
        fields,
    );
}

function describeRecoveries(peaksAndRates) {
    const weeks = peaksAndRates.map(([peakHr, s240]) => ({
        peakHr,
        recoveryHr: { s30: null, s60: null, s120: null, s240 },
        recoveryScore: Math.round((100 * (peakHr - s240)) / (peakHr - 40)),
    }));
    return describeWeeks('recovery', weeks);
}

function describeBests(earlierS, laterS) {
    const sessions = [
        earlierS && createReportSession(-5, { bests: [createTimedDistance(200, earlierS)] }),
        createReportSession(5, { bests: [createTimedDistance(200, laterS)] }),
    ].filter(Boolean);
    return describeWeeks('bests', [], { sessions });
}

test.each(SECTION_KINDS)('%s without data says so', (kind) => {
    expect(describeWeeks(kind, [])).toEqual({ sentence: expect.stringMatching(/^No | not /) });
});

describe('speed', () => {
    test('a rise is reported with its figures', () => {
        expect(describeSpeeds([16, 16.5, 17, 17.5])).toEqual({
            title: 'She is getting faster',
            sentence: 'Over 4 fast gallops on turf, typical top speed rose from 57.6 to 63.0 km/h.',
            badge: { label: '+5.4 km/h', tone: 'success' },
        });
    });

    test('a fall is reported as plainly', () => {
        expect(describeSpeeds([17.5, 17, 16.5, 16])).toEqual({
            title: 'She has been slower',
            sentence: 'Over 4 fast gallops on turf, typical top speed fell from 63.0 to 57.6 km/h.',
            badge: { label: '−5.4 km/h', tone: 'warning' },
        });
    });

    test('a change within the noise claims nothing', () => {
        expect(describeSpeeds([16.9, 17, 17, 17.1])).toEqual({
            title: 'No clear change in speed',
            sentence:
                'Over 4 fast gallops on turf, top speed averaged 61.2 km/h, with no clear rise or fall.',
        });
    });

    test('three gallops are too few for a trend', () => {
        expect(describeSpeeds([15, 16, 17]).sentence).toBe(
            'Top speed reached 61.2 km/h in 3 fast gallops on turf: too little to show a trend yet.',
        );
    });

    test('figures are in the units of the snapshot', () => {
        const { sentence } = describeSpeeds([16, 16.5, 17, 17.5], { units: 'imperial' });

        expect(sentence).toContain('from 35.8 to 39.1 mph');
    });

    test.each([
        ['gelding', 'He is getting faster'],
        [null, 'Harbour Light is getting faster'],
    ])('the subject follows the sex %s', (sex, expectedTitle) => {
        const horse = { ...createSnapshotInput({}).horse, sex };

        expect(describeSpeeds([16, 16.5, 17, 17.5], { horse }).title).toBe(expectedTitle);
    });
});

describe('recovery', () => {
    const describeRates = (rates) => describeRecoveries(rates.map((s240) => [210, s240]));

    test('a lower heart rate after the same work is an improvement', () => {
        expect(describeRates([104, 100, 92, 88])).toMatchObject({
            title: 'She recovers sooner',
            sentence: expect.stringContaining('90 bpm late in the period, down from 102'),
        });
    });

    test('a higher heart rate after the same work is a decline', () => {
        expect(describeRates([88, 92, 100, 104])).toMatchObject({
            title: 'She is slower to recover',
            sentence: expect.stringContaining('102 bpm late in the period, up from 90'),
        });
    });

    test('a lower heart rate after easier work is not an improvement', () => {
        const { title } = describeRecoveries([
            [220, 94],
            [210, 91],
            [190, 85],
            [180, 82],
        ]);

        expect(title).toBe('No clear change in recovery');
    });

    test('one recovery is too few for a trend', () => {
        expect(describeRates([91]).sentence).toContain('91 bpm: too little data');
    });
});

test.each([
    [11.9, 11.5, 'She set a new best over 200 m in this period.'],
    [11.5, 11.9, 'None of the earlier best times was beaten in this period.'],
    [null, 11.9, 'These times were all set in this period, and are the first marks to beat.'],
])('a best of %s followed by %s is worded truly', (earlierS, laterS, expectedSentence) => {
    expect(describeBests(earlierS, laterS).sentence).toBe(expectedSentence);
});

test.each([
    [[11.5, 23.5, 36], 'quickened'],
    [[12, 24.1, 36], 'held'],
    [[12.6, 24.4, 36], 'slowed'],
])('closing times %j say that the pace %s', (closingTimesS, expectedVerb) => {
    const weeks = [{ closingTimes: [createTimedDistance(600, 36)] }];
    const finishBreakdown = createFinishBreakdown(closingTimesS);

    expect(describeWeeks('sectionals', weeks, { finishBreakdown }).sentence).toContain(
        expectedVerb,
    );
});

test('the load sentence counts sessions and days', () => {
    expect(describeWeeks('load', [{}, {}]).sentence).toBe(
        'She did 2 sessions in the 60 days of this report.',
    );
});

test.each([
    [[3, 20], 'Left and right differed by 20.0% at the latest check, on 8 Nov: consult your vet.'],
    [[20, 3], '1 of 2 checks raised a flag, though not the latest, on 8 Nov: consult your vet.'],
    [[3, 4], 'Left and right differed by 4.0% at the latest check, on 8 Nov.'],
])('symmetry indexes %j give a measurement and no diagnosis', (indexes, expectedSentence) => {
    const weeks = indexes.map((symmetryIndex) => ({ symmetryIndex }));

    expect(describeWeeks('symmetry', weeks).sentence).toBe(expectedSentence);
});

test('notes beyond the limit are counted', () => {
    const sessions = Array.from({ length: 12 }, (_, day) =>
        createReportSession(day, { notes: 'Keen' }),
    );

    expect(describeWeeks('notes', [], { sessions }).sentence).toContain('latest 10 of 12');
});
