import type { Horse, Membership, Sensor, SensorSet, Stable, Track } from '@/api/types';
import type { ListResource, RecordTypes, Resource } from '@/storage/resources';

import { useRepositorySelector } from './use-stable-context';

export const NO_RECORDS: never[] = [];

export function useRecord<Name extends Resource>(
    resource: Name,
    id: string | null | undefined,
): RecordTypes[Name] | null {
    return useRepositorySelector((repository) => (id ? repository.get(resource, id) : null), null);
}

function useRecords<Name extends ListResource>(resource: Name): RecordTypes[Name][] {
    return useRepositorySelector((repository) => repository.list(resource), NO_RECORDS);
}

/** Returns `null` until the first page of the first sync has arrived. */
export function useStable(): Stable | null {
    return useRepositorySelector((repository) => repository.getStable(), null);
}

export function useIsStableLoaded(): boolean {
    return useRepositorySelector((repository) => repository.getStable() !== null, false);
}

/** Lists the horses by name, archived ones included. */
export function useHorses(): Horse[] {
    return useRecords('horses');
}

export function useHorse(id: string | null | undefined): Horse | null {
    return useRecord('horses', id);
}

export function useTracks(): Track[] {
    return useRecords('tracks');
}

export function useTrack(id: string | null | undefined): Track | null {
    return useRecord('tracks', id);
}

export function useSensors(): Sensor[] {
    return useRecords('sensors');
}

export function useSensorSets(): SensorSet[] {
    return useRecords('sensorSets');
}

export function useMembers(): Membership[] {
    return useRecords('memberships');
}
