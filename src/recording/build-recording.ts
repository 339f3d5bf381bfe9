import sortedUniqBy from 'lodash/sortedUniqBy';

import { sortByTime } from '@/metrics/time-series';
import type { Recording } from '@/metrics/types';
import type { LostSensor } from '@/sensors/dropout-tracker';

import type { SessionEvents } from './journal/format';

/**
 * Puts the fixes in time order and removes repeated ones; `events.strides` is used as it is.
 * `lostSensors` are those that were lost at Stop and never returned; their dropouts end at Stop.
 */
export function buildRecording(
    events: SessionEvents,
    stopTimeMs: number,
    lostSensors: LostSensor[],
): Recording {
    const openDropouts = lostSensors.map(({ sensorId, limb, sinceTimeMs }) => ({
        sensorId,
        limb,
        from: sinceTimeMs,
        to: stopTimeMs,
    }));
    return {
        stopTimeMs,
        locations: sortedUniqBy(sortByTime(events.locations), 'timeMs'),
        heartRates: events.heartRates,
        strides: events.strides,
        dropouts: [...events.dropouts, ...openDropouts].sort(
            (first, second) => first.from - second.from,
        ),
    };
}
