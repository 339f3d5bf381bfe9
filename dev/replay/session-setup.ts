import type { SessionSetup } from '@/recording/types';

import { FAKE_KITS } from '../fakes/kits';
import type { SensorSlot } from '../fakes/settings';
import { getKitSensor } from './kit-sensors';

/** Returns a setup with the given sensors of the first fake kit. */
export function createSessionSetup(slots: SensorSlot[]): SessionSetup {
    return {
        userId: 'user',
        stableId: 'stable',
        horseId: 'horse',
        horseName: 'Replay',
        riderId: 'rider',
        riderName: 'Demo Rider',
        trackId: null,
        finishLine: null,
        sensors: slots.map((slot) => getKitSensor(FAKE_KITS[0], slot)),
    };
}
