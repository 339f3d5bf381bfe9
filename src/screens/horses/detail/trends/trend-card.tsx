import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    Badge,
    Card,
    HStack,
    LineChart,
    Metric,
    Text,
    type ChartPoint,
    type Series,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatDateRange, formatDay, formatFullDate, formatShortDate, joinFacts } from '@/locale';
import { addDays, DAYS_PER_WEEK, getDayNumber } from '@/metrics/dates';
import { CONSECUTIVE_SESSION_THRESHOLD_PERCENT } from '@/metrics/strides/symmetry-flag';
import type { TrendPoint } from '@/metrics/trends';
import { getValueDomain } from '@/screens/shared/value-domain';

import { createFigureFormat, getMetricLabel, type FigureFormat } from '../figure-format';
import { CaveatNotes } from '../figure-parts';
import { FIGURE_MEANINGS } from '../figures';
import { getStartDate, TREND_SOURCES, type Trend, type TrendQuery } from './build-trend';

const CHART_HEIGHT = 208;
/** More markers than this would hide the line. */
const MAX_MARKER_COUNT = 14;
/** The y axis spans at least this many `minChange`, so that noise does not fill the chart. */
const MIN_AXIS_SPAN_FACTOR = 6;
/** From this many days on, an axis date needs its year. */
const LONG_PERIOD_DAY_COUNT = 365;
const UNEVEN_BAND = {
    from: CONSECUTIVE_SESSION_THRESHOLD_PERCENT,
    to: Infinity,
    color: 'warning',
} as const;
const VERDICT_TONES = { better: 'success', worse: 'danger', neutral: 'neutral' } as const;

/** The date of a session or reading, or the dates of a weekly total. */
export function formatEntryDate(date: string, { metric, today }: TrendQuery): string {
    return TREND_SOURCES[metric] === 'weeks'
        ? formatDateRange(addDays(date, 1 - DAYS_PER_WEEK), date, today)
        : formatDay(date, today);
}

interface TrendProps {
    trend: Trend;
    query: TrendQuery;
    figureFormat: FigureFormat;
}

function ChangeBadge({ trend, figureFormat }: Omit<TrendProps, 'query'>): ReactElement {
    const { t } = useTranslation('history');
    const { line, verdict } = trend;
    if (verdict === 'elevated') return <Badge tone="warning" label={t('trends.elevated')} />;
    if (line === null || verdict === 'insufficient')
        return <Badge label={t('trends.insufficient')} />;
    if (verdict === 'level') return <Badge label={t('trends.level')} />;
    const label = t('trends.change', {
        change: figureFormat.formatChange(line.change),
        count: getDayNumber(line.to.date) - getDayNumber(line.from.date),
    });
    const icon = line.change > 0 ? TrendingUp : TrendingDown;
    return <Badge tone={VERDICT_TONES[verdict]} icon={icon} label={label} />;
}

function TrendChart({ trend, query, figureFormat }: TrendProps): ReactElement {
    const { t } = useTranslation(['history', 'common']);
    const format = useFormat();
    const { entries, line, verdict } = trend;
    const { metric, dayCount, today } = query;
    const { factor, unit, formatValue } = figureFormat;
    const startDate = getStartDate(query);
    const startDay = getDayNumber(startDate);
    const toChartPoint = ({ date, value }: TrendPoint): ChartPoint & { y: number } => ({
        x: getDayNumber(date) - startDay,
        y: value * factor,
    });
    const points = entries.map(toChartPoint);
    const linePoints = line ? [line.from, line.to].map(toChartPoint) : [];
    const series: Series[] = [
        {
            points: [],
            color: 'warning',
            markers: entries.filter(({ caveat }) => caveat !== null).map(toChartPoint),
        },
        {
            points,
            variant: 'area',
            markers: points.length > MAX_MARKER_COUNT ? 'last' : 'all',
            formatValue: (y) => formatValue(y / factor),
        },
        { points: linePoints, variant: 'dotted' },
    ];
    const formatTickDate = dayCount >= LONG_PERIOD_DAY_COUNT ? formatFullDate : formatShortDate;
    const lastX = dayCount - 1;
    const dateTicks = [0, Math.round(lastX / 2)].map((value) => ({
        value,
        label: formatTickDate(addDays(startDate, value)),
    }));
    const [first, last] = [entries[0], entries[entries.length - 1]];
    const description = t('trends.description', {
        figure: getMetricLabel(metric, format),
        first: formatValue(first.value),
        last: formatValue(last.value),
        range: formatDateRange(first.date, last.date, today),
    });
    // The axis of a total starts at 0.
    const isTotal = TREND_SOURCES[metric] === 'weeks';
    const isJudged = verdict === 'better' || verdict === 'worse';
    return (
        <LineChart
            label={joinFacts(description, isJudged && t(`trends.judgement.${verdict}`))}
            height={CHART_HEIGHT}
            series={series}
            bands={metric === 'symmetry' ? [UNEVEN_BAND] : undefined}
            xDomain={[0, lastX]}
            yDomain={getValueDomain(
                [...[...points, ...linePoints].map(({ y }) => y), ...(isTotal ? [0] : [])],
                FIGURE_MEANINGS[metric].minChange * MIN_AXIS_SPAN_FACTOR * factor,
            )}
            xTicks={[...dateTicks, { value: lastX, label: t('common:dates.today') }]}
            formatX={(x) => formatEntryDate(addDays(startDate, x), query)}
            yUnit={unit}
        />
    );
}

interface TrendCardProps extends Omit<TrendProps, 'figureFormat'> {
    note: string;
}

/** `trend` has at least one entry. */
export function TrendCard({ trend, query, note }: TrendCardProps): ReactElement {
    const { t } = useTranslation('history');
    const figureFormat = createFigureFormat(query.metric, useFormat());
    const { entries } = trend;
    const latest = entries[entries.length - 1];
    return (
        <Card gap={2}>
            <HStack gap={2} justify="space-between" isWrapping>
                <Metric
                    size="large"
                    label={joinFacts(
                        t(`trends.latest.${TREND_SOURCES[query.metric]}`, {
                            count: entries.length,
                        }),
                        latest.caveat && t(`caveat.${latest.caveat}`),
                    )}
                    {...figureFormat.measureValue(latest.value)}
                />
                <ChangeBadge trend={trend} figureFormat={figureFormat} />
            </HStack>
            <TrendChart trend={trend} query={query} figureFormat={figureFormat} />
            <Text variant="caption" color="textMuted">
                {note}
            </Text>
            <CaveatNotes figures={entries} />
        </Card>
    );
}
