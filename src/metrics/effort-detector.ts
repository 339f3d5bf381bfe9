import { getSustainedSpeedMs } from './speed';
import { DISTANCE_EPSILON_M, isGapStep, type Trace } from './trace/trace';

const EFFORT_SPEED_MS = 8;
export const MIN_EFFORT_DISTANCE_M = 200;
/** A dip below the effort speed ends the effort once it has lasted this long. */
const MAX_DIP_MS = 5000;

/** An effort as indexes into the trace. */
export interface EffortRange {
    startIndex: number;
    endIndex: number;
    /** The highest 3 s mean; 0 when gaps leave none. */
    topSpeedMs: number;
}

export interface EffortDetector {
    /** Consumes the points that were appended to the trace since the last call. */
    update(): void;
    isInEffort(): boolean;
    /** The completed efforts, and the one in progress. */
    getRanges(): EffortRange[];
    /** The object changes whenever the effort grows. */
    getLatestRange(): EffortRange | null;
}

export function createEffortDetector(trace: Trace): EffortDetector {
    const completed: EffortRange[] = [];
    let current: EffortRange | null = null;
    let dipMs = 0;
    let nextIndex = 1;

    function isLongEnough({ startIndex, endIndex }: EffortRange): boolean {
        const distanceM = trace[endIndex].distanceM - trace[startIndex].distanceM;
        return distanceM + DISTANCE_EPSILON_M >= MIN_EFFORT_DISTANCE_M;
    }

    function addStep(index: number): void {
        if (trace[index].speedMs >= EFFORT_SPEED_MS) {
            current = {
                startIndex: current?.startIndex ?? index - 1,
                endIndex: index,
                topSpeedMs: Math.max(
                    current?.topSpeedMs ?? 0,
                    getSustainedSpeedMs(trace, index) ?? 0,
                ),
            };
            dipMs = 0;
        } else if (current && !isGapStep(trace, index)) {
            dipMs += trace[index].timeMs - trace[index - 1].timeMs;
            if (dipMs >= MAX_DIP_MS) {
                if (isLongEnough(current)) {
                    completed.push(current);
                }
                current = null;
            }
        }
    }

    return {
        update() {
            for (; nextIndex < trace.length; nextIndex += 1) {
                addStep(nextIndex);
            }
        },
        isInEffort: () => current !== null && isLongEnough(current),
        getRanges: () => (current && isLongEnough(current) ? [...completed, current] : completed),
        getLatestRange: () =>
            current && isLongEnough(current) ? current : (completed.at(-1) ?? null),
    };
}

export function detectEffortRanges(trace: Trace): EffortRange[] {
    const detector = createEffortDetector(trace);
    detector.update();
    return detector.getRanges();
}
