import type { SyncPage } from '@/api/types';
import { type RecordTypes, type Resource, RESOURCES } from '@/storage/resources';

export type InitialRecords = { [Name in Resource]?: RecordTypes[Name][] };

type ChangePage = Pick<SyncPage, Resource | 'cursor' | 'hasMore' | 'deletions'>;

interface Row {
    resource: Resource;
    id: string;
    revision: number;
    /** `null` marks a deletion. */
    record: RecordTypes[Resource] | null;
}

export interface RecordStore {
    get<Name extends Resource>(resource: Name, id: string): RecordTypes[Name] | null;
    list<Name extends Resource>(resource: Name): RecordTypes[Name][];
    put<Name extends Resource>(resource: Name, record: RecordTypes[Name]): RecordTypes[Name];
    remove(resource: Resource, id: string): void;
    getChanges(sinceRevision: number, pageSize: number): ChangePage;
}

export function createRecordStore(initialRecords: InitialRecords): RecordStore {
    /** In order of revision. */
    const rows = new Map<string, Row>();
    let revision = 0;

    function writeRow(resource: Resource, id: string, record: Row['record']): void {
        const key = `${resource}:${id}`;
        revision += 1;
        rows.delete(key);
        rows.set(key, { resource, id, revision, record: record && { ...record, revision } });
    }

    function selectRecords<Name extends Resource>(
        from: Row[],
        resource: Name,
    ): RecordTypes[Name][] {
        return from
            .filter((row) => row.resource === resource && row.record !== null)
            .map(({ record }) => record as RecordTypes[Name]);
    }

    const store: RecordStore = {
        get: <Name extends Resource>(resource: Name, id: string) =>
            (rows.get(`${resource}:${id}`)?.record as RecordTypes[Name]) ?? null,
        list: (resource) => selectRecords([...rows.values()], resource),
        put(resource, record) {
            writeRow(resource, record.id, record);
            return { ...record, revision };
        },
        remove: (resource, id) => writeRow(resource, id, null),
        getChanges(sinceRevision, pageSize) {
            const changedRows = [...rows.values()].filter((row) => row.revision > sinceRevision);
            const pageRows = changedRows.slice(0, pageSize);
            const records = Object.fromEntries(
                RESOURCES.map((resource) => [resource, selectRecords(pageRows, resource)]),
            ) as Pick<SyncPage, Resource>;
            return {
                ...records,
                cursor: String(pageRows.at(-1)?.revision ?? sinceRevision),
                hasMore: changedRows.length > pageSize,
                deletions: pageRows
                    .filter(({ record }) => record === null)
                    .map(({ resource, id }) => ({ collection: resource, id })),
            };
        },
    };

    for (const resource of RESOURCES) {
        initialRecords[resource]?.forEach((record) => store.put(resource, record));
    }
    return store;
}
