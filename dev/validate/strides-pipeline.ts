import noop from 'lodash/noop';

import { assessSymmetry, createStrideDetector } from '@/metrics/strides';
import { LIMBS, type Limb, type StrideEvent, type SymmetryAssessment } from '@/metrics/types';
import { movesenseDriver } from '@/sensors/motion';
import type { BluetoothConnection } from '@/services/bluetooth/types';
import type { SimulatedSession } from '@dev/simulator';
import type { Notification } from '@dev/simulator/notification';

const EFFORT_SPEED_MS = 8;

async function detectLimbStrides(
    limb: Limb,
    notifications: Notification[],
): Promise<StrideEvent[]> {
    if (notifications.length === 0) return [];
    const strides: StrideEvent[] = [];
    const detector = createStrideDetector(limb, (stride) => strides.push(stride));
    let notify: (value: Uint8Array) => void = noop;
    let timeMs = 0;
    const connection: BluetoothConnection = {
        mtu: movesenseDriver.requestedMtu,
        read: async () => new Uint8Array(),
        write: async () => {},
        subscribe: (_, listener) => {
            notify = listener;
            return noop;
        },
        onDisconnect: () => noop,
        disconnect: async () => {},
    };

    const stream = movesenseDriver.startStream(connection, {
        getTimeMs: () => timeMs,
        onBlock: detector.addBlock,
    });
    for (const notification of notifications) {
        timeMs = notification.timeMs;
        notify(notification.payload);
    }
    await stream;
    return strides;
}

/** Runs the session's Bluetooth notifications through the app's driver and detector. */
export async function detectStrides(session: SimulatedSession): Promise<StrideEvent[]> {
    const stridesPerLimb = await Promise.all(
        LIMBS.map((limb) => detectLimbStrides(limb, session.motionNotifications[limb])),
    );
    return stridesPerLimb.flat();
}

/** Takes speed and effort from the ground truth, so that only the strides are under test. */
export function assessSimulatedSymmetry(
    { truth: { states } }: SimulatedSession,
    strides: StrideEvent[],
): SymmetryAssessment | null {
    const effortSeconds = states.flatMap(({ speedMs }, second) =>
        speedMs >= EFFORT_SPEED_MS ? [second] : [],
    );
    return assessSymmetry({
        strides,
        getSpeedMs: (timeMs) => states[Math.round(timeMs / 1000)]?.speedMs ?? null,
        fastestEffort:
            effortSeconds.length === 0
                ? null
                : {
                      startTimeMs: 1000 * Math.min(...effortSeconds),
                      endTimeMs: 1000 * Math.max(...effortSeconds),
                  },
    });
}
