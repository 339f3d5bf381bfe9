import type { Session, WorkType } from '@/api/types';
import type { SessionMetrics } from '@/metrics/types';
import type { FinishedSession, SessionOutbox } from '@/recording/types';

import { SESSION_DEFAULTS } from './actions';
import { isPendingRecording } from './outbox-entry';
import type { StableManager } from './stable-manager';

const MIN_GALLOP_SPEED_MS = 11;
const MIN_CANTER_SPEED_MS = 5.5;

/** Routes each finished session to the outbox of the user and stable that it was started for. */
export function createSessionOutbox(stables: Pick<StableManager, 'getContext'>): SessionOutbox {
    return {
        enqueueSession(finished) {
            const { id, setup, recording, analysis } = finished;
            const { repository, syncEngine } = stables.getContext(setup);
            if (repository.outbox.find('sessions', id) !== null) {
                return;
            }
            // The entry is the commit point: details without an entry are ignored.
            repository.outbox.putDetails(id, { recording, breakdown: analysis.breakdown });
            repository.outbox.enqueueCreation(
                'sessions',
                createLocalSession(finished),
                setup.horseName,
            );
            syncEngine.requestSync();
        },
        isUploadPending(owner, sessionId) {
            const entry = stables.getContext(owner).repository.outbox.find('sessions', sessionId);
            return entry !== null && isPendingRecording(entry);
        },
    };
}

function createLocalSession(finished: FinishedSession): Session {
    const { id, setup, startedAt, endedAt, localDate, utcOffsetMinutes, analysis } = finished;
    return {
        ...SESSION_DEFAULTS,
        id,
        horseId: setup.horseId,
        riderId: setup.riderId,
        riderName: setup.riderName,
        trackId: setup.trackId,
        entryMethod: 'recorded',
        workType: inferWorkType(analysis.metrics),
        startedAt,
        endedAt,
        localDate,
        utcOffsetMinutes,
        metrics: analysis.metrics,
        weatherStatus: 'pending',
    };
}

function inferWorkType({ topSpeedMs }: SessionMetrics): WorkType {
    if (topSpeedMs === null) {
        return 'other';
    }
    if (topSpeedMs >= MIN_GALLOP_SPEED_MS) {
        return 'gallop';
    }
    return topSpeedMs >= MIN_CANTER_SPEED_MS ? 'canter' : 'trot';
}
