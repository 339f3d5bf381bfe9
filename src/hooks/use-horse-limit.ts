import { useHorses, useStable } from './use-records';

/** Whether the plan has no room for another active horse. */
export function useIsHorseLimitReached(): boolean {
    const horseLimit = useStable()?.entitlement?.horseLimit ?? Infinity;
    return useHorses().filter((horse) => !horse.archived).length >= horseLimit;
}
