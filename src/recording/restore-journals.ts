import sortBy from 'lodash/sortBy';

import type { Clock } from '@/services/clock/types';

import { createActiveSession, type ActiveSession } from './active-session';
import type { JournalStore } from './journal/journal-store';
import type { JournalFault, SessionOutbox } from './types';

export interface RestoredJournals {
    /** The sessions that never reached the outbox, oldest first. */
    sessions: ActiveSession[];
    fault: JournalFault | null;
}

/** Reads the journals that a previous process left, and deletes those that are no longer needed. */
export function restoreJournals(
    clock: Clock,
    journals: JournalStore,
    outbox: SessionOutbox,
): RestoredJournals {
    const sessions: ActiveSession[] = [];
    let fault: JournalFault | null = null;

    for (const sessionId of journals.getSessionIds()) {
        const status = journals.getStatus(sessionId);
        const header = journals.readHeader(sessionId);
        if (status === 'enqueued') {
            if (!header || !outbox.isUploadPending(header.setup, sessionId)) {
                journals.deleteJournal(sessionId);
            }
        } else if (header) {
            const contents = journals.readContents(sessionId);
            sessions.push(createActiveSession(clock, journals, header, contents));
            if (contents.chunks.length < contents.chunkCount) {
                fault ??= 'damaged';
            }
        } else if (status === 'open') {
            if (journals.readContents(sessionId).chunkCount === 0) {
                journals.deleteJournal(sessionId);
            } else {
                journals.setStatus(sessionId, 'unreadable');
                fault = 'unreadable';
            }
        }
    }
    return { sessions: sortBy(sessions, 'header.startedAtMs'), fault };
}
