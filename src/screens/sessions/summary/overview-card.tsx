import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Card, Metric, MetricGrid, TrackMap } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTrack } from '@/hooks/use-records';
import {
    formatDuration,
    formatElapsed,
    formatMeasuredTime,
    formatNumber,
    measureHeartRate,
    measureTime,
} from '@/locale';
import { HEADLINE_DISTANCE_M } from '@/metrics/constants';
import { getSessionLoad, isLoadIncomplete } from '@/metrics/load';
import { selectSectionals } from '@/metrics/sectionals';
import { findTimedDistance } from '@/metrics/timed-distances';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

import { filterEffortSectionals } from './sectional-groups';

type Figure = Parameters<typeof Metric>[0];

/** The session's figures in reading order, led by its fastest effort when it has one. */
function useFigures(session: Session): Figure[] {
    const { t } = useTranslation(['summary', 'common']);
    const format = useFormat();
    const { metrics, gapIntensity } = session;
    const load = {
        label: t(isLoadIncomplete(session) ? 'overview.incompleteLoad' : 'overview.load'),
        value: formatNumber(getSessionLoad(session)),
    };
    if (session.entryMethod === 'manual') {
        const intensity =
            gapIntensity === null ? formatNumber(null) : t(`common:intensity.zone${gapIntensity}`);
        return [
            { label: t('overview.time'), value: formatDuration(metrics.durationMs) },
            { label: t('overview.intensity'), value: intensity },
            load,
        ];
    }

    const totalTime = { label: t('overview.totalTime'), value: formatElapsed(metrics.durationMs) };
    const peakHr = { label: t('overview.peakHr'), ...measureHeartRate(metrics.peakHr) };
    if (metrics.distanceM === null) return [totalTime, peakHr, load];

    const totalDistance = {
        label: t('overview.totalDistance'),
        ...format.measureDistance(metrics.distanceM),
    };
    const topSpeed = { label: t('overview.topSpeed'), ...format.measureSpeed(metrics.topSpeedMs) };
    if (metrics.fastestEffortDurationS === null)
        return [totalTime, topSpeed, peakHr, totalDistance, load];

    const headlineDistanceM = HEADLINE_DISTANCE_M[format.units];
    const closingTime = findTimedDistance(metrics.closingTimes, headlineDistanceM);
    return [
        {
            // The title rounds the distance, so the label names the one that was timed.
            label: t('overview.effortTime', {
                distance: format.formatDistance(metrics.fastestEffortDistanceM),
            }),
            ...measureTime(metrics.fastestEffortDurationS),
        },
        topSpeed,
        peakHr,
        {
            label: t('overview.last', { distance: format.formatDistance(headlineDistanceM) }),
            value: formatMeasuredTime(closingTime),
            unit: measureTime(closingTime?.rawS ?? null).unit,
        },
        {
            label: t('overview.longestStride'),
            ...format.measureStrideLength(metrics.longestStrideM),
        },
        load,
        totalTime,
        totalDistance,
        { label: t('overview.fastWork'), ...format.measureDistance(metrics.fastWorkDistanceM) },
    ];
}

export function OverviewCard({
    session,
    trace,
}: {
    session: Session;
    trace: SessionTrace | null;
}): ReactElement {
    const { t } = useTranslation('summary');
    const { units } = useFormat();
    const track = useTrack(session.trackId);
    const figures = useFigures(session);
    return (
        <Card>
            {trace && session.metrics.distanceM !== null && (
                <TrackMap
                    label={t('overview.map')}
                    height={150}
                    track={track}
                    trace={trace.samples}
                    sectionals={filterEffortSectionals(
                        selectSectionals(trace.breakdown, units),
                        trace.fastestEffort,
                    )}
                    positionTimeMs={trace.fastestEffort?.finishTimeMs ?? 'last'}
                />
            )}
            <MetricGrid>
                {figures.map((figure) => (
                    <Metric key={figure.label} {...figure} />
                ))}
            </MetricGrid>
        </Card>
    );
}
