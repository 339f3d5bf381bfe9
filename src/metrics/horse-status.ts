import findLast from 'lodash/findLast';

import { getReadiness, type Readiness, type ReadinessInput } from './readiness';

/** A lower readiness score needs the trainer's attention. */
export const LOW_READINESS_SCORE = 60;

export interface HorseStatus extends Readiness {
    lastWorkedDate: string | null;
    /** The score lacks one of its components. */
    isScoreEstimated: boolean;
    /** The horse is in work and its ACWR is above range. */
    isOverloaded: boolean;
    /** The horse has a symmetry flag, a load above range or a low readiness score. */
    needsAttention: boolean;
}

export function getHorseStatus(input: ReadinessInput, today: string): HorseStatus {
    const readiness = getReadiness(input, today);
    const { acwr, score, symmetryFlag } = readiness;
    const isOverloaded =
        !input.isResting &&
        acwr.state === 'ready' &&
        (acwr.band === 'high' || acwr.band === 'veryHigh');
    const isScoreLow = score !== null && score < LOW_READINESS_SCORE;
    return {
        ...readiness,
        lastWorkedDate:
            findLast(input.workload, (row) => row.localDate <= today)?.localDate ?? null,
        isScoreEstimated: score !== null && readiness.missingComponents.length > 0,
        isOverloaded,
        needsAttention: symmetryFlag !== null || isOverloaded || isScoreLow,
    };
}
