import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Badge, HStack, PendingCloud, Row } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useRecentHistory } from '@/hooks/use-history';
import { useHorse } from '@/hooks/use-records';
import { usePendingState } from '@/hooks/use-sync';
import { describeWork, formatMeasuredTime, joinFacts } from '@/locale';
import { HEADLINE_DISTANCE_M } from '@/metrics/constants';
import { getSymmetryFlag } from '@/metrics/strides';
import { findTimedDistance } from '@/metrics/timed-distances';

function useIsUneven({ id, horseId, metrics }: Session): boolean {
    const { workload } = useRecentHistory(horseId);
    const rowsToSession = workload.slice(0, workload.findIndex((row) => row.id === id) + 1);
    const indexHistory = rowsToSession.map((row) => row.symmetryIndex);
    return metrics.symmetryIndex !== null && getSymmetryFlag(indexHistory) !== null;
}

export function FinishedSessionRow({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation('live');
    const format = useFormat();
    const horse = useHorse(session.horseId);
    const pendingState = usePendingState('sessions', session.id);
    const isUneven = useIsUneven(session);

    const closingDistanceM = HEADLINE_DISTANCE_M[format.units];
    const closingTime = findTimedDistance(session.metrics.closingTimes, closingDistanceM);
    const closingText =
        closingTime && t(`closingTime.${format.units}`, { time: formatMeasuredTime(closingTime) });

    return (
        <Row
            title={horse?.name ?? ''}
            subtitle={joinFacts(describeWork(session, format), closingText)}
            right={
                <HStack gap={2}>
                    {isUneven && <Badge tone="danger" label={t('uneven')} />}
                    <PendingCloud state={pendingState} />
                </HStack>
            }
            onPress={() => router.push(`/sessions/${session.id}`)}
        />
    );
}
