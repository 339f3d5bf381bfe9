import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useLiveState, useRecorderState } from '@/hooks/use-recorder';
import { NO_RECORDS, useTrack } from '@/hooks/use-records';
import { formatNumber, measureStrideRate, MISSING_VALUE } from '@/locale';
import { MAX_ACCURACY_M } from '@/metrics/constants';
import { selectSectionals } from '@/metrics/sectionals';
import type { Sectional } from '@/metrics/types';
import { FigureRow, HeartRateFigure, SpeedFigure } from '@/screens/shared/hero-figures';
import { MapCard } from '@/screens/shared/map-card';

import { SectionalTiles } from '../sectional-tiles';

function useSectionals(): Sectional[] {
    const { units } = useFormat();
    return useLiveState(({ metrics }) => (metrics ? selectSectionals(metrics, units) : NO_RECORDS));
}

export function LiveSpeed(): ReactElement {
    return <SpeedFigure speedMs={useLiveState(({ metrics }) => metrics?.speedMs ?? null)} />;
}

export function LiveHeartRate(): ReactElement {
    return <HeartRateFigure bpm={useLiveState((state) => state.heartRateBpm)} />;
}

export function LiveStrides(): ReactElement {
    const { t } = useTranslation('recording');
    const format = useFormat();
    const strideLenM = useLiveState(({ metrics }) => metrics?.strideLenM ?? null);
    const strideRateHz = useLiveState(({ metrics }) => metrics?.strideRateHz ?? null);
    const pair = useLiveState(({ metrics }) => metrics?.balance?.pair ?? 'none');
    const balanceText = useLiveState(({ metrics }) =>
        metrics?.balance
            ? `${formatNumber(metrics.balance.leftPercent)} / ${formatNumber(metrics.balance.rightPercent)}`
            : MISSING_VALUE,
    );
    return (
        <FigureRow>
            <Metric label={t('live.strideLength')} {...format.measureStrideLength(strideLenM)} />
            <Metric label={t('live.strideRate')} {...measureStrideRate(strideRateHz)} />
            <Metric label={t(`live.balance.${pair}`)} value={balanceText} align="right" />
        </FigureRow>
    );
}

export function LiveMap(): ReactElement {
    const track = useTrack(useRecorderState((state) => state.setup?.trackId));
    const hasFix = useLiveState(
        ({ gpsAccuracyM }) => gpsAccuracyM !== null && gpsAccuracyM <= MAX_ACCURACY_M,
    );
    const trace = useLiveState(({ metrics }) => metrics?.trace);
    const distanceM = useLiveState(({ metrics }) => metrics?.distanceM ?? null);
    return (
        <MapCard
            track={track}
            trace={trace}
            sectionals={useSectionals()}
            distanceM={distanceM}
            hasFix={hasFix}
        />
    );
}

export function LiveSectionals(): ReactElement {
    return <SectionalTiles sectionals={useSectionals()} />;
}
