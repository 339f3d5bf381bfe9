import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import type { Coordinate } from '@/metrics/types';

/** One row of a Total Performance Data points feed. */
const rowSchema = z.object({
    T: z.string(),
    I: z.string(),
    X: z.number(),
    Y: z.number(),
    V: z.number(),
    P: z.number(),
    SF: z.number().nullish(),
});

export interface RacePoint extends Coordinate {
    /** From the runner's first row. */
    timeMs: number;
    speedMs: number;
    /** Nominal course distance to the winning post; 0 from the post onward. */
    remainingM: number;
    strideRateHz: number | null;
}

export interface Runner {
    id: string;
    startEpochMs: number;
    points: RacePoint[];
}

/** Parses a points feed, whose rows interleave the runners. Throws when a row is malformed. */
export function parseRaceFile(text: string): Runner[] {
    const rows = z.array(rowSchema).parse(JSON.parse(text));
    return Object.entries(groupBy(rows, 'I')).map(([id, runnerRows]) => {
        const sortedRows = sortBy(runnerRows, (row) => Date.parse(row.T));
        const startEpochMs = Date.parse(sortedRows[0].T);
        const points = sortedRows.map((row) => ({
            timeMs: Date.parse(row.T) - startEpochMs,
            lat: row.Y,
            lon: row.X,
            speedMs: row.V,
            remainingM: row.P,
            strideRateHz: row.SF ?? null,
        }));
        return { id, startEpochMs, points };
    });
}
