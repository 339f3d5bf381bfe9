import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';

import type {
    HorseInput,
    HrvReadingInput,
    SensorInput,
    SensorSetInput,
    Session,
    TrackInput,
} from '@/api/types';
import type { SessionAnalysis, TimeRange } from '@/metrics/types';
import type { Services } from '@/services';

import {
    type ChangeTypes,
    isPendingRecording,
    type OutboxEntry,
    type WritableRecord,
    type WritableResource,
} from './outbox-entry';
import type { Repository } from './repository';

type SessionEdits = Omit<ChangeTypes['sessions'], 'riderId' | 'trim' | 'metrics' | 'breakdown'>;

export type ManualSessionInput = Pick<
    Session,
    'horseId' | 'workType' | 'startedAt' | 'endedAt' | 'localDate' | 'utcOffsetMinutes' | 'metrics'
> &
    Partial<Pick<Session, 'trackId' | 'trackCondition' | 'notes'>> & {
        gapIntensity: NonNullable<Session['gapIntensity']>;
    };

/**
 * Every change that can be made offline. Each is one write to the outbox, and throws a
 * `StorageWriteError` when that fails. A creation returns the new record's id.
 */
export interface StableActions {
    updateStable(changes: ChangeTypes['stables']): void;
    createHorse(input: HorseInput): string;
    updateHorse(id: string, changes: ChangeTypes['horses']): void;
    deleteHorse(id: string): void;
    createTrack(input: TrackInput): string;
    updateTrack(id: string, changes: ChangeTypes['tracks']): void;
    deleteTrack(id: string): void;
    createSensor(input: SensorInput): string;
    updateSensor(id: string, changes: ChangeTypes['sensors']): void;
    deleteSensor(id: string): void;
    createSensorSet(input: SensorSetInput): string;
    updateSensorSet(id: string, changes: ChangeTypes['sensorSets']): void;
    deleteSensorSet(id: string): void;
    createManualSession(input: ManualSessionInput): string;
    updateSession(id: string, changes: SessionEdits): void;
    trimSession(id: string, trim: TimeRange | null, analysis: SessionAnalysis): void;
    deleteSession(id: string): void;
    /** Replaces the horse's reading of that date. */
    saveHrvReading(input: HrvReadingInput): string;
    /** Sends a refused entry again. */
    retryEntry(entry: OutboxEntry): void;
    /** Drops a refused entry, so that the server's record shows again. Throws for a recording. */
    discardEntry(entry: OutboxEntry): void;
}

interface StableActionsOptions {
    services: Pick<Services, 'clock' | 'random'>;
    stableId: string;
    repository: Repository;
    onEnqueue(): void;
}

/** The revision of a record that the server has not seen. */
const LOCAL_REVISION = 0;

/** The fields of a new session that neither a recording nor a manual entry has to supply. */
export const SESSION_DEFAULTS = {
    revision: LOCAL_REVISION,
    state: 'complete',
    riderId: null,
    riderName: null,
    trackId: null,
    trackCondition: null,
    notes: '',
    trim: null,
    gapIntensity: null,
    weather: null,
} satisfies Partial<Session>;

export function createStableActions(options: StableActionsOptions): StableActions {
    const { services, stableId, repository, onEnqueue } = options;

    function createRecord<Name extends WritableResource, Input extends object>(
        resource: Name,
        input: Input,
        defaults: Omit<WritableRecord<Name>, 'id' | 'revision' | RequiredKey<Input>>,
    ): string {
        const id = services.random.createId();
        const record = { ...defaults, ...omitBy(input, isUndefined), id, revision: LOCAL_REVISION };
        const horse = 'horseId' in input ? repository.get('horses', String(input.horseId)) : null;
        repository.outbox.enqueueCreation(
            resource,
            record as unknown as WritableRecord<Name>,
            horse?.name,
        );
        onEnqueue();
        return id;
    }

    function updateRecord<Name extends WritableResource>(
        resource: Name,
        id: string,
        changes: ChangeTypes[Name],
    ): void {
        const current: Record<string, unknown> | null =
            resource === 'stables'
                ? repository.getStable()
                : repository.get(resource as Exclude<WritableResource, 'stables'>, id);
        const differences = pickBy(
            changes,
            (value, field) => value !== undefined && !isEqual(value, current?.[field]),
        );
        if (current !== null && !isEmpty(differences)) {
            repository.outbox.enqueueUpdate(resource, id, differences as ChangeTypes[Name]);
            onEnqueue();
        }
    }

    function deleteRecord(resource: WritableResource, id: string): void {
        repository.outbox.enqueueDeletion(resource, id);
        onEnqueue();
    }

    return {
        updateStable: (changes) => updateRecord('stables', stableId, changes),

        createHorse: (input) => {
            const isSouthern = repository.getStable()?.country === 'AU';
            const foalingHemisphere =
                input.foalingHemisphere ?? (isSouthern ? 'southern' : 'northern');
            return createRecord(
                'horses',
                { ...input, foalingHemisphere },
                {
                    foalYear: null,
                    sex: null,
                    colour: null,
                    notes: '',
                    isResting: false,
                    archived: false,
                    isReadOnly: false,
                    isHistoryVisible: true,
                    ownerIds: [],
                    riderIds: [],
                    createdAt: new Date(services.clock.getWallTimeMs()).toISOString(),
                },
            );
        },
        updateHorse: (id, changes) => updateRecord('horses', id, changes),
        deleteHorse: (id) => deleteRecord('horses', id),

        createTrack: (input) =>
            createRecord('tracks', input, {
                lat: null,
                lon: null,
                outline: null,
                finishLine: null,
            }),
        updateTrack: (id, changes) => updateRecord('tracks', id, changes),
        deleteTrack: (id) => deleteRecord('tracks', id),

        createSensor: (input) =>
            createRecord('sensors', input, { limb: null, lastBattery: null, sensorSetId: null }),
        updateSensor: (id, changes) => updateRecord('sensors', id, changes),
        deleteSensor: (id) => deleteRecord('sensors', id),

        createSensorSet: (input) => createRecord('sensorSets', input, {}),
        updateSensorSet: (id, changes) => updateRecord('sensorSets', id, changes),
        deleteSensorSet: (id) => deleteRecord('sensorSets', id),

        createManualSession: (input) =>
            createRecord('sessions', input, {
                ...SESSION_DEFAULTS,
                entryMethod: 'manual',
                weatherStatus: 'unavailable',
            }),
        updateSession: (id, changes) => updateRecord('sessions', id, changes),
        trimSession(id, trim, analysis) {
            // The server takes these three fields only together, so they are not compared.
            repository.outbox.enqueueUpdate('sessions', id, { trim, ...analysis });
            onEnqueue();
        },
        deleteSession: (id) => deleteRecord('sessions', id),

        saveHrvReading: (input) => createRecord('hrvReadings', input, { meanHr: null }),

        retryEntry(entry) {
            repository.outbox.put({ ...entry, refusal: null });
            onEnqueue();
        },
        discardEntry(entry) {
            if (isPendingRecording(entry)) {
                throw new Error(`Session ${entry.recordId} is a recording: use deleteSession`);
            }
            repository.outbox.remove(entry);
            onEnqueue();
        },
    };
}

type RequiredKey<Value> = {
    [Key in keyof Value]-?: undefined extends Value[Key] ? never : Key;
}[keyof Value];
