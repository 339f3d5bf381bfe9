import attempt from 'lodash/attempt';

import { encodeStrideEvents } from '@/api/session-codec';
import { analyzeWork } from '@/metrics/analyze-recording';
import { getCountedRange, getRecordingTrace, getStrideRateLookup } from '@/metrics/samples';
import type { Recording } from '@/metrics/types';

import type { SessionSetup } from './types';

/** Fills a recording cache that the handover or the Summary reads. */
type Step = (recording: Recording, setup: SessionSetup) => unknown;

const STRIDE_STEPS: Step[] = [encodeStrideEvents, getStrideRateLookup];
const TRACE_STEPS: Step[] = [
    (recording) => getRecordingTrace(recording, getCountedRange(recording, null)),
    (recording, { finishLine }) => analyzeWork(recording, { finishLine, trim: null }),
];
const STEPS = [...STRIDE_STEPS, ...TRACE_STEPS];

interface SummaryPrecomputation {
    /** Does nothing once every step has run. */
    runNextStep(getRecording: () => Recording): void;
    /** Schedules the steps that depend on the trace again. */
    invalidateTrace(): void;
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
        invalidateTrace() {
            stepIndex = Math.min(stepIndex, STRIDE_STEPS.length);
        },
    };
}
