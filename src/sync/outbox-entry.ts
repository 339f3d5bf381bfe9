import type { FieldError } from '@/api/errors';
import type { ErrorCode, Schemas, Stable } from '@/api/types';
import type { RecordTypes } from '@/storage/resources';

/** The fields that can be changed offline, by resource. */
export interface ChangeTypes {
    stables: Schemas['StableUpdate'];
    horses: Schemas['HorseUpdate'];
    tracks: Schemas['TrackUpdate'];
    sensors: Schemas['SensorUpdate'];
    sensorSets: Schemas['SensorSetUpdate'];
    sessions: Schemas['SessionUpdate'];
    hrvReadings: Record<string, never>;
}

export type WritableResource = keyof ChangeTypes;

export type WritableRecord<Name extends WritableResource> = (RecordTypes & {
    stables: Stable;
})[Name];

export interface Refusal {
    code: ErrorCode | null;
    fieldErrors: FieldError[];
}

/** Everything that the server has yet to accept about one record. Entries are immutable. */
export interface OutboxEntry<Name extends WritableResource = WritableResource> {
    resource: Name;
    recordId: string;
    /** The position in the upload order. */
    sequence: number;
    /** The new record, until the server accepts its creation. */
    created: WritableRecord<Name> | null;
    /**
     * Kept apart from `created`: the server answers a repeated creation with the existing record,
     * so after a lost response only an update can deliver these fields.
     */
    changes: ChangeTypes[Name] | null;
    /** The name of the horse of `created`, for when that horse is no longer on the phone. */
    horseName?: string;
    isDeleted: boolean;
    refusal: Refusal | null;
}

export function isEntryOf<Name extends WritableResource>(
    entry: OutboxEntry,
    resource: Name,
): entry is OutboxEntry & OutboxEntry<Name> {
    return entry.resource === resource;
}

/** True for a recorded session whose only copy may be on this phone. */
export function isPendingRecording(entry: OutboxEntry): boolean {
    return (
        isEntryOf(entry, 'sessions') &&
        entry.created?.entryMethod === 'recorded' &&
        !entry.isDeleted
    );
}

/** True for a change that the app makes by itself, which is never shown to the user as pending. */
export function isBatteryReport({ resource, created, changes }: OutboxEntry): boolean {
    return (
        resource === 'sensors' &&
        created === null &&
        changes !== null &&
        Object.keys(changes).every((field) => field === 'lastBattery')
    );
}
