import { useMemo } from 'react';

import type { Sensor } from '@/api/types';
import { buildKits, getRecordingSensors, type Kit } from '@/sensors/kits';

import { useSensors, useSensorSets } from './use-records';
import { useStoredChoice } from './use-stored-choice';

export interface SensorKitChoice {
    kits: Kit[];
    kit: Kit | null;
    girth: Sensor | null;
    /** The sensors of `kit` that a session uses. */
    sensors: Sensor[];
    selectKit(kitId: string): void;
}

/**
 * Returns the kit last chosen on this phone. Among several kits none is chosen by default, because
 * any of them may be on another horse.
 */
export function useSensorKit(): SensorKitChoice {
    const sensorSets = useSensorSets();
    const allSensors = useSensors();
    const [kitId, selectKit] = useStoredChoice<string>('sensorKit');

    return useMemo(() => {
        const kits = buildKits(sensorSets, allSensors);
        const kit = kits.find(({ id }) => id === kitId) ?? (kits.length === 1 ? kits[0] : null);
        const sensors = kit ? getRecordingSensors(kit) : [];
        const girth = sensors.find((sensor) => sensor.type === 'hr') ?? null;
        return { kits, kit, girth, sensors, selectKit };
    }, [sensorSets, allSensors, kitId, selectKit]);
}
