import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Sensor, SensorSet } from '@/api/types';
import { LIMBS, type Limb } from '@/metrics/types';

import type { SensorType } from './types';

/** A sensor set with its sensors: the girth first, then the limbs in the order of `LIMBS`. */
export interface Kit extends SensorSet {
    sensors: Sensor[];
}

/** Where a sensor is worn. `limb` is `null` for the girth. */
export interface KitPosition {
    sensorSetId: string | null;
    limb: Limb | null;
}

export function buildKits(sensorSets: SensorSet[], sensors: Sensor[]): Kit[] {
    const orderedSensors = sortBy(sensors, ({ limb }) => (limb ? LIMBS.indexOf(limb) : -1));
    return sensorSets.map((sensorSet) => ({
        ...sensorSet,
        sensors: orderedSensors.filter((sensor) => sensor.sensorSetId === sensorSet.id),
    }));
}

/** Returns one sensor per position. Two phones that were offline can fill a position twice. */
export function getRecordingSensors(kit: Kit): Sensor[] {
    return uniqBy(
        kit.sensors.filter((sensor) => sensor.type === 'hr' || sensor.limb !== null),
        'limb',
    );
}

export function findSensorAt(sensors: Sensor[], position: KitPosition): Sensor | null {
    const isAtPosition = ({ sensorSetId, limb }: Sensor): boolean =>
        sensorSetId !== null && sensorSetId === position.sensorSetId && limb === position.limb;
    return sensors.find(isAtPosition) ?? null;
}

/** Returns the first free position for a sensor of `type`; `sensorSetId` is `null` without one. */
export function findFreePosition(kits: Kit[], type: SensorType): KitPosition {
    const limbs = type === 'hr' ? [null] : LIMBS;
    const freePositions = kits.flatMap((kit) =>
        limbs
            .map((limb) => ({ sensorSetId: kit.id, limb }))
            .filter((position) => findSensorAt(kit.sensors, position) === null),
    );
    return freePositions.at(0) ?? { sensorSetId: null, limb: limbs[0] };
}
