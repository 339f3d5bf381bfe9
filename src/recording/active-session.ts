import { createLiveAnalyzer, type LiveMetrics } from '@/metrics/live-analyzer';
import { createStrideDetector, type MotionBlock } from '@/metrics/strides';
import { sortByTime } from '@/metrics/time-series';
import type {
    HeartRateSample,
    Limb,
    LocationSample,
    Recording,
    StrideEvent,
} from '@/metrics/types';
import { createDropoutTracker, type LostSensor } from '@/sensors/dropout-tracker';
import type { PairedSensor } from '@/sensors/types';
import type { Clock } from '@/services/clock/types';
import type { LocationFix } from '@/services/location/types';

import { buildRecording } from './build-recording';
import { createFixTimeline } from './fix-timeline';
import {
    appendEvents,
    createSessionEvents,
    type Checkpoint,
    type SessionEvents,
} from './journal/format';
import type { JournalContents, JournalStore } from './journal/journal-store';
import { createSummaryPrecomputation } from './summary-precomputation';
import type { SessionHeader } from './types';

/** A larger change of the wall clock against the monotonic clock is a step. */
const WALL_CLOCK_TOLERANCE_MS = 1000;

/** The data of one started session, in memory and in its journal. */
export interface ActiveSession {
    readonly header: SessionHeader;
    /** Milliseconds from Start. */
    getTimeMs(): number;
    getStopTimeMs(): number | null;
    getLastSampleTimeMs(): number;
    getHeartRates(): readonly HeartRateSample[];
    getMetrics(): LiveMetrics;
    getLostSensors(): LostSensor[];
    /** `bpm` is `null` for a packet without a heart rate. */
    addHeartRate(sensor: PairedSensor, bpm: number | null): void;
    addMotion(sensor: PairedSensor, block: MotionBlock): void;
    addFixes(fixes: LocationFix[]): void;
    stop(stopTimeMs: number): void;
    /** Journals what is new. Returns false while storage refuses writes. */
    writeJournal(): boolean;
    /** Call it after `stop`. */
    getRecording(stopTimeMs: number): Recording;
    /** After Stop, runs one step of the work that the Summary needs. */
    precomputeSummary(): void;
}

function createInitialCheckpoint({ startedAtMs }: SessionHeader): Checkpoint {
    return {
        timeMs: 0,
        wallTimeMs: startedAtMs,
        lastSampleTimeMs: 0,
        stopTimeMs: null,
        receiverOffsetMs: startedAtMs,
        packetTimesMs: {},
    };
}

/** Begins a session, or continues it from the `contents` of its journal. */
export function createActiveSession(
    clock: Clock,
    journals: JournalStore,
    header: SessionHeader,
    contents: JournalContents | null,
): ActiveSession {
    const checkpoint = contents?.chunks.at(-1)?.checkpoint ?? createInitialCheckpoint(header);
    // The monotonic clock restarts with the process, so only the wall clock spans a relaunch.
    const downtimeMs = contents ? Math.max(0, clock.getWallTimeMs() - checkpoint.wallTimeMs) : 0;
    const monotonicStartMs = clock.getMonotonicTimeMs() - checkpoint.timeMs - downtimeMs;

    const writer = journals.openWriter(header, contents?.chunkCount ?? 0);
    const analyzer = createLiveAnalyzer();
    const dropoutTracker = createDropoutTracker(checkpoint.packetTimesMs);
    const fixTimeline = createFixTimeline(checkpoint.receiverOffsetMs);
    const detectors: Partial<Record<Limb, ReturnType<typeof createStrideDetector>>> = {};
    const girthSensors = header.setup.sensors.filter((sensor) => sensor.type === 'hr');
    const precomputation = createSummaryPrecomputation(header.setup);
    const allEvents = createSessionEvents();
    let unwrittenEvents = createSessionEvents();
    let finalStrides: StrideEvent[] | null = null;
    let hasUnwrittenChange = false;
    let writtenWallOffsetMs = checkpoint.wallTimeMs - checkpoint.timeMs;
    let { lastSampleTimeMs, stopTimeMs } = checkpoint;

    function getTimeMs(): number {
        return Math.round(clock.getMonotonicTimeMs() - monotonicStartMs);
    }

    function applyEvents(events: Partial<SessionEvents>): void {
        appendEvents(allEvents, events);
        events.locations?.forEach((sample) => analyzer.addLocation(sample));
        events.heartRates?.forEach((sample) => analyzer.addHeartRate(sample));
        events.strides?.forEach((stride) => analyzer.addStride(stride));
    }

    function recordEvents(events: Partial<SessionEvents>): void {
        applyEvents(events);
        appendEvents(unwrittenEvents, events);
        hasUnwrittenChange = true;
    }

    function recordPacket(sensor: PairedSensor): number {
        lastSampleTimeMs = getTimeMs();
        hasUnwrittenChange = true;
        const dropout = dropoutTracker.addPacket(sensor, lastSampleTimeMs);
        if (dropout) {
            recordEvents({ dropouts: [dropout] });
        }
        return lastSampleTimeMs;
    }

    function recordStride(stride: StrideEvent): void {
        const timeMs = Math.round(stride.timeMs - monotonicStartMs);
        if (timeMs >= 0) {
            recordEvents({ strides: [{ ...stride, timeMs }] });
        }
    }

    /** The trace depends on the fixes up to Stop, and on the first one after it. */
    function canChangeTrace(locations: LocationSample[]): boolean {
        const previousTimeMs = allEvents.locations.at(-1)?.timeMs ?? 0;
        const timesMs = [previousTimeMs, ...locations.map(({ timeMs }) => timeMs)];
        return timesMs.some((timeMs) => timeMs <= (stopTimeMs ?? Infinity));
    }

    function getRecording(endTimeMs: number): Recording {
        // No stride is added after Stop. The recording caches use this array as their key.
        finalStrides ??= sortByTime(allEvents.strides).filter(({ timeMs }) => timeMs <= endTimeMs);
        return buildRecording(
            { ...allEvents, strides: finalStrides },
            endTimeMs,
            dropoutTracker.getLostSensors(header.setup.sensors, endTimeMs),
        );
    }

    function writeJournal(): boolean {
        const timeMs = getTimeMs();
        const wallTimeMs = clock.getWallTimeMs();
        const wallStepMs = Math.abs(wallTimeMs - timeMs - writtenWallOffsetMs);
        if (hasUnwrittenChange || wallStepMs > WALL_CLOCK_TOLERANCE_MS) {
            writer.append({
                checkpoint: {
                    timeMs,
                    wallTimeMs,
                    lastSampleTimeMs,
                    stopTimeMs,
                    receiverOffsetMs: fixTimeline.getOffsetMs(),
                    packetTimesMs: dropoutTracker.packetTimesMs,
                },
                events: unwrittenEvents,
            });
            unwrittenEvents = createSessionEvents();
            hasUnwrittenChange = false;
            writtenWallOffsetMs = wallTimeMs - timeMs;
        }
        return writer.flush();
    }

    contents?.chunks.forEach((chunk) => applyEvents(chunk.events));

    return {
        header,
        getTimeMs,
        getStopTimeMs: () => stopTimeMs,
        getLastSampleTimeMs: () => lastSampleTimeMs,
        getHeartRates: () => allEvents.heartRates,
        getMetrics: () => analyzer.getMetrics(getTimeMs()),
        getLostSensors: () =>
            dropoutTracker.getLostSensors(
                stopTimeMs === null ? header.setup.sensors : girthSensors,
                getTimeMs(),
            ),
        addHeartRate(sensor, bpm) {
            const timeMs = recordPacket(sensor);
            if (bpm !== null) {
                recordEvents({ heartRates: [{ timeMs, bpm }] });
            }
        },
        addMotion(sensor, block) {
            if (sensor.limb && stopTimeMs === null) {
                recordPacket(sensor);
                const detector =
                    detectors[sensor.limb] ?? createStrideDetector(sensor.limb, recordStride);
                detectors[sensor.limb] = detector;
                detector.addBlock(block);
            }
        },
        addFixes(fixes) {
            // Fixes after Stop add no distance, but show an effort that interrupts the recovery.
            const locations = fixTimeline.addBatch(fixes, getTimeMs(), clock.getWallTimeMs());
            if (locations.length > 0) {
                lastSampleTimeMs = getTimeMs();
                if (canChangeTrace(locations)) {
                    precomputation.invalidateTrace();
                }
                recordEvents({ locations });
            }
        },
        stop(timeMs) {
            stopTimeMs = timeMs;
            hasUnwrittenChange = true;
            analyzer.stop(timeMs);
        },
        writeJournal,
        getRecording,
        precomputeSummary() {
            const endTimeMs = stopTimeMs;
            if (endTimeMs !== null) {
                precomputation.runNextStep(() => getRecording(endTimeMs));
            }
        },
    };
}
