import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';

import { ISO_DATE_FORMAT } from '@/locale';
import { analyzeRecording } from '@/metrics/analyze-recording';
import type { Recording } from '@/metrics/types';

import type { JournalStore } from './journal/journal-store';
import type { FinishedSession, SessionHeader, SessionOutbox } from './types';

dayjs.extend(utc);

export interface SessionHandover {
    /** Analyses the session and enqueues it. It is kept in memory until that succeeds. */
    addSession(header: SessionHeader, recording: Recording): void;
    retry(): void;
}

function buildFinishedSession(header: SessionHeader, recording: Recording): FinishedSession {
    const { id, setup, startedAtMs, utcOffsetMinutes } = header;
    const startedAt = dayjs.utc(startedAtMs);
    return {
        id,
        setup,
        startedAt: startedAt.toISOString(),
        endedAt: startedAt.add(recording.stopTimeMs, 'millisecond').toISOString(),
        localDate: startedAt.add(utcOffsetMinutes, 'minute').format(ISO_DATE_FORMAT),
        utcOffsetMinutes,
        recording,
        analysis: analyzeRecording(recording, { finishLine: setup.finishLine, trim: null }),
    };
}

/**
 * Moves finished sessions to the outbox. A journal is marked only after the outbox write, so a
 * crash between the two repeats an idempotent write and loses nothing.
 */
export function createSessionHandover(
    outbox: SessionOutbox,
    journals: JournalStore,
    onUnsavedCountChange: (unsavedSessionCount: number) => void,
): SessionHandover {
    const unsavedRecordings = new Map<SessionHeader, Recording>();

    function enqueueSessions(): void {
        unsavedRecordings.forEach((recording, header) => {
            const result = attempt(() =>
                outbox.enqueueSession(buildFinishedSession(header, recording)),
            );
            if (!isError(result)) {
                unsavedRecordings.delete(header);
                journals.setStatus(header.id, 'enqueued');
            }
        });
        onUnsavedCountChange(unsavedRecordings.size);
    }

    return {
        addSession(header, recording) {
            unsavedRecordings.set(header, recording);
            enqueueSessions();
        },
        retry: enqueueSessions,
    };
}
