import attempt from 'lodash/attempt';

import { encodeStrideEvents } from '@/api/session-codec';
import { analyzeWork } from '@/metrics/analyze-recording';
import { getCountedRange, getRecordingTrace, getStrideRateLookup } from '@/metrics/samples';
import type { Recording } from '@/metrics/types';

import type { SessionSetup } from './types';

/** Each step fills a recording cache that the handover or the Summary reads. */
const STEPS: ((recording: Recording, setup: SessionSetup) => unknown)[] = [
    encodeStrideEvents,
    getStrideRateLookup,
    (recording) => getRecordingTrace(recording, getCountedRange(recording, null)),
    (recording, { finishLine }) => analyzeWork(recording, { finishLine, trim: null }),
];

interface SummaryPrecomputation {
    /** Does nothing once every step has run. */
    runNextStep(getRecording: () => Recording): void;
    restart(): void;
}

/** Spreads the work that is fixed at Stop over the first ticks of the recovery countdown. */
export function createSummaryPrecomputation(setup: SessionSetup): SummaryPrecomputation {
    let stepIndex = 0;

    return {
        runNextStep(getRecording) {
            if (stepIndex < STEPS.length) {
                // An error must not interrupt the recovery. The handover repeats the failed step.
                attempt(() => STEPS[stepIndex](getRecording(), setup));
                stepIndex += 1;
            }
        },
        restart() {
            stepIndex = 0;
        },
    };
}
