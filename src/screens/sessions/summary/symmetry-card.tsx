import uniq from 'lodash/uniq';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import { Badge, Card, CardHeading, Notice, Text } from '@/components';
import { formatNumber, getSexContext } from '@/locale';
import { isEarlierSession } from '@/metrics/bests';
import {
    CONSECUTIVE_SESSION_THRESHOLD_PERCENT,
    getDecidingComparison,
    getSymmetryCoverage,
    getSymmetryFlag,
    type PairCoverage,
    type SymmetryFlag,
} from '@/metrics/strides';
import type { Limb, LimbPair, SymmetryAssessment } from '@/metrics/types';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

import { FingerprintGrid } from './fingerprint-grid';

type Coverage = Record<LimbPair, PairCoverage>;

interface SymmetryBadgeProps {
    indexPercent: number | null;
    flag: SymmetryFlag | null;
    /** `null` until the details have loaded. */
    coverage: Coverage | null;
}

function SymmetryBadge({ indexPercent, flag, coverage }: SymmetryBadgeProps): ReactElement {
    const { t } = useTranslation('summary');
    if (indexPercent === null) return <Badge label={t('symmetry.notAssessed')} />;
    const percent = formatNumber(indexPercent);
    if (flag !== null) return <Badge tone="danger" label={t('symmetry.flagged', { percent })} />;
    if (indexPercent > CONSECUTIVE_SESSION_THRESHOLD_PERCENT)
        return <Badge tone="warning" label={t('symmetry.elevated', { percent })} />;
    // Two clipped limbs look symmetric, so "even" needs to know that load was assessed.
    if (coverage === null) return <Badge label={t('symmetry.difference', { percent })} />;
    if (Object.values(coverage).includes('loadSaturated'))
        return <Badge label={t('symmetry.contactOnly', { percent })} />;
    return <Badge tone="success" label={t('symmetry.even', { percent })} />;
}

interface VetAdviceProps {
    flag: SymmetryFlag;
    limb: Limb;
    assessment: SymmetryAssessment | null;
    horse: Horse | null;
}

function VetAdvice({ flag, limb, assessment, horse }: VetAdviceProps): ReactElement {
    const { t } = useTranslation(['summary', 'common']);
    const limbName = t(`common:limb.${limb}`).toLowerCase();
    const measure = assessment ? getDecidingComparison(assessment).measure : 'unknownMeasure';
    const sentences = [
        measure === 'load'
            ? t('symmetry.load', { limb: limbName, context: getSexContext(horse?.sex ?? null) })
            : t(`symmetry.${measure}`, { limb: limbName }),
        flag === 'consecutive' && t('symmetry.consecutive'),
        t('symmetry.notDiagnosis'),
    ];
    return (
        <Notice
            isInset
            tone="danger"
            icon={Stethoscope}
            message={
                <>
                    {sentences.filter(Boolean).join(' ')}{' '}
                    <Text variant="label">{t('symmetry.vet')}</Text>
                </>
            }
        />
    );
}

function CoverageNotes({
    coverage,
    hasSensors,
}: {
    coverage: Coverage;
    hasSensors: boolean;
}): ReactElement | null {
    const { t } = useTranslation('summary');
    const pairNotes = (['fore', 'hind'] as const).flatMap((pair) => {
        const pairCoverage = coverage[pair];
        return pairCoverage === 'assessed'
            ? []
            : t(`symmetry.coverage.${pairCoverage}`, { pair: t(`symmetry.pair.${pair}`) });
    });
    if (pairNotes.length === 0) return null;
    return (
        <Text variant="detail" color="textMuted">
            {hasSensors ? pairNotes.join('\n') : t('symmetry.noSensors')}
        </Text>
    );
}

interface SymmetryCardProps {
    session: Session;
    horse: Horse | null;
    /** The horse's sessions, oldest first; empty when the phone has only part of them. */
    history: Session[];
    trace: SessionTrace | null;
}

export function SymmetryCard({ session, horse, history, trace }: SymmetryCardProps): ReactElement {
    const { t } = useTranslation('summary');
    const { symmetryIndex, symmetryLimb } = session.metrics;
    const earlierSessions = history.filter((other) => isEarlierSession(other, session));
    const indexHistory = [...earlierSessions, session].map(({ metrics }) => metrics.symmetryIndex);
    const flag = symmetryIndex === null ? null : getSymmetryFlag(indexHistory);
    const assessment = trace?.breakdown.symmetry ?? null;
    const recordedLimbs = uniq(trace?.recording.strides.map((stride) => stride.limb));
    const coverage = trace && getSymmetryCoverage(assessment, recordedLimbs);
    return (
        <Card>
            <CardHeading
                title={t('symmetry.title')}
                right={
                    <SymmetryBadge indexPercent={symmetryIndex} flag={flag} coverage={coverage} />
                }
            />
            {flag && symmetryLimb && (
                <VetAdvice flag={flag} limb={symmetryLimb} assessment={assessment} horse={horse} />
            )}
            {coverage && (
                <CoverageNotes coverage={coverage} hasSensors={recordedLimbs.length > 0} />
            )}
            {assessment && (
                <FingerprintGrid
                    assessment={assessment}
                    horse={horse}
                    earlierSessions={earlierSessions}
                />
            )}
        </Card>
    );
}
