import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import {
    Card,
    CardHeading,
    RecoveryChart,
    RecoveryFigures,
    ScoreRing,
    Text,
    type ChartPoint,
} from '@/components';
import { formatMeasurement, formatNumber, getSexContext, measureHeartRate } from '@/locale';
import { RECOVERY_DURATION_MS } from '@/metrics/constants';
import { getComparableRecoveryScore } from '@/metrics/recovery';
import type { RecoveryHeartRates } from '@/metrics/types';
import { getUsualRecovery } from '@/metrics/usual-recovery';
import { filterByTime, type SessionTrace } from '@/screens/shared/use-session-trace';

/** A score within this many points of the horse's usual counts as usual. */
const USUAL_SCORE_TOLERANCE = 2;

function getRecoveryCurve(trace: SessionTrace | null): ChartPoint[] | undefined {
    const originTimeMs = trace?.breakdown.recoveryOriginTimeMs ?? null;
    if (trace === null || originTimeMs === null) return undefined;
    const range = { startTimeMs: originTimeMs, endTimeMs: originTimeMs + RECOVERY_DURATION_MS };
    return filterByTime(trace.allSamples, range).map(({ timeMs, hr }) => ({
        x: (timeMs - originTimeMs) / 1000,
        y: hr,
    }));
}

function compareScores(score: number, usualScore: number): 'faster' | 'slower' | 'same' {
    if (Math.abs(score - usualScore) <= USUAL_SCORE_TOLERANCE) return 'same';
    return score > usualScore ? 'faster' : 'slower';
}

function OriginNote({ afterStop }: { afterStop: RecoveryHeartRates | null }): ReactElement {
    const { t } = useTranslation('summary');
    const heartRates = afterStop && [afterStop.s30, afterStop.s60, afterStop.s120, afterStop.s240];
    return (
        <Text variant="caption" color="textMuted">
            {t('recovery.fromWorkEnd')}
            {heartRates &&
                ` ${t('recovery.afterStop', { values: heartRates.map((bpm) => formatNumber(bpm)).join(', ') })}`}
        </Text>
    );
}

interface RecoveryCardProps {
    session: Session;
    horse: Horse | null;
    /** The horse's sessions; empty when the phone has only part of them. */
    history: Session[];
    trace: SessionTrace | null;
}

export function RecoveryCard({ session, horse, history, trace }: RecoveryCardProps): ReactElement {
    const { t } = useTranslation('summary');
    const { recoveryHr, recoveryScore, recoveryOrigin, peakHr } = session.metrics;
    if (Object.values(recoveryHr).every((bpm) => bpm === null)) {
        return (
            <Card>
                <CardHeading title={t('recovery.title')} subtitle={t('recovery.missing')} />
            </Card>
        );
    }
    const isComparable = getComparableRecoveryScore(session.metrics) !== null;
    const usual = isComparable ? getUsualRecovery(history, session) : null;
    const isFromWorkEnd = recoveryOrigin === 'hardWorkEnd';

    function getSubtitle(): string {
        if (recoveryScore === null) return t('recovery.noScore');
        if (!isComparable) return t('recovery.tooEasy');
        if (usual === null || usual.score === null) {
            return t('recovery.fromPeak', { peakHr: formatMeasurement(measureHeartRate(peakHr)) });
        }
        return t(`recovery.${compareScores(recoveryScore, usual.score)}`, {
            context: getSexContext(horse?.sex ?? null),
        });
    }

    return (
        <Card>
            <CardHeading
                title={t('recovery.title')}
                subtitle={getSubtitle()}
                right={<ScoreRing score={recoveryScore} label={t('recovery.score')} />}
            />
            <RecoveryChart
                heartRates={recoveryHr}
                peakHr={peakHr}
                curve={getRecoveryCurve(trace)}
                comparison={usual}
                originLabel={isFromWorkEnd ? t('recovery.workEnd') : undefined}
            />
            <RecoveryFigures heartRates={recoveryHr} />
            {isFromWorkEnd && (
                <OriginNote afterStop={trace?.breakdown.recoveryHrAfterStop ?? null} />
            )}
        </Card>
    );
}
