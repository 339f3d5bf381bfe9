import round from 'lodash/round';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartLegend, HStack, LineChart, type Series } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatElapsed, formatMeasurement, formatNumber, measureHeartRate } from '@/locale';
import type { Sample, SessionMetrics } from '@/metrics/types';

/** Fixed, and high enough that a galloping heart rate stays below the speed line. */
const HEART_RATE_DOMAIN_BPM: [number, number] = [20, 280];

interface SpeedChartProps extends Pick<ComponentProps<typeof LineChart>, 'bands'> {
    /** Not empty. With `xAxis` of `distance`, each has a `distanceM`. */
    samples: Sample[];
    metrics: Pick<SessionMetrics, 'topSpeedMs' | 'peakHr'>;
    xAxis: 'time' | 'distance';
    /** Shown beside the legend. */
    right?: ReactElement | false;
}

/** Speed against the axis and heart rate on its own scale; heart rate takes the axis when alone. */
export function SpeedChart({
    samples,
    metrics,
    xAxis,
    bands,
    right,
}: SpeedChartProps): ReactElement {
    const { t } = useTranslation(['summary', 'common']);
    const format = useFormat();
    const startDistanceM = samples[0].distanceM ?? 0;
    const getX = ({ timeMs, distanceM }: Sample): number =>
        xAxis === 'time' ? timeMs : (distanceM ?? 0) - startDistanceM;
    const formatX = (x: number): string =>
        xAxis === 'time' ? formatElapsed(x) : format.formatDistance(round(x, -1));
    const [firstX, lastX] = [getX(samples[0]), getX(samples[samples.length - 1])];
    const hasHeartRate = samples.some(({ hr }) => hr !== null);
    const hasSpeed = samples.some(({ speedMs }) => speedMs !== null);

    const speedSeries: Series & { label: string } = {
        label: t('chart.speed'),
        color: 'chartPrimary',
        points: samples.map((sample) => ({
            x: getX(sample),
            y: sample.speedMs === null ? null : format.convertSpeed(sample.speedMs),
        })),
        formatValue: (speed) => `${formatNumber(speed, 1)} ${format.speedUnit}`,
    };
    const heartRateSeries: Series & { label: string } = {
        label: t('chart.heartRate'),
        color: 'heartRate',
        points: samples.map((sample) => ({ x: getX(sample), y: sample.hr })),
        ownDomain: hasSpeed ? HEART_RATE_DOMAIN_BPM : undefined,
        formatValue: (bpm) => formatMeasurement(measureHeartRate(bpm)),
    };
    const series = [...(hasSpeed ? [speedSeries] : []), ...(hasHeartRate ? [heartRateSeries] : [])];

    return (
        <>
            <HStack gap={2} justify="space-between" isWrapping>
                <ChartLegend
                    items={series.map(({ label, color = 'text' }) => ({ label, color }))}
                />
                {right}
            </HStack>
            <LineChart
                label={t('chart.description', {
                    topSpeed: format.formatSpeed(metrics.topSpeedMs),
                    peakHr: formatMeasurement(measureHeartRate(metrics.peakHr)),
                })}
                height={156}
                series={series}
                bands={bands}
                formatX={formatX}
                xDomain={[firstX, lastX]}
                xTicks={[firstX, (firstX + lastX) / 2, lastX].map((value) => ({
                    value,
                    label: formatX(value),
                }))}
                yUnit={hasSpeed ? format.speedUnit : t('common:units.beatsPerMinute')}
            />
        </>
    );
}
