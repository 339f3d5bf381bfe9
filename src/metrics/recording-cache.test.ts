import { createFixes, createRecording } from '@dev/testing/synthetic-recording';

import { analyzeRecording } from './analyze-recording';
import { createRecordingCache } from './recording-cache';

const OPTIONS = { finishLine: null, trim: null };

test('recordings that share their strides and dependencies share a result', () => {
    const getCached = createRecordingCache();
    const recording = createRecording({});
    getCached(recording, [{ endTimeMs: 1000 }], () => 'first');

    expect(getCached({ ...recording }, [{ endTimeMs: 1000 }], () => 'second')).toBe('first');
});

test('another session has its own result', () => {
    const getCached = createRecordingCache();
    getCached(createRecording({}), [], () => 'first');

    expect(getCached(createRecording({}), [], () => 'second')).toBe('second');
});

test('late fixes replace a cached analysis', () => {
    const recording = createRecording({ locations: createFixes([16, 70]) });
    analyzeRecording({ ...recording, locations: recording.locations.slice(0, 60) }, OPTIONS);

    expect(analyzeRecording(recording, OPTIONS).metrics.distanceM).toBeCloseTo(1120, 0);
});

test('a trim replaces a cached analysis', () => {
    const recording = createRecording({ locations: createFixes([16, 70]) });
    analyzeRecording(recording, OPTIONS);

    const trim = { startTimeMs: 10_000, endTimeMs: 60_000 };
    expect(analyzeRecording(recording, { ...OPTIONS, trim }).metrics.distanceM).toBeCloseTo(800, 0);
});
