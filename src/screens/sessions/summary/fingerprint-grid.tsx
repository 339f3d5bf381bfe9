import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import { HoofFingerprint, MetricGrid, Text, VStack } from '@/components';
import { useSessionDetails } from '@/hooks/use-session-details';
import { formatNumber, getSexContext, joinFacts } from '@/locale';
import { getUsualCurves } from '@/metrics/strides';
import type { LimbFingerprint, SymmetryAssessment } from '@/metrics/types';

/** Loads the three assessments that `getUsualCurves` needs. Any that cannot load is left out. */
function useEarlierAssessments(earlierSessions: Session[]): SymmetryAssessment[] {
    const assessedSessions = earlierSessions.filter(
        ({ metrics }) => metrics.symmetryIndex !== null,
    );
    const queries = [
        useSessionDetails(assessedSessions.at(-3)?.id),
        useSessionDetails(assessedSessions.at(-2)?.id),
        useSessionDetails(assessedSessions.at(-1)?.id),
    ];
    return queries.flatMap((query) => query.data?.breakdown.symmetry ?? []);
}

interface FingerprintGridProps {
    assessment: SymmetryAssessment;
    horse: Horse | null;
    /** Oldest first. */
    earlierSessions: Session[];
}

export function FingerprintGrid({
    assessment,
    horse,
    earlierSessions,
}: FingerprintGridProps): ReactElement {
    const { t } = useTranslation(['summary', 'common']);
    const usualCurves = getUsualCurves(assessment, useEarlierAssessments(earlierSessions));
    const curves = [
        ...assessment.fingerprints.flatMap(({ rings }) => rings),
        ...Object.values(usualCurves),
    ];
    const maxLoadG = Math.max(...curves.flat());
    const hasUsual = assessment.fingerprints.some(({ limb }) => usualCurves[limb]);

    function renderFingerprint({
        limb,
        rings,
        peakLoadG,
        contactMs,
        isSaturated,
    }: LimbFingerprint): ReactElement {
        const limbName = t(`common:limb.${limb}`);
        const figures = joinFacts(
            t(isSaturated ? 'symmetry.saturatedLoad' : 'symmetry.peakLoad', {
                load: formatNumber(peakLoadG, 1),
            }),
            t('symmetry.contactTime', { contact: formatNumber(contactMs) }),
        );
        return (
            <VStack key={limb} align="center">
                <HoofFingerprint
                    limb={limb}
                    rings={rings}
                    usualCurve={usualCurves[limb]}
                    maxLoadG={maxLoadG}
                    label={t('symmetry.fingerprint', { limb: limbName, figures })}
                />
                <Text variant="label">{limbName}</Text>
                <Text variant="caption" color="textMuted" align="center">
                    {figures}
                </Text>
            </VStack>
        );
    }

    return (
        <>
            <MetricGrid columnCount={2}>
                {assessment.fingerprints.map(renderFingerprint)}
            </MetricGrid>
            <Text variant="caption" color="textMuted" align="center">
                {joinFacts(
                    t(`symmetry.basis.${assessment.basis}`, { count: assessment.strideCount }),
                    hasUsual && t('symmetry.usual', { context: getSexContext(horse?.sex ?? null) }),
                )}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
                {t('symmetry.explanation')}
            </Text>
        </>
    );
}
