import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import { Card, CardHeading, HStack, Notice } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useHorseSessions } from '@/hooks/use-history';
import { useTracks } from '@/hooks/use-records';
import { formatFullDate, formatShortDate, formatTimeOfDay } from '@/locale';
import { DetailsState } from '@/screens/shared/details-state';
import { useSessionTrace } from '@/screens/shared/use-session-trace';

import { AdjustmentControl, useIsAdjusted } from '../figure-parts';
import { NoWorkState } from '../no-work-state';
import { listSurfaces } from '../trends/build-trend';
import {
    compareClosingTimes,
    compareRecovery,
    compareWork,
    mapPair,
    selectSessions,
    type Pair,
} from './comparison';
import { ComparisonTable, SESSION_COLORS } from './comparison-table';
import { EffortCards, RecoveryOverlay } from './overlay-cards';
import { SessionPicker } from './session-picker';

/** The shortest labels that tell the sessions apart. */
function getSessionLabels(sessions: Pair<Session>): Pair<string> {
    const dates = mapPair(sessions, ({ localDate }) => localDate);
    if (dates[0] === dates[1]) {
        return mapPair(sessions, (session) =>
            formatTimeOfDay(session.startedAt, session.utcOffsetMinutes),
        );
    }
    const labels = mapPair(dates, formatShortDate);
    return labels[0] === labels[1] ? mapPair(dates, formatFullDate) : labels;
}

/** The part of the comparison that needs both recordings. */
function DetailsComparison({ sessions }: { sessions: Pair<Session> }): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const isAdjusted = useIsAdjusted();
    const first = useSessionTrace(sessions[0]);
    const second = useSessionTrace(sessions[1]);
    if (first.trace === null || second.trace === null) {
        return (
            <Card>
                <DetailsState query={first.trace === null ? first.query : second.query} />
            </Card>
        );
    }
    const traces: Pair<typeof first.trace> = [first.trace, second.trace];
    const closingTimes = mapPair(traces, ({ fastestEffort }) => fastestEffort?.closingTimes ?? []);
    const rows = compareClosingTimes(sessions, closingTimes, format, isAdjusted);
    const sessionLabels = getSessionLabels(sessions);
    return (
        <>
            <EffortCards traces={traces} sessionLabels={sessionLabels} />
            {rows.length > 0 && (
                <Card gap={0}>
                    <CardHeading title={t('compare.closingTimes')} />
                    <ComparisonTable rows={rows} sessionLabels={sessionLabels} />
                </Card>
            )}
        </>
    );
}

function Comparison({ sessions }: { sessions: Pair<Session> }): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const tracks = useTracks();
    const isAdjusted = useIsAdjusted();
    const sessionLabels = getSessionLabels(sessions);
    const recoveryRows = compareRecovery(sessions);
    return (
        <>
            {listSurfaces(sessions, tracks).length > 1 && (
                <Notice message={t('compare.differentSurfaces')} />
            )}
            <Card gap={0}>
                <CardHeading title={t('compare.work')} />
                <ComparisonTable
                    rows={compareWork(sessions, format, isAdjusted)}
                    sessionLabels={sessionLabels}
                />
            </Card>
            <DetailsComparison sessions={sessions} />
            {recoveryRows.length > 0 && (
                <Card gap={2}>
                    <CardHeading title={t('figure.recovery')} />
                    <RecoveryOverlay sessions={sessions} sessionLabels={sessionLabels} />
                    <ComparisonTable rows={recoveryRows} sessionLabels={sessionLabels} />
                </Card>
            )}
        </>
    );
}

export function CompareTab({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('history');
    const allSessions = useHorseSessions(horse.id);
    const [chosenIds, setChosenIds] = useState<Pair<string | null>>([null, null]);
    const recordedSessions = useMemo(
        () => allSessions.filter(({ entryMethod }) => entryMethod === 'recorded'),
        [allSessions],
    );
    const sessions = selectSessions(recordedSessions, chosenIds);
    if (sessions === null) {
        return (
            <NoWorkState
                horse={horse}
                icon={GitCompareArrows}
                title={t('compare.emptyTitle')}
                message={t('compare.emptyMessage')}
            />
        );
    }

    const ids = mapPair(sessions, ({ id }) => id);

    /** Choosing the session of the other side swaps the two. */
    function chooseSession(chosenIndex: number, chosenId: string): void {
        setChosenIds(
            mapPair(ids, (id, index) => {
                if (index === chosenIndex) return chosenId;
                return id === chosenId ? ids[chosenIndex] : id;
            }),
        );
    }

    return (
        <>
            <HStack gap={2} align="stretch">
                {sessions.map((session, index) => (
                    <SessionPicker
                        key={index}
                        label={t(index === 0 ? 'compare.first' : 'compare.second')}
                        color={SESSION_COLORS[index]}
                        session={session}
                        sessions={recordedSessions}
                        onChange={(id) => chooseSession(index, id)}
                    />
                ))}
            </HStack>
            <AdjustmentControl />
            <Comparison sessions={sessions} />
        </>
    );
}
