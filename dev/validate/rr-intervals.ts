import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { rootMeanSquare } from 'simple-statistics';

import { analyzeHrv, classifyBeats, HRV_DURATION_MS, type HrvResult } from '@/metrics/hrv';

import { type Check, createObservation } from './check';

const MAX_CLEAN_ERROR_MS = 2;

interface Criterion {
    target: string;
    isMet(result: HrvResult): boolean;
}

/** Criteria of the files whose faults are known. */
const FILE_CRITERIA: Partial<Record<string, Criterion>> = {
    'HR_2.27.26_11.41.15_AM.txt': {
        target: '50 to 62 ms',
        isMet: (result) => result.isAccepted && result.rmssdMs >= 50 && result.rmssdMs <= 62,
    },
    'HR_2.27.26_2.53.19_PM.txt': { target: 'rejected', isMet: (result) => !result.isAccepted },
};

interface PolarRow {
    RR: number;
    /** Cumulative sum of `RR`. */
    MS: number;
    /** Skin contact: 0 or 1. */
    SC: number;
}

/** The R-R intervals with skin contact in the last 3 minutes of a Polar Equine export. */
function parseLastReading(text: string): number[] {
    const rows = Papa.parse<PolarRow>(text, {
        header: true,
        delimiter: ', ',
        comments: '#',
        dynamicTyping: true,
        skipEmptyLines: 'greedy',
    }).data;
    const startTimeMs = (rows.at(-1)?.MS ?? 0) - HRV_DURATION_MS;
    return rows.filter((row) => row.MS > startTimeMs && row.SC === 1).map((row) => row.RR);
}

/** A reading without an artefact or a dropped beat must equal its unfiltered RMSSD. */
function getCleanCriterion(intervalsMs: number[]): Criterion | null {
    if (intervalsMs.length < 2 || classifyBeats(intervalsMs).some((kind) => kind !== 'normal')) {
        return null;
    }
    const unfilteredMs = rootMeanSquare(
        intervalsMs.slice(1).map((intervalMs, index) => intervalMs - intervalsMs[index]),
    );
    return {
        target: `unfiltered ${unfilteredMs.toFixed(1)} +- ${MAX_CLEAN_ERROR_MS} ms`,
        isMet: (result) =>
            result.isAccepted
                ? Math.abs(result.rmssdMs - unfilteredMs) <= MAX_CLEAN_ERROR_MS
                : result.rejectionReason === 'coverage',
    };
}

/** Analyses the last 3 minutes of each `HR_*` file in `directory`. */
export function validateRrIntervals(directory: string): Check[] {
    const fileNames = readdirSync(directory).filter((name) => name.startsWith('HR_'));
    if (fileNames.length === 0) {
        throw new Error(`No HR_* file in ${directory}`);
    }
    return fileNames.sort().map((name) => {
        const intervalsMs = parseLastReading(readFileSync(path.join(directory, name), 'utf8'));
        const result = analyzeHrv(intervalsMs);
        const measured = result.isAccepted
            ? `${result.rmssdMs.toFixed(1)} ms`
            : `rejected (${result.rejectionReason})`;
        const criterion = FILE_CRITERIA[name] ?? getCleanCriterion(intervalsMs);
        return criterion
            ? { name, measured, target: criterion.target, isPassed: criterion.isMet(result) }
            : createObservation(name, measured);
    });
}
