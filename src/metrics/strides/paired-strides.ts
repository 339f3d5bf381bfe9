import { LIMBS, type Gait, type Limb, type LimbPair } from '@/metrics/types';

import { classifyGait } from './gait';
import { PAIR_LIMBS } from './limbs';
import { getStridePeriodMs, type Contact } from './stride-rate';

/** A left contact and the right contact that follows it within one stride period. */
export interface PairedStride<Event extends Contact> {
    left: Event;
    right: Event;
    periodMs: number;
}

export type ClassifiedStride<Event extends Contact> = PairedStride<Event> & { gait: Gait | null };

/** Returns the index of the first contact at or after `timeMs`, searching from `startIndex`. */
function findNextIndex(contacts: readonly Contact[], timeMs: number, startIndex: number): number {
    let index = startIndex;
    while (index < contacts.length && contacts[index].timeMs < timeMs) index += 1;
    return index;
}

function getAdjacentPeriodMs(contacts: readonly Contact[], index: number): number | null {
    const periodMs =
        index + 1 < contacts.length
            ? getStridePeriodMs(contacts[index], contacts[index + 1])
            : null;
    return periodMs ?? (index > 0 ? getStridePeriodMs(contacts[index - 1], contacts[index]) : null);
}

/**
 * Matches the left and right contacts of `pair`. An unmatched contact is omitted, so that a
 * dropout on one side cannot make the sides differ by comparing different speeds.
 *
 * @param contactsByLimb Each limb's contacts in time order.
 */
export function pairStrides<Event extends Contact>(
    contactsByLimb: Record<Limb, readonly Event[]>,
    pair: LimbPair,
): PairedStride<Event>[] {
    const leftContacts = contactsByLimb[PAIR_LIMBS[pair].left];
    const rightContacts = contactsByLimb[PAIR_LIMBS[pair].right];
    const strides: PairedStride<Event>[] = [];
    let rightIndex = 0;
    for (let leftIndex = 0; leftIndex < leftContacts.length; leftIndex++) {
        const left = leftContacts[leftIndex];
        rightIndex = findNextIndex(rightContacts, left.timeMs, rightIndex);
        if (rightIndex === rightContacts.length) break;
        const right = rightContacts[rightIndex];
        const periodMs =
            getAdjacentPeriodMs(leftContacts, leftIndex) ??
            getAdjacentPeriodMs(rightContacts, rightIndex);
        if (periodMs !== null && right.timeMs - left.timeMs < periodMs) {
            strides.push({ left, right, periodMs });
            rightIndex += 1;
        }
    }
    return strides;
}

/** Pairs the strides of `pair` and classifies each from the footfalls of all limbs within it. */
export function classifyStrides<Event extends Contact>(
    contactsByLimb: Record<Limb, readonly Event[]>,
    pair: LimbPair,
): ClassifiedStride<Event>[] {
    const cursors = LIMBS.map((limb) => ({ contacts: contactsByLimb[limb], index: 0 }));
    return pairStrides(contactsByLimb, pair).map(({ left, right, periodMs }) => {
        const footfalls = cursors.map((cursor) => {
            cursor.index = findNextIndex(cursor.contacts, left.timeMs, cursor.index);
            const timeMs = cursor.contacts[cursor.index]?.timeMs ?? Infinity;
            return timeMs - left.timeMs < periodMs ? timeMs : null;
        });
        return { left, right, periodMs, gait: classifyGait(periodMs, footfalls)?.gait ?? null };
    });
}
