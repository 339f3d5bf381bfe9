import sortedUniqBy from 'lodash/sortedUniqBy';

import type { Recording } from '@/metrics/types';
import type { LostSensor } from '@/sensors/dropout-tracker';

import type { SessionEvents } from './journal/format';

function sortByTime<Event extends { timeMs: number }>(events: Event[]): Event[] {
    return [...events].sort((first, second) => first.timeMs - second.timeMs);
}

/**
 * Puts `events` in time order and removes repeated fixes. `lostSensors` are those that were lost at
 * Stop and never returned; their dropouts end at Stop.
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
        strides: sortByTime(events.strides).filter((stride) => stride.timeMs <= stopTimeMs),
        dropouts: [...events.dropouts, ...openDropouts].sort(
            (first, second) => first.from - second.from,
        ),
    };
}
