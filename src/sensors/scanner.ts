import union from 'lodash/union';

import type { Services } from '@/services';
import type { Advertisement } from '@/services/bluetooth/types';
import type { Unsubscribe } from '@/services/types';

import { classifyAdvertisement } from './classify-advertisement';
import { HEART_RATE_MEASUREMENT } from './gatt/characteristics';
import { MOTION_SERVICE_UUIDS } from './motion';
import type { AdvertisedSensor } from './types';

/** Android silently ignores an app's sixth scan start within 30 s. */
const MAX_STARTS_PER_WINDOW = 4;
const THROTTLE_WINDOW_MS = 30_000;
const SCAN_SERVICE_UUIDS = union([HEART_RATE_MEASUREMENT.serviceUuid], MOTION_SERVICE_UUIDS);

export interface Scanner {
    /** Starts or stops the scan. Call repeatedly: a throttled or failed start is retried. */
    setScanning(shouldScan: boolean): void;
}

export function createScanner(
    { bluetooth, clock }: Pick<Services, 'bluetooth' | 'clock'>,
    onSensor: (sensor: AdvertisedSensor) => void,
): Scanner {
    let stopTransportScan: Unsubscribe | null = null;
    let startTimesMs: number[] = [];

    function handleAdvertisement(advertisement: Advertisement): void {
        const sensor = classifyAdvertisement(advertisement);
        if (sensor) {
            onSensor(sensor);
        }
    }

    function stopScan(): void {
        stopTransportScan?.();
        stopTransportScan = null;
    }

    function startScan(): void {
        const nowMs = clock.getMonotonicTimeMs();
        startTimesMs = startTimesMs.filter((timeMs) => nowMs - timeMs < THROTTLE_WINDOW_MS);
        if (startTimesMs.length < MAX_STARTS_PER_WINDOW) {
            startTimesMs.push(nowMs);
            stopTransportScan = bluetooth.scan(SCAN_SERVICE_UUIDS, handleAdvertisement, stopScan);
        }
    }

    return {
        setScanning(shouldScan) {
            if (!shouldScan) {
                stopScan();
            } else if (!stopTransportScan) {
                startScan();
            }
        },
    };
}
