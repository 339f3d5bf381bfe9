import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sumBy from 'lodash/sumBy';
import Papa from 'papaparse';

import { assessSymmetry, getSymmetryFlag } from '@/metrics/strides';
import { classifyGait } from '@/metrics/strides/gait';
import { LIMBS, type StrideEvent, type SymmetryAssessment } from '@/metrics/types';

import type { Check } from './check';

const MIN_GAIT_AGREEMENT_PERCENT = 95;
const MAX_FLAGGED_SESSION_COUNT = 4;

/** One stride. `gait` is `walk`, `trot`, `canter-left` or `canter-right`. */
type StrideRow = Record<string, string>;

function readSessions(directory: string): StrideRow[][] {
    return readdirSync(directory)
        .filter((fileName) => fileName.endsWith('.csv'))
        .sort()
        .map((fileName) => readFileSync(join(directory, fileName), 'utf8'))
        .map((text) => Papa.parse<StrideRow>(text, { header: true, skipEmptyLines: true }).data);
}

function getHoofOnTimesMs(row: StrideRow): number[] {
    return LIMBS.map((limb) => Math.round(1000 * Number(row[`ts_hoof_on_${limb}`])));
}

/**
 * Classifies a row from hoof-on times alone. The tables omit strides between their segments, so
 * the period is the time to the nearer of the adjacent rows.
 */
function classifyRow(rows: StrideRow[], index: number): string | null {
    const footfalls = getHoofOnTimesMs(rows[index]);
    const periodMs = Math.min(
        ...[rows[index - 1], rows[index + 1]]
            .filter(Boolean)
            .map((row) => Math.abs(getHoofOnTimesMs(row)[0] - footfalls[0])),
    );
    const classification = classifyGait(periodMs, footfalls);
    if (classification === null) return null;
    const { gait, lead } = classification;
    return lead === null ? gait : `${gait}-${lead}`;
}

/** The tables have no load, so every stride is marked as saturated and only contact is compared. */
function assessRows(rows: StrideRow[]): SymmetryAssessment | null {
    const strides = rows.flatMap((row) =>
        getHoofOnTimesMs(row).map((timeMs, limbIndex): StrideEvent => ({
            timeMs,
            limb: LIMBS[limbIndex],
            contactMs: 1000 * Number(row[`stance_dur_${LIMBS[limbIndex]}`]),
            peakLoadG: 0,
            loadCurve: [],
            isSaturated: true,
        })),
    );
    return assessSymmetry({
        strides: strides.filter((stride) => stride.contactMs > 0),
        getSpeedMs: () => null,
        fastestEffort: null,
    });
}

/** Compares gait and symmetry with the stride tables of a real horse in `directory`. */
export function validateRealStrides(directory: string): Check[] {
    const sessions = readSessions(directory);
    const strideCount = sumBy(sessions, (rows) => rows.length);
    const agreedCount = sumBy(
        sessions,
        (rows) => rows.filter((row, index) => classifyRow(rows, index) === row.gait).length,
    );
    const agreementPercent = (100 * agreedCount) / strideCount;

    const indexes = sessions.map((rows) => assessRows(rows)?.indexPercent ?? null);
    const assessedCount = indexes.filter((indexPercent) => indexPercent !== null).length;
    const flaggedCount = indexes.filter(
        (indexPercent, index) =>
            indexPercent !== null && getSymmetryFlag(indexes.slice(0, index + 1)) !== null,
    ).length;

    const canters = sessions
        .map((rows) => rows.filter((row) => row.gait.startsWith('canter')))
        .filter((rows) => rows.length > 0);
    const assessedCanterCount = canters.filter((rows) => assessRows(rows) !== null).length;

    return [
        {
            name: 'Gait and lead that agree with the label',
            measured: `${agreementPercent.toFixed(1)}% of ${strideCount} strides`,
            target: `at least ${MIN_GAIT_AGREEMENT_PERCENT}%`,
            isPassed: agreementPercent >= MIN_GAIT_AGREEMENT_PERCENT,
        },
        {
            name: 'Real sessions with a symmetry flag',
            measured: `${flaggedCount} of ${assessedCount} assessed`,
            target: `at most ${MAX_FLAGGED_SESSION_COUNT} of ${sessions.length}`,
            isPassed:
                assessedCount === sessions.length && flaggedCount <= MAX_FLAGGED_SESSION_COUNT,
        },
        {
            name: 'Sessions assessed from their canter alone',
            measured: `${assessedCanterCount} of ${canters.length}`,
            target: 'none',
            isPassed: assessedCanterCount === 0,
        },
    ];
}
