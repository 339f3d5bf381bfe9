import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Track } from '@/api/types';
import { Card, Chips, EmptyState, SegmentedControl } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useHorseSessions, useHrvReadings } from '@/hooks/use-history';
import { useTracks } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { REFERENCE_SPEED_MS } from '@/metrics/fitness';
import { FAST_WORK_SPEED_MS } from '@/metrics/speed';
import { TREND_METRICS, type TrendMetric } from '@/metrics/trends';

import { getMetricLabel } from '../figure-format';
import { AdjustmentControl, useIsAdjusted } from '../figure-parts';
import { NoWorkState } from '../no-work-state';
import { buildTrend, listSurfaces, TREND_SOURCES } from './build-trend';
import { TrendCard } from './trend-card';
import { TrendEntries } from './trend-entries';

const DAY_COUNTS = [30, 90, 365] as const;
const DEFAULT_DAY_COUNT = 90;
const MAX_DAY_COUNT = 365;

export function TrendsTab({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation(['history', 'common']);
    const format = useFormat();
    const today = useToday();
    const sessions = useHorseSessions(horse.id);
    const hrvReadings = useHrvReadings(horse.id);
    const tracks = useTracks();
    const isAdjusted = useIsAdjusted();
    const [metric, setMetric] = useState<TrendMetric>('topSpeed');
    const [dayCount, setDayCount] = useState<number>(DEFAULT_DAY_COUNT);
    const [chosenSurface, setChosenSurface] = useState<Track['surface'] | null>(null);

    const surfaces = useMemo(() => listSurfaces(sessions, tracks), [sessions, tracks]);
    const hasSurfaceFilter = metric !== 'hrv' && surfaces.length > 1;
    const surface = (hasSurfaceFilter && surfaces.find((value) => value === chosenSurface)) || null;
    const query = useMemo(
        () => ({ metric, dayCount, surface, today, isAdjusted, units: format.units }),
        [metric, dayCount, surface, today, isAdjusted, format.units],
    );
    const trend = useMemo(
        () => buildTrend({ sessions, hrvReadings, tracks }, query),
        [sessions, hrvReadings, tracks, query],
    );

    if (sessions.length === 0 && hrvReadings.length === 0) {
        return (
            <NoWorkState
                horse={horse}
                icon={ChartLine}
                title={t('trends.noWorkTitle')}
                message={t('trends.noWorkMessage')}
            />
        );
    }

    const hasEntries = trend.entries.length > 0;
    const trendSessions = trend.entries.map(({ session }) => session);
    const hasMixedSurfaces =
        TREND_SOURCES[metric] === 'gallops' && listSurfaces(trendSessions, tracks).length > 1;
    const about = t(`trends.about.${metric}`, {
        speed: format.formatSpeed(REFERENCE_SPEED_MS),
        fastSpeed: format.formatSpeed(FAST_WORK_SPEED_MS),
    });
    const showYearAction = {
        label: t('trends.showYear'),
        onPress: () => setDayCount(MAX_DAY_COUNT),
    };

    return (
        <>
            <Chips
                isScrollable
                label={t('trends.metric')}
                options={TREND_METRICS.map((value) => ({
                    value,
                    label: getMetricLabel(value, format),
                }))}
                value={metric}
                onChange={setMetric}
            />
            {hasEntries ? (
                <TrendCard
                    trend={trend}
                    query={query}
                    note={hasMixedSurfaces ? `${about} ${t('trends.mixedSurfaces')}` : about}
                />
            ) : (
                <Card>
                    <EmptyState
                        icon={ChartLine}
                        title={t('trends.emptyTitle')}
                        message={about}
                        secondaryAction={dayCount < MAX_DAY_COUNT ? showYearAction : undefined}
                    />
                </Card>
            )}
            <SegmentedControl<number>
                label={t('trends.period')}
                options={DAY_COUNTS.map((value) => ({ value, label: t(`trends.days${value}`) }))}
                value={dayCount}
                onChange={setDayCount}
            />
            {metric === 'closingTime' && <AdjustmentControl />}
            {hasSurfaceFilter && (
                <Chips
                    isScrollable
                    label={t('trends.surface')}
                    options={[
                        { value: null, label: t('trends.allSurfaces') },
                        ...surfaces.map((value) => ({
                            value,
                            label: t(`common:surface.${value}`),
                        })),
                    ]}
                    value={surface}
                    onChange={setChosenSurface}
                />
            )}
            {hasEntries && <TrendEntries key={metric} entries={trend.entries} query={query} />}
        </>
    );
}
