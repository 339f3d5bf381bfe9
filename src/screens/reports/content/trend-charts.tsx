import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    LineChart,
    Metric,
    MetricGrid,
    RecoveryChart,
    Text,
    type AxisTick,
    type ChartPoint,
} from '@/components';
import { formatMeasurement, formatNumber, formatShortDate } from '@/locale';
import { addDays, getDayNumber } from '@/metrics/dates';
import type { RecoverySection, SpeedSection, SymmetrySection } from '@/metrics/report/types';
import { CONSECUTIVE_SESSION_THRESHOLD_PERCENT } from '@/metrics/strides';
import type { TrendPoint } from '@/metrics/trends';
import { getValueDomain } from '@/screens/shared/value-domain';

import type { SectionChartProps } from './chart-props';
import { formatPercent } from './section-text';

const CHART_HEIGHT = 148;
const EPOCH_DATE = '1970-01-01';
/** A narrower axis would make noise look like a change. */
const MIN_SPEED_AXIS_SPAN_MS = 1.5;
const AXIS_HEADROOM_FACTOR = 1.25;
const MIN_SYMMETRY_AXIS_PERCENT = 16;

function toChartPoint({ date, value }: TrendPoint): ChartPoint {
    return { x: getDayNumber(date), y: value };
}

function formatDayNumber(dayNumber: number): string {
    return formatShortDate(addDays(EPOCH_DATE, dayNumber));
}

function createDateTicks(points: ChartPoint[]): AxisTick[] {
    const firstDay = points[0].x;
    const lastDay = points[points.length - 1].x;
    return uniq([firstDay, Math.round((firstDay + lastDay) / 2), lastDay]).map((value) => ({
        value,
        label: formatDayNumber(value),
    }));
}

export function SpeedChart({
    content: { points, line },
    label,
    format,
}: SectionChartProps<SpeedSection>): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'speed' });
    const speedsMs = points.map(({ value }) => value);
    const convertPoint = ({ date, value }: TrendPoint): ChartPoint =>
        toChartPoint({ date, value: format.convertSpeed(value) });
    const speeds = points.map(convertPoint);
    const linePoints = line ? [line.from, line.to] : [];
    const [minMs, maxMs] = getValueDomain(
        [...speedsMs, ...linePoints.map(({ value }) => value)],
        MIN_SPEED_AXIS_SPAN_MS,
    );
    return (
        <>
            <MetricGrid columnCount={2}>
                <Metric
                    label={t('latest')}
                    {...format.measureSpeed(speedsMs[speedsMs.length - 1])}
                />
                <Metric label={t('fastest')} {...format.measureSpeed(Math.max(...speedsMs))} />
            </MetricGrid>
            <LineChart
                label={label}
                height={CHART_HEIGHT}
                series={[
                    {
                        points: speeds,
                        variant: 'area',
                        markers: line ? 'last' : 'all',
                        formatValue: (speed) =>
                            formatMeasurement({
                                value: formatNumber(speed, 1),
                                unit: format.speedUnit,
                            }),
                    },
                    { points: linePoints.map(convertPoint), variant: 'dotted' },
                ]}
                xTicks={createDateTicks(speeds)}
                formatX={formatDayNumber}
                yDomain={[format.convertSpeed(minMs), format.convertSpeed(maxMs)]}
                yUnit={format.speedUnit}
            />
        </>
    );
}

export function RecoveryCurves({
    content: { earliest, latest },
}: SectionChartProps<RecoverySection>): ReactElement | null {
    const { t } = useTranslation('reports', { keyPrefix: 'recovery' });
    return (
        latest && (
            <>
                <RecoveryChart
                    {...latest}
                    height={CHART_HEIGHT}
                    comparison={earliest && { ...earliest, label: t('earliest') }}
                    originLabel={t('origin')}
                />
                {earliest && (
                    <Text variant="caption" color="textMuted">
                        {t('legend')}
                    </Text>
                )}
            </>
        )
    );
}

export function SymmetryChart({
    content,
    label,
}: SectionChartProps<SymmetrySection>): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'symmetry' });
    const points = content.points.map(toChartPoint);
    const maxPercent = Math.max(
        MIN_SYMMETRY_AXIS_PERCENT,
        ...content.points.map(({ value }) => value * AXIS_HEADROOM_FACTOR),
    );
    return (
        <>
            <LineChart
                label={label}
                height={CHART_HEIGHT}
                series={[
                    { points, color: 'chartSecondary', markers: 'all', formatValue: formatPercent },
                ]}
                bands={[
                    {
                        from: CONSECUTIVE_SESSION_THRESHOLD_PERCENT,
                        to: maxPercent,
                        color: 'warning',
                    },
                ]}
                xTicks={createDateTicks(points)}
                formatX={formatDayNumber}
                yDomain={[0, maxPercent]}
                formatY={(value) => t('percent', { value })}
            />
            <Text variant="caption" color="textMuted">
                {t('advice')}
            </Text>
        </>
    );
}
