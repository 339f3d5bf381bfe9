import sum from 'lodash/sum';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { analyzeHrv, HRV_DURATION_MS } from '@/metrics/hrv';
import { DROPOUT_TIMEOUT_MS } from '@/sensors/dropout-tracker';
import type { HeartRateMeasurement } from '@/sensors/gatt/heart-rate-measurement';
import type { SensorManager } from '@/sensors/sensor-manager';
import type { PairedSensor } from '@/sensors/types';
import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/types';

import { TICK_INTERVAL_MS } from './constants';
import { createGirthMonitor, NO_GIRTH_READING, type GirthReading } from './girth-monitor';

export interface HrvCaptureState extends GirthReading {
    phase: 'ready' | 'capturing' | 'finished';
    elapsedS: number;
    intervalsMs: number[];
    result: ReturnType<typeof analyzeHrv> | null;
}

export interface HrvCapture {
    readonly store: StoreApi<HrvCaptureState>;
    /** Begins a reading, discarding any earlier one. */
    start(): void;
    cancel(): void;
    /** Releases the sensor. */
    close(): void;
}

const READY_STATE: Omit<HrvCaptureState, keyof GirthReading> = {
    phase: 'ready',
    elapsedS: 0,
    intervalsMs: [],
    result: null,
};

/** Connects to `girth` and collects the R-R intervals of a 3-minute resting reading. */
export function createHrvCapture(
    { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
    sensorManager: SensorManager,
    girth: PairedSensor,
): HrvCapture {
    const store = createStore<HrvCaptureState>(() => ({ ...READY_STATE, ...NO_GIRTH_READING }));
    const girthMonitor = createGirthMonitor(clock);
    let startTimeMs = 0;
    let lastBeatTimeMs = 0;
    let gapIndexes: number[] = [];
    let releaseScreen: Unsubscribe | null = null;

    function allowScreenSleep(): void {
        releaseScreen?.();
        releaseScreen = null;
    }

    function updateState(newIntervalsMs: number[] = []): void {
        const { phase, intervalsMs } = store.getState();
        const reading = girthMonitor.getReading();
        const elapsedMs = clock.getMonotonicTimeMs() - startTimeMs;
        if (phase !== 'capturing') {
            store.setState(reading);
        } else if (elapsedMs > HRV_DURATION_MS) {
            allowScreenSleep();
            store.setState({
                ...reading,
                phase: 'finished',
                elapsedS: HRV_DURATION_MS / 1000,
                result: analyzeHrv(intervalsMs, gapIndexes),
            });
        } else {
            store.setState({
                ...reading,
                elapsedS: Math.floor(elapsedMs / 1000),
                intervalsMs:
                    newIntervalsMs.length > 0 ? [...intervalsMs, ...newIntervalsMs] : intervalsMs,
            });
        }
    }

    /** Beats were lost when `newIntervalsMs` does not account for the time since the last beat. */
    function detectGap(newIntervalsMs: number[]): void {
        const timeMs = clock.getMonotonicTimeMs();
        if (timeMs - lastBeatTimeMs - sum(newIntervalsMs) > DROPOUT_TIMEOUT_MS) {
            gapIndexes.push(store.getState().intervalsMs.length);
        }
        lastBeatTimeMs = timeMs;
    }

    function handleMeasurement(measurement: HeartRateMeasurement): void {
        girthMonitor.addMeasurement(measurement);
        // The intervals count at 0 bpm too: a resting horse can be below the sensor's range.
        const newIntervalsMs = measurement.hasContact === false ? [] : measurement.rrIntervalsMs;
        if (newIntervalsMs.length > 0) {
            detectGap(newIntervalsMs);
        }
        updateState(newIntervalsMs);
    }

    const releaseSensor = sensorManager.connect(girth, { onHeartRate: handleMeasurement });
    const cancelTimer = clock.setInterval(() => updateState(), TICK_INTERVAL_MS);

    return {
        store,
        start() {
            startTimeMs = clock.getMonotonicTimeMs();
            gapIndexes = [];
            releaseScreen ??= lifecycle.keepAwake();
            store.setState({ ...READY_STATE, phase: 'capturing' });
        },
        cancel() {
            allowScreenSleep();
            store.setState(READY_STATE);
        },
        close() {
            allowScreenSleep();
            cancelTimer();
            releaseSensor();
        },
    };
}
