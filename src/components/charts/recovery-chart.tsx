import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatCountdown, formatMeasurement, formatNumber, measureHeartRate } from '@/locale';
import { RECOVERY_KEYS, RECOVERY_TIMES_S } from '@/metrics/constants';
import type { RecoveryHeartRates } from '@/metrics/types';
import type { ColorName } from '@/theme/tokens';

import { Metric, MetricGrid } from '../display/metric';
import { filterDefined, type ChartPoint } from './chart-data';
import { LineChart } from './line-chart';
import type { Series } from './series-layer';

interface RecoveryCurve {
    heartRates: RecoveryHeartRates;
    /** Drawn at time 0. */
    peakHr?: number | null;
}

interface RecoveryChartProps extends RecoveryCurve {
    /** Measured heart rate by seconds of recovery. Replaces the line through `heartRates`. */
    curve?: ChartPoint[];
    /** Dotted, unless it has a `color`. `label` names it in the tooltip. */
    comparison?: (RecoveryCurve & { label?: string; color?: ColorName }) | null;
    /** Names time 0. */
    originLabel?: string;
    height?: number;
}

function getTimedPoints(heartRates: RecoveryHeartRates): ChartPoint[] {
    return RECOVERY_KEYS.map((key) => ({ x: RECOVERY_TIMES_S[key], y: heartRates[key] }));
}

function getCurvePoints({ heartRates, peakHr = null }: RecoveryCurve): ChartPoint[] {
    return [...filterDefined([{ x: 0, y: peakHr }]), ...getTimedPoints(heartRates)];
}

function formatHeartRate(bpm: number | null): string {
    return formatMeasurement(measureHeartRate(bpm));
}

export function RecoveryChart({
    heartRates,
    peakHr,
    curve,
    comparison,
    originLabel,
    height = 132,
}: RecoveryChartProps): ReactElement {
    const { t } = useTranslation();
    const series: Series[] = [
        {
            points: curve ?? getCurvePoints({ heartRates, peakHr }),
            color: 'heartRate',
            markers: getTimedPoints(heartRates),
            isSmooth: true,
            formatValue: formatHeartRate,
        },
    ];
    if (comparison) {
        series.push({
            points: getCurvePoints(comparison),
            color: comparison.color,
            variant: comparison.color ? 'line' : 'dotted',
            isSmooth: true,
            formatValue: (bpm) =>
                `${comparison.label ?? t('recoveryChart.usual')} ${formatHeartRate(bpm)}`,
        });
    }
    const values = RECOVERY_KEYS.map((key) =>
        t('recoveryChart.value', {
            heartRate: formatHeartRate(heartRates[key]),
            time: t(`recoveryChart.${key}`),
        }),
    );
    const hasValues = series.some(({ points }) => filterDefined(points).length > 0);
    return (
        <LineChart
            label={t('recoveryChart.description', { values: values.join(', ') })}
            series={series}
            height={height}
            xDomain={[0, RECOVERY_TIMES_S.s240]}
            xTicks={[
                { value: 0, label: originLabel ?? t('recoveryChart.stop') },
                ...RECOVERY_KEYS.slice(1).map((key) => ({
                    value: RECOVERY_TIMES_S[key],
                    label: t(`recoveryChart.${key}`),
                })),
            ]}
            yTicks={hasValues ? undefined : []}
            yUnit={t('units.beatsPerMinute')}
            formatX={(seconds) => formatCountdown(seconds * 1000)}
        />
    );
}

/** The four heart rates of a recovery, as figures. */
export function RecoveryFigures({ heartRates }: Pick<RecoveryCurve, 'heartRates'>): ReactElement {
    const { t } = useTranslation();
    return (
        <MetricGrid columnCount={RECOVERY_KEYS.length}>
            {RECOVERY_KEYS.map((key) => (
                <Metric
                    key={key}
                    label={t(`recoveryChart.${key}`)}
                    value={formatNumber(heartRates[key])}
                />
            ))}
        </MetricGrid>
    );
}
