import type { PairedSensor } from '@/sensors/types';

import type { FakeKit } from '../fakes/kits';
import type { SensorSlot } from '../fakes/settings';

/** Returns a fake sensor as paired. Its id is `heart_rate` or its limb, as the replay prints it. */
export function getKitSensor(kit: FakeKit, slot: SensorSlot): PairedSensor {
    const serialNumber = kit.serialNumbers[slot];
    return slot === 'girth'
        ? { id: 'heart_rate', type: 'hr', model: 'Polar H10', serialNumber, limb: null }
        : { id: slot, type: 'motion', model: 'Movesense', serialNumber, limb: slot };
}
