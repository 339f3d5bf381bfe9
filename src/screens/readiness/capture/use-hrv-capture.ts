import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { median } from 'simple-statistics';

import type { Sensor } from '@/api/types';
import { useStableActions } from '@/hooks/use-stable-actions';
import { getLocalDate } from '@/locale';
import { MS_PER_MINUTE } from '@/metrics/dates';
import { createHrvCapture, type HrvCapture, type HrvCaptureState } from '@/recording/hrv-capture';
import { useRuntime } from '@/runtime/runtime-provider';

export interface HrvCaptureControls {
    /** `null` until the capture has reported for the first time. */
    state: HrvCaptureState | null;
    /** Why an accepted reading could not be stored. */
    saveError: unknown;
    start(): void;
    cancel(): void;
    retrySave(): void;
}

export function getRestingBpm(intervalsMs: number[]): number {
    return Math.round(MS_PER_MINUTE / median(intervalsMs));
}

/** Connects to `girth` while mounted, and saves each accepted reading to the horse. */
export function useHrvCapture(horseId: string, girth: Sensor): HrvCaptureControls {
    const { services, sensorManager } = useRuntime();
    const actions = useStableActions();
    const captureRef = useRef<HrvCapture | null>(null);
    const [state, setState] = useState<HrvCaptureState | null>(null);
    const [saveError, setSaveError] = useState<unknown>(null);

    function saveReading({ result, intervalsMs }: HrvCaptureState): void {
        setSaveError(null);
        if (!result?.isAccepted) return;
        const nowMs = services.clock.getWallTimeMs();
        try {
            actions.saveHrvReading({
                horseId,
                date: getLocalDate(services.clock, nowMs),
                measuredAt: new Date(nowMs).toISOString(),
                rmssdMs: result.rmssdMs,
                meanHr: getRestingBpm(intervalsMs),
            });
        } catch (error) {
            setSaveError(error);
        }
    }

    const handleState = useEffectEvent((next: HrvCaptureState, previous: HrvCaptureState) => {
        setState(next);
        if (next.result !== null && previous.result === null) {
            services.haptics.vibrate(1);
            saveReading(next);
        }
    });

    // The record's other fields, such as its battery level, change during a reading.
    const { id, model, serialNumber } = girth;
    useEffect(() => {
        void sensorManager.requestPermission();
        const sensor = { id, model, serialNumber, type: 'hr', limb: null } as const;
        const capture = createHrvCapture(services, sensorManager, sensor);
        const unsubscribe = capture.store.subscribe((next, previous) =>
            handleState(next, previous),
        );
        captureRef.current = capture;
        return () => {
            unsubscribe();
            capture.close();
        };
    }, [services, sensorManager, id, model, serialNumber]);

    return {
        state,
        saveError,
        start: () => captureRef.current?.start(),
        cancel: () => captureRef.current?.cancel(),
        retrySave: () => state && saveReading(state),
    };
}
