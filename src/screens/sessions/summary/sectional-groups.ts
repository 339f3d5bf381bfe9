import type { Effort, Sectional } from '@/metrics/types';

/** A sectional this fast is listed even outside the fastest effort. */
const MAX_LISTED_TIME_S = 18;

export interface SectionalGroup {
    sectionals: Sectional[];
    isCollapsible: boolean;
}

/** The sectionals that overlap `effort`, from its start to its finish. */
export function filterEffortSectionals(
    sectionals: Sectional[],
    effort: Effort | null,
): Sectional[] {
    if (effort === null) return [];
    return sectionals.filter(
        ({ endTimeMs }, index) =>
            endTimeMs > effort.startTimeMs &&
            (sectionals[index - 1]?.endTimeMs ?? 0) < effort.finishTimeMs,
    );
}

/** Splits `sectionals` into runs of fast work and collapsible runs of two or more slower ones. */
export function groupSectionals(
    sectionals: Sectional[],
    fastestEffort: Effort | null,
): SectionalGroup[] {
    const effortSectionals = new Set(filterEffortSectionals(sectionals, fastestEffort));
    const runs: { sectionals: Sectional[]; isSlow: boolean }[] = [];
    for (const sectional of sectionals) {
        const isSlow = !effortSectionals.has(sectional) && sectional.rawS > MAX_LISTED_TIME_S;
        const lastRun = runs.at(-1);
        if (lastRun?.isSlow === isSlow) {
            lastRun.sectionals.push(sectional);
        } else {
            runs.push({ sectionals: [sectional], isSlow });
        }
    }
    return runs.map((run) => ({
        sectionals: run.sectionals,
        isCollapsible: run.isSlow && run.sectionals.length > 1,
    }));
}
