import { STANDING_START_GALLOP } from '@dev/simulator';
import { createRecorderFixture } from '@dev/testing/recorder-fixture';

import { STATIONARY_PROMPT_MS } from './constants';
import { startCues } from './cues';

async function startWithCues(cueSettings = {}, settings = {}) {
    const fixture = createRecorderFixture({ settings });
    startCues(fixture, fixture.recorder, () => ({
        areCalloutsEnabled: true,
        calloutMinSpeedMs: 8,
        units: 'metric',
        ...cueSettings,
    }));
    await fixture.startSession();
    return fixture;
}

async function runGallop(cueSettings) {
    const { horses, clock, outputLog, recorder } = await startWithCues(cueSettings);
    horses[0].startScenario({ workout: STANDING_START_GALLOP });
    await clock.advanceAsync(85_000);
    return { ...outputLog.getState(), ...recorder.liveStore.getState().metrics };
}

describe('call-outs', () => {
    test.each([
        ['metric', 'sectionals'],
        ['imperial', 'furlongSectionals'],
    ])('in %s units speak each of the %s in tenths', async (units, key) => {
        const result = await runGallop({ units });

        expect(result.spokenTexts).toHaveLength(5);
        expect(result.spokenTexts.map(Number)).toEqual(
            result[key].map(({ rawS }) => Math.round(rawS * 10) / 10),
        );
    });

    test('skip a sectional below the threshold', async () => {
        const { spokenTexts } = await runGallop({ calloutMinSpeedMs: 14 });

        expect(spokenTexts).toHaveLength(4);
    });

    test('are silent when switched off', async () => {
        const { spokenTexts } = await runGallop({ areCalloutsEnabled: false });

        expect(spokenTexts).toEqual([]);
    });
});

test('a dropout vibrates once', async () => {
    const { settings, clock, outputLog } = await startWithCues();

    settings.setState({ offSensors: ['girth'] });
    await clock.advanceAsync(30_000);

    expect(outputLog.getState().vibrations).toEqual([2]);
});

test('the end of recovery vibrates', async () => {
    const { recorder, clock, outputLog } = await startWithCues();
    clock.advance(60_000);

    recorder.stop();
    clock.advance(242_000);

    expect(outputLog.getState().vibrations).toEqual([3]);
});

test('the stationary prompt is also a notification', async () => {
    const { clock, outputLog } = await startWithCues({}, { notificationPermission: 'granted' });

    await clock.advanceAsync(STATIONARY_PROMPT_MS + 5000);

    expect(outputLog.getState().notifications).toMatchObject([{ route: '/record/live' }]);
});
