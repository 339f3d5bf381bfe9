import type { Advertisement } from '@/services/bluetooth/types';

import { HEART_RATE_MEASUREMENT } from './gatt/characteristics';
import { findMotionDriver } from './motion';
import type { AdvertisedSensor } from './types';

/** For example `Polar H10 8C4CAD2D`. The last word is the id printed on the sensor. */
const POLAR_NAME_PATTERN = /^(Polar .+) ([0-9A-F]{8})$/;
const UNNAMED_MODEL = 'Heart rate sensor';

/** Returns `null` for an unsupported device. */
export function classifyAdvertisement(advertisement: Advertisement): AdvertisedSensor | null {
    const { deviceId, name, serviceUuids } = advertisement;

    // A Movesense also advertises the heart rate service, so motion drivers are matched first.
    const motionDriver = findMotionDriver(advertisement);
    if (motionDriver) {
        const serialNumber = motionDriver.getSerialNumber(advertisement);
        return { deviceId, name, type: 'motion', model: motionDriver.model, serialNumber };
    }
    if (!serviceUuids.includes(HEART_RATE_MEASUREMENT.serviceUuid)) {
        return null;
    }
    const polarMatch = name?.match(POLAR_NAME_PATTERN);
    return polarMatch
        ? { deviceId, name, type: 'hr', model: polarMatch[1], serialNumber: polarMatch[2] }
        : { deviceId, name, type: 'hr', model: name ?? UNNAMED_MODEL, serialNumber: null };
}
