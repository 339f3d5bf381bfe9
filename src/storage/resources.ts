import type {
    Horse,
    HrvReading,
    Membership,
    Report,
    Sensor,
    SensorSet,
    Session,
    Track,
} from '@/api/types';

/** The record type of each synced resource, by its property name in a sync page. */
export interface RecordTypes {
    horses: Horse;
    tracks: Track;
    sensors: Sensor;
    sensorSets: SensorSet;
    memberships: Membership;
    reports: Report;
    sessions: Session;
    hrvReadings: HrvReading;
}

/** Resources that are small enough to be stored and read whole. */
export const LIST_RESOURCES = [
    'horses',
    'tracks',
    'sensors',
    'sensorSets',
    'memberships',
    'reports',
] as const;

/** Resources that grow with time, and are stored per horse and month. */
const HISTORY_RESOURCES = ['sessions', 'hrvReadings'] as const;

export const RESOURCES = [...LIST_RESOURCES, ...HISTORY_RESOURCES] as const;

export type ListResource = (typeof LIST_RESOURCES)[number];
export type HistoryResource = (typeof HISTORY_RESOURCES)[number];
export type Resource = ListResource | HistoryResource;

/** The properties that order one horse's records, oldest first. */
export const HISTORY_SORT_KEYS: { [Name in HistoryResource]: (keyof RecordTypes[Name])[] } = {
    sessions: ['localDate', 'startedAt', 'id'],
    hrvReadings: ['date', 'revision'],
};
