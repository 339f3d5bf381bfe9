import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { LocationSample } from '@/metrics/types';
import type { LocationFix } from '@/services/location/types';

/** A fix cannot be received before it is taken; this allows for clock error. */
const MAX_FUTURE_MS = 500;
/** A new offset needs this many successive batches that agree on it within the tolerance. */
const REANCHOR_BATCH_COUNT = 3;
const REANCHOR_TOLERANCE_MS = 1200;
/** They must also span half the change, up to this long, so that a few cached fixes do not count. */
const MAX_REANCHOR_SPAN_MS = 10_000;

export interface FixTimeline {
    /** A fix's timestamp minus its time from Start. */
    getOffsetMs(): number;
    /**
     * Returns the samples that are ready, in time order. `timeMs` and `wallTimeMs` are the time from
     * Start and the wall clock at receipt.
     */
    addBatch(fixes: LocationFix[], timeMs: number, wallTimeMs: number): LocationSample[];
}

interface Batch {
    fixes: ValidFix[];
    newestTimestampMs: number;
    /** The offset at which the newest fix would have been received without delay. */
    impliedOffsetMs: number;
}

type ValidFix = LocationFix & { accuracyM: number };

function isValidFix(fix: LocationFix): fix is ValidFix {
    return (
        Number.isFinite(fix.timestampMs) &&
        Math.abs(fix.lat) <= 90 &&
        Math.abs(fix.lon) <= 180 &&
        fix.accuracyM !== null &&
        fix.accuracyM >= 0
    );
}

function continuesBatches(batch: Batch, batches: Batch[]): boolean {
    return (
        batch.newestTimestampMs > batches[batches.length - 1].newestTimestampMs &&
        Math.abs(batch.impliedOffsetMs - batches[0].impliedOffsetMs) <= REANCHOR_TOLERANCE_MS
    );
}

/**
 * Converts receiver timestamps to time from Start.
 *
 * Fixes can be late or batched, so their own timestamps set their times. Those are on the wall
 * clock on some phones and on satellite time on others, and the two can disagree or step. A batch
 * that is in the future, or not newer than the last sample, is held: either the following batches
 * confirm a new offset, or it was cached, repeated or out of order.
 */
export function createFixTimeline(initialOffsetMs: number): FixTimeline {
    let offsetMs = initialOffsetMs;
    let newestTimeMs = -1;
    const heldBatches: Batch[] = [];

    function convertBatches(batches: Batch[], timeMs: number): LocationSample[] {
        const samples = batches
            .flatMap((batch) => batch.fixes)
            .map(({ timestampMs, lat, lon, speedMs, accuracyM }) => ({
                timeMs: Math.round(timestampMs - offsetMs),
                lat,
                lon,
                speedMs: speedMs !== null && speedMs >= 0 ? speedMs : null,
                accuracyM,
            }))
            .filter((sample) => sample.timeMs >= 0 && sample.timeMs <= timeMs + MAX_FUTURE_MS);
        const sortedSamples = sortBy(samples, 'timeMs');
        newestTimeMs = Math.max(newestTimeMs, sortedSamples.at(-1)?.timeMs ?? -1);
        return sortedSamples;
    }

    /** Returns the current or the wall clock's offset, whichever dates `batch` nearest to now. */
    function findOffsetMs(batch: Batch, timeMs: number, wallTimeMs: number): number | undefined {
        const wallOffsetMs = wallTimeMs - timeMs;
        const hasWallClockStepped = Math.abs(wallOffsetMs - offsetMs) > MAX_FUTURE_MS;
        const candidates = (hasWallClockStepped ? [offsetMs, wallOffsetMs] : [offsetMs]).filter(
            (candidateMs) => {
                const fixTimeMs = batch.newestTimestampMs - candidateMs;
                return fixTimeMs > newestTimeMs && fixTimeMs <= timeMs + MAX_FUTURE_MS;
            },
        );
        return minBy(candidates, (candidateMs) => Math.abs(batch.impliedOffsetMs - candidateMs));
    }

    function holdBatch(batch: Batch, timeMs: number): LocationSample[] {
        if (heldBatches.length > 0 && !continuesBatches(batch, heldBatches)) {
            return convertBatches(heldBatches.splice(0, heldBatches.length, batch), timeMs);
        }
        heldBatches.push(batch);
        const spanMs = batch.newestTimestampMs - heldBatches[0].newestTimestampMs;
        const changeMs = Math.abs(batch.impliedOffsetMs - offsetMs);
        if (
            heldBatches.length < REANCHOR_BATCH_COUNT ||
            spanMs < Math.min(changeMs / 2, MAX_REANCHOR_SPAN_MS)
        ) {
            return [];
        }
        offsetMs = Math.max(...heldBatches.map((heldBatch) => heldBatch.impliedOffsetMs));
        return convertBatches(heldBatches.splice(0), timeMs);
    }

    return {
        getOffsetMs: () => offsetMs,
        addBatch(receivedFixes, timeMs, wallTimeMs) {
            const fixes = receivedFixes.filter(isValidFix);
            if (fixes.length === 0) {
                return [];
            }
            const newestTimestampMs = Math.max(...fixes.map((fix) => fix.timestampMs));
            const batch = { fixes, newestTimestampMs, impliedOffsetMs: newestTimestampMs - timeMs };

            const batchOffsetMs = findOffsetMs(batch, timeMs, wallTimeMs);
            // A receiver clock that is a few seconds behind dates only its first fixes before Start.
            const isBehindSinceStart =
                newestTimeMs < 0 && heldBatches.length > 0 && continuesBatches(batch, heldBatches);
            if (batchOffsetMs === undefined || isBehindSinceStart) {
                return holdBatch(batch, timeMs);
            }
            offsetMs = batchOffsetMs;
            return convertBatches([...heldBatches.splice(0), batch], timeMs);
        },
    };
}
