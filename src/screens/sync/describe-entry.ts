import type { HrvReading, Session } from '@/api/types';
import { formatDay, formatSessionStart, i18n, joinFacts } from '@/locale';
import type { OutboxEntry, WritableRecord, WritableResource } from '@/sync/outbox-entry';
import type { Repository } from '@/sync/repository';

export interface EntryDescription {
    /** The record's name, or that of its horse. */
    name: string;
    /** For example `New session · Today 6:04`. */
    change: string;
}

export function describeEntry(
    repository: Repository,
    entry: OutboxEntry,
    today: string,
): EntryDescription {
    const kind = entry.isDeleted ? 'deleted' : entry.created ? 'created' : 'updated';
    const change = i18n.t(`sync:changes.${kind}.${entry.resource}`);
    const record = findRecord(repository, entry.resource, entry.recordId);
    if (record === null) {
        return { name: i18n.t('sync:changes.unknownName'), change };
    }
    if ('name' in record) {
        return { name: record.name, change };
    }

    const horse = findRecord(repository, 'horses', record.horseId);
    return {
        name: horse?.name ?? entry.horseName ?? i18n.t('sync:changes.unknownHorse'),
        change: joinFacts(
            change,
            formatRecordDate(record, today),
            'riderName' in record && record.riderName,
        ),
    };
}

/** Unlike `repository.get`, this also finds a record whose deletion is pending. */
function findRecord<Name extends WritableResource>(
    repository: Repository,
    resource: Name,
    id: string,
): WritableRecord<Name> | null {
    const name: WritableResource = resource;
    const record =
        name === 'stables'
            ? repository.getStable()
            : (repository.get(name, id) ?? repository.getServerRecords().collections[name].get(id));
    return (
        (record as WritableRecord<Name>) ?? repository.outbox.find(resource, id)?.created ?? null
    );
}

function formatRecordDate(record: Session | HrvReading, today: string): string {
    return 'date' in record ? formatDay(record.date, today) : formatSessionStart(record, today);
}
