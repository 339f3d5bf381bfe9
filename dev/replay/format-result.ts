import pick from 'lodash/pick';

import { formatTimeOfDay } from '@/locale';
import type { FinishedSession } from '@/recording/types';

import type { ReplayResult } from './replay-log';

const UNSAVED_SESSION_OUTPUT = {
    localDate: null,
    distanceM: null,
    topSpeedMs: null,
    load: null,
    sectionals: [],
    recoveryHr: { s30: null, s60: null, s120: null, s240: null },
    recoveryScore: null,
    symmetryIndex: null,
    dropouts: [],
};

const INTERRUPTED_HRV_OUTPUT = { isAccepted: false, rmssdMs: null, rejectionReason: 'interrupted' };

function formatSession(session: FinishedSession): Record<string, unknown> {
    const { metrics, breakdown } = session.analysis;
    return {
        ...pick(session, 'localDate', 'startedAt', 'endedAt'),
        localTime: formatTimeOfDay(session.startedAt, session.utcOffsetMinutes).padStart(5, '0'),
        ...metrics,
        sectionals: breakdown.sectionals,
        efforts: breakdown.efforts,
        symmetry:
            breakdown.symmetry && pick(breakdown.symmetry, 'basis', 'strideCount', 'comparisons'),
        dropouts: session.recording.dropouts.map((dropout) =>
            pick(dropout, 'sensorId', 'from', 'to'),
        ),
    };
}

/** Returns the object that the replay command prints. */
export function formatResult({
    sessionState,
    session,
    hrv,
}: ReplayResult): Record<string, unknown> {
    const hrvOutput = hrv && (hrv.result ?? INTERRUPTED_HRV_OUTPUT);
    if (hrvOutput && !sessionState) {
        return { ...hrvOutput };
    }
    return {
        state: sessionState ?? 'draft',
        ...(session ? formatSession(session) : UNSAVED_SESSION_OUTPUT),
        ...hrvOutput,
    };
}
