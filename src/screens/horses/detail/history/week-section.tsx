import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Badge, PendingCloud, Row, RowGroup, SectionHeading, VStack } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTrack } from '@/hooks/use-records';
import { usePendingState } from '@/hooks/use-sync';
import {
    describeWork,
    formatDateRange,
    formatDay,
    formatNumber,
    formatTime,
    i18n,
    joinFacts,
} from '@/locale';
import { HEADLINE_DISTANCE_M } from '@/metrics/constants';
import { addDays, DAYS_PER_WEEK } from '@/metrics/dates';
import { isFastGallop } from '@/metrics/gallops';
import { findTimedDistance } from '@/metrics/timed-distances';

import { getMetricLabel } from '../figure-format';
import { RowFigure } from '../figure-parts';
import { getLoadFigure, getTimeFigure } from '../figures';
import { getWeekStartDate, sumLoads, type Week } from './weeks';

function getWeekTitle({ startDate }: Week, today: string): string {
    const currentStartDate = getWeekStartDate(today);
    if (startDate === currentStartDate) return i18n.t('history:list.thisWeek');
    if (startDate === addDays(currentStartDate, -DAYS_PER_WEEK)) {
        return i18n.t('history:list.lastWeek');
    }
    return formatDateRange(startDate, addDays(startDate, DAYS_PER_WEEK - 1), today);
}

function describeTotals({ sessions }: Week): string {
    const load = sumLoads(sessions);
    return joinFacts(
        i18n.t('history:list.sessions', { count: sessions.length }),
        load &&
            i18n.t(load.caveat ? 'history:list.incompleteWeekLoad' : 'history:list.weekLoad', {
                load: formatNumber(load.value),
            }),
    );
}

/** The closing time of a fast gallop, and the load of any other work. */
function HeadlineFigure({ session }: { session: Session }): ReactElement {
    const format = useFormat();
    const time = findTimedDistance(session.metrics.closingTimes, HEADLINE_DISTANCE_M[format.units]);
    const timeFigure = isFastGallop(session) ? getTimeFigure(time, session, false) : null;
    const loadFigure = getLoadFigure(session);
    return timeFigure ? (
        <RowFigure
            value={formatTime(timeFigure.value)}
            label={getMetricLabel('closingTime', format)}
            caveat={timeFigure.caveat}
        />
    ) : (
        <RowFigure
            value={formatNumber(loadFigure?.value ?? null)}
            label={getMetricLabel('load', format)}
            caveat={loadFigure?.caveat}
        />
    );
}

interface SessionRowProps {
    session: Session;
    isUneven: boolean;
    today: string;
}

function SessionRow({ session, isUneven, today }: SessionRowProps): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const track = useTrack(session.trackId);
    const pendingState = usePendingState('sessions', session.id);
    return (
        <Row
            title={describeWork(session, format)}
            subtitle={joinFacts(
                formatDay(session.localDate, today),
                session.entryMethod === 'manual' ? t('list.logged') : track?.name,
            )}
            right={
                <>
                    <PendingCloud state={pendingState} />
                    <VStack gap={1} align="flex-end">
                        <HeadlineFigure session={session} />
                        {isUneven && <Badge tone="danger" label={t('list.uneven')} />}
                    </VStack>
                </>
            }
            onPress={() => router.push(`/sessions/${session.id}`)}
        />
    );
}

interface WeekSectionProps {
    week: Week;
    unevenSessionIds: ReadonlySet<string>;
    /** False when the phone holds only part of the history, whose totals would be too low. */
    hasTotals: boolean;
    today: string;
}

export const WeekSection = memo(function WeekSection({
    week,
    unevenSessionIds,
    hasTotals,
    today,
}: WeekSectionProps): ReactElement {
    return (
        <VStack gap={1}>
            <SectionHeading
                title={getWeekTitle(week, today)}
                subtitle={hasTotals ? describeTotals(week) : undefined}
            />
            <RowGroup>
                {week.sessions.map((session) => (
                    <SessionRow
                        key={session.id}
                        session={session}
                        isUneven={unevenSessionIds.has(session.id)}
                        today={today}
                    />
                ))}
            </RowGroup>
        </VStack>
    );
});
