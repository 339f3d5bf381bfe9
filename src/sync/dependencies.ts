import { isEntryOf, type OutboxEntry, type WritableResource } from './outbox-entry';
import type { Repository } from './repository';

/** The resource that each foreign key refers to. */
const FOREIGN_KEYS: Record<string, WritableResource> = {
    horseId: 'horses',
    trackId: 'tracks',
    defaultTrackId: 'tracks',
    sensorSetId: 'sensorSets',
};

/** Returns the entry that the server must accept before `entry` can be sent, if there is one. */
export function findPrerequisite(repository: Repository, entry: OutboxEntry): OutboxEntry | null {
    if (!entry.isDeleted) {
        return findReferencedCreation(repository, entry);
    }
    return entry.resource === 'horses' ? findMoveFromHorse(repository, entry.recordId) : null;
}

function findReferencedCreation({ outbox }: Repository, entry: OutboxEntry): OutboxEntry | null {
    const fields: Record<string, unknown> = { ...entry.created, ...entry.changes };
    for (const [foreignKey, resource] of Object.entries(FOREIGN_KEYS)) {
        const id = fields[foreignKey];
        const referencedEntry = typeof id === 'string' ? outbox.find(resource, id) : null;
        if (referencedEntry?.created) {
            return referencedEntry;
        }
    }
    return null;
}

/** Deleting a horse deletes its sessions, so a session that was moved away must be sent first. */
function findMoveFromHorse(repository: Repository, horseId: string): OutboxEntry | null {
    const { sessions } = repository.getServerRecords().histories;
    const moveEntry = repository.outbox.list().find((entry) => {
        if (!isEntryOf(entry, 'sessions') || entry.isDeleted) {
            return false;
        }
        const sourceHorseId = (sessions.get(entry.recordId) ?? entry.created)?.horseId;
        const targetHorseId = entry.changes?.horseId ?? sourceHorseId;
        return sourceHorseId === horseId && targetHorseId !== horseId;
    });
    return moveEntry ?? null;
}
