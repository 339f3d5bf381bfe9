import { createRecorderFixture } from '@dev/testing/recorder-fixture';

import { analyzeRecording } from '@/metrics/analyze-recording';
import * as strides from '@/metrics/strides/symmetry';

async function startRecovery() {
    const fixture = createRecorderFixture();
    await fixture.startSession(['girth', 'LF', 'RF']);
    await fixture.clock.advanceAsync(70_300);
    fixture.recorder.stop();
    await fixture.clock.advanceAsync(5000);
    return fixture;
}

afterEach(() => jest.restoreAllMocks());

test('symmetry is assessed during the countdown, not when recovery ends', async () => {
    const { recorder, getSessions } = await startRecovery();
    const assessSymmetry = jest.spyOn(strides, 'assessSymmetry');

    recorder.finishRecovery();

    expect(getSessions()).toHaveLength(1);
    expect(assessSymmetry).not.toHaveBeenCalled();
});

test('the precomputed analysis equals an analysis of the stored recording', async () => {
    const { recorder, getSessions } = await startRecovery();

    recorder.finishRecovery();

    const [{ analysis, recording, setup }] = getSessions();
    expect(analysis).toEqual(
        analyzeRecording(recording, { finishLine: setup.finishLine, trim: null }),
    );
});

test('an error in a step does not interrupt the recovery', async () => {
    jest.spyOn(strides, 'assessSymmetry').mockImplementation(() => {
        throw new Error('assessSymmetry failed');
    });

    const { recorder } = await startRecovery();

    expect(recorder.store.getState().phase).toBe('recovering');
});
