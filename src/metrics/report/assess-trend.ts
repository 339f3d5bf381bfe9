import sumBy from 'lodash/sumBy';
import { sumNthPowerDeviations } from 'simple-statistics';

import { getDayNumber } from '../dates';
import { fitTrendLine, type TrendLine, type TrendPoint } from '../trends';
import type { TrendVerdict } from './types';

const MIN_POINT_COUNT = 4;
const MIN_SPAN_DAYS = 7;
const MIN_STANDARD_ERROR_COUNT = 2;

export interface TrendAssessment {
    verdict: TrendVerdict;
    line: TrendLine | null;
}

function getSpanDays({ from, to }: TrendLine): number {
    return getDayNumber(to.date) - getDayNumber(from.date);
}

/** The standard error of `line.change`, from the scatter of `points` around `line`. */
function getStandardError(points: readonly TrendPoint[], line: TrendLine): number {
    const spanDays = getSpanDays(line);
    const getProgress = ({ date }: TrendPoint): number =>
        (getDayNumber(date) - getDayNumber(line.from.date)) / spanDays;
    const squaredResidualSum = sumBy(
        points,
        (point) => (point.value - line.from.value - line.change * getProgress(point)) ** 2,
    );
    const residualVariance = squaredResidualSum / (points.length - 2);
    return Math.sqrt(residualVariance / sumNthPowerDeviations(points.map(getProgress), 2));
}

/** A higher value is better. A change counts from `minChange`, and only if it exceeds the noise. */
export function assessTrend(points: readonly TrendPoint[], minChange: number): TrendAssessment {
    const line = points.length >= MIN_POINT_COUNT ? fitTrendLine(points) : null;
    if (line === null || getSpanDays(line) < MIN_SPAN_DAYS) {
        return { verdict: 'insufficient', line: null };
    }
    const noise = MIN_STANDARD_ERROR_COUNT * getStandardError(points, line);
    return { verdict: classifyGain(line.change, Math.max(minChange, noise)), line };
}

export function classifyGain(gain: number, threshold: number): TrendVerdict {
    if (Math.abs(gain) < threshold) {
        return 'level';
    }
    return gain > 0 ? 'improved' : 'declined';
}
