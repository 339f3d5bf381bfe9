import type { Advertisement } from '@/services/bluetooth/types';

import { movesenseDriver } from './movesense/driver';
import type { MotionDriver } from './types';

export { movesenseDriver };

/** To support another sensor model, add its driver here. */
const MOTION_DRIVERS: MotionDriver[] = [movesenseDriver];

export const MOTION_SERVICE_UUIDS = MOTION_DRIVERS.flatMap(
    (driver) => driver.advertisedServiceUuids,
);

export function findMotionDriver(advertisement: Advertisement): MotionDriver | null {
    return MOTION_DRIVERS.find((driver) => driver.matchesAdvertisement(advertisement)) ?? null;
}

export function getMotionDriver(model: string): MotionDriver | null {
    return MOTION_DRIVERS.find((driver) => driver.model === model) ?? null;
}
