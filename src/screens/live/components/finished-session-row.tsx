import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Badge, HStack, PendingCloud, Row } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useRecentHistory } from '@/hooks/use-history';
import { useHorse } from '@/hooks/use-records';
import { usePendingState } from '@/hooks/use-sync';
import { formatDuration, joinFacts } from '@/locale';
import { findTimedDistance } from '@/metrics/bests';
import { getSymmetryFlag } from '@/metrics/strides';

import { formatMeasuredTime } from '../figures';

/** The last 600 m, or the last 3 furlongs. */
const CLOSING_SECTIONAL_COUNT = 3;

function useIsUneven({ id, horseId, metrics }: Session): boolean {
    const { workload } = useRecentHistory(horseId);
    const rowsToSession = workload.slice(0, workload.findIndex((row) => row.id === id) + 1);
    const indexHistory = rowsToSession.map((row) => row.symmetryIndex);
    return metrics.symmetryIndex !== null && getSymmetryFlag(indexHistory) !== null;
}

export function FinishedSessionRow({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation(['live', 'common']);
    const format = useFormat();
    const horse = useHorse(session.horseId);
    const pendingState = usePendingState('sessions', session.id);
    const isUneven = useIsUneven(session);

    const { distanceM, durationMs, closingTimes } = session.metrics;
    const closingTime = findTimedDistance(
        closingTimes,
        CLOSING_SECTIONAL_COUNT * format.sectionalLengthM,
    );
    const amount =
        distanceM === null ? formatDuration(durationMs) : format.formatDistance(distanceM);
    const detail = closingTime
        ? t('closingTime', {
              distance: format.formatDistance(closingTime.distanceM),
              time: formatMeasuredTime(closingTime),
          })
        : t(`common:workType.${session.workType}`).toLowerCase();

    return (
        <Row
            title={horse?.name ?? ''}
            subtitle={joinFacts(amount, detail)}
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
