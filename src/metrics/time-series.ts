interface Timed {
    timeMs: number;
}

/** Binary search: the first index whose `key` is at least `value`, or `items.length`. */
export function findLowerBound<Key extends string>(
    items: readonly Record<Key, number>[],
    key: Key,
    value: number,
): number {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (items[middle][key] < value) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** The items in the closed interval. `items` is sorted by `timeMs`. */
export function sliceByTime<Item extends Timed>(
    items: readonly Item[],
    startTimeMs: number,
    endTimeMs: number,
): Item[] {
    return items.slice(
        findLowerBound(items, 'timeMs', startTimeMs),
        findLowerBound(items, 'timeMs', Math.floor(endTimeMs) + 1),
    );
}

/** The item nearest to `timeMs`, if it is within `toleranceMs`. `items` is sorted by `timeMs`. */
export function findNearest<Item extends Timed>(
    items: readonly Item[],
    timeMs: number,
    toleranceMs: number,
): Item | null {
    const index = findLowerBound(items, 'timeMs', timeMs);
    const laterOffsetMs = index < items.length ? items[index].timeMs - timeMs : Infinity;
    const earlierOffsetMs = index > 0 ? timeMs - items[index - 1].timeMs : Infinity;
    if (Math.min(laterOffsetMs, earlierOffsetMs) > toleranceMs) {
        return null;
    }
    return items[laterOffsetMs < earlierOffsetMs ? index : index - 1];
}

export function sortByTime<Item extends Timed>(items: readonly Item[]): Item[] {
    const isSorted = items.every((item, i) => i === 0 || items[i - 1].timeMs <= item.timeMs);
    return isSorted ? [...items] : [...items].sort((first, second) => first.timeMs - second.timeMs);
}
