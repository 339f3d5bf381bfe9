import { LIMBS, type Limb, type LimbPair } from '@/metrics/types';

export const LIMB_PAIRS = ['fore', 'hind'] as const;

export const PAIR_LIMBS: Record<LimbPair, { left: Limb; right: Limb }> = {
    fore: { left: 'LF', right: 'RF' },
    hind: { left: 'LH', right: 'RH' },
};

export function mapLimbs<Value>(getValue: (limb: Limb) => Value): Record<Limb, Value> {
    return Object.fromEntries(LIMBS.map((limb) => [limb, getValue(limb)])) as Record<Limb, Value>;
}

/** Returns each limb's events in time order. */
export function groupByLimb<Event extends { limb: Limb; timeMs: number }>(
    events: readonly Event[],
): Record<Limb, Event[]> {
    const eventsByLimb = mapLimbs((): Event[] => []);
    for (const event of events) eventsByLimb[event.limb].push(event);
    return mapLimbs((limb) => eventsByLimb[limb].sort((a, b) => a.timeMs - b.timeMs));
}
