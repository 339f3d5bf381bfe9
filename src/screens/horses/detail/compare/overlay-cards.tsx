import round from 'lodash/round';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Card, CardHeading, ChartLegend, LineChart, type ChartPoint } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatCountdown, formatElapsed } from '@/locale';
import { RECOVERY_DURATION_MS, RECOVERY_KEYS, RECOVERY_TIMES_S } from '@/metrics/constants';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

import { createFigureFormat } from '../figure-format';
import { mapPair, type Pair } from './comparison';
import { SESSION_COLORS } from './comparison-table';
import { buildOverlay } from './overlay';

const RECOVERY_TICK_TIMES_MS = [0, 60_000, 120_000, RECOVERY_DURATION_MS];

interface OverlayChartProps {
    title: string;
    kind: 'topSpeed' | 'heartRate';
    /** With y in SI units. */
    curves: Pair<ChartPoint[]>;
    sessionLabels: Pair<string>;
    /** Ascending. The first and the last are the bounds of the axis. */
    tickValues: number[];
    formatX: (x: number) => string;
    isSmooth?: boolean;
}

function hasValues(curves: Pair<ChartPoint[]>): boolean {
    return curves.some((points) => points.some(({ y }) => y !== null));
}

function OverlayChart(props: OverlayChartProps): ReactElement {
    const { title, kind, curves, sessionLabels, tickValues, formatX, isSmooth } = props;
    const { t } = useTranslation('history');
    const { factor, unit, formatValue } = createFigureFormat(kind, useFormat());
    const [first, second] = sessionLabels;
    return (
        <>
            <ChartLegend
                items={sessionLabels.map((label, index) => ({
                    label,
                    color: SESSION_COLORS[index],
                }))}
            />
            <LineChart
                label={t('compare.curveDescription', { figure: title, first, second })}
                series={curves.map((points, index) => ({
                    points: points.map(({ x, y }) => ({ x, y: y === null ? null : y * factor })),
                    color: SESSION_COLORS[index],
                    markers: isSmooth ? 'all' : undefined,
                    isSmooth,
                    formatValue: (y) => formatValue(y / factor),
                }))}
                xDomain={[tickValues[0], tickValues[tickValues.length - 1]]}
                xTicks={tickValues.map((value) => ({ value, label: formatX(value) }))}
                formatX={formatX}
                yUnit={unit}
            />
        </>
    );
}

interface EffortCardsProps {
    traces: Pair<SessionTrace>;
    sessionLabels: Pair<string>;
}

/** One card each for speed and heart rate, when either session measured it. */
export function EffortCards({ traces, sessionLabels }: EffortCardsProps): ReactElement[] {
    const { t } = useTranslation('history');
    const format = useFormat();
    const [firstTrace, secondTrace] = traces;
    const { axis, curves } = useMemo(
        () => buildOverlay([firstTrace, secondTrace]),
        [firstTrace, secondTrace],
    );
    const minX = Math.min(...curves.map((curve) => curve.at(0)?.x ?? 0));
    const maxX = Math.max(0, ...curves.map((curve) => curve.at(-1)?.x ?? 0));

    function formatX(x: number): string {
        if (axis === 'time') return formatElapsed(x);
        const distanceM = round(-x, -1);
        if (distanceM === 0) return t('compare.finish');
        return t('compare.toFinish', { distance: format.formatDistance(distanceM) });
    }

    const charts = [
        { title: t('compare.speed'), kind: 'topSpeed', key: 'speedMs' },
        { title: t('compare.heartRate'), kind: 'heartRate', key: 'hr' },
    ] as const;
    return charts.flatMap(({ title, kind, key }) => {
        const points = mapPair(curves, (curve) => curve.map(({ x, [key]: y }) => ({ x, y })));
        if (!hasValues(points)) return [];
        return (
            <Card key={key} gap={2}>
                <CardHeading
                    title={title}
                    subtitle={t(axis === 'time' ? 'compare.byTime' : 'compare.byDistance')}
                />
                <OverlayChart
                    title={title}
                    kind={kind}
                    curves={points}
                    sessionLabels={sessionLabels}
                    tickValues={[minX, (minX + maxX) / 2, maxX]}
                    formatX={formatX}
                />
            </Card>
        );
    });
}

interface RecoveryOverlayProps {
    sessions: Pair<Session>;
    sessionLabels: Pair<string>;
}

/** Reads only the session summaries, so it works offline. */
export function RecoveryOverlay({
    sessions,
    sessionLabels,
}: RecoveryOverlayProps): ReactElement | null {
    const { t } = useTranslation('history');
    const curves = mapPair(sessions, ({ metrics: { peakHr, recoveryHr } }) => [
        { x: 0, y: peakHr },
        ...RECOVERY_KEYS.map((key) => ({ x: RECOVERY_TIMES_S[key] * 1000, y: recoveryHr[key] })),
    ]);
    if (!hasValues(curves)) return null;
    return (
        <OverlayChart
            isSmooth
            title={t('figure.recovery')}
            kind="heartRate"
            curves={curves}
            sessionLabels={sessionLabels}
            tickValues={RECOVERY_TICK_TIMES_MS}
            formatX={(x) => (x === 0 ? t('compare.peakHr') : formatCountdown(x))}
        />
    );
}
