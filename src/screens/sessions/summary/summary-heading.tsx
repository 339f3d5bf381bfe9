import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Badge, HStack, PageHeading, PendingCloud } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTrack } from '@/hooks/use-records';
import { usePendingState } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import { describeWork, formatSessionStart, joinFacts } from '@/locale';
import { getNewBests } from '@/metrics/bests';

/** `history` is the horse's sessions; empty when the phone has only part of them. */
export function SummaryHeading({
    session,
    history,
}: {
    session: Session;
    history: Session[];
}): ReactElement {
    const { t } = useTranslation('summary');
    const format = useFormat();
    const today = useToday();
    const track = useTrack(session.trackId);
    const pendingState = usePendingState('sessions', session.id);
    const { distancesM, isRecoveryBest } = getNewBests(session, history, format.units);
    const bestLabels = [
        ...distancesM.map((distanceM) =>
            t('best.distance', { distance: format.formatDistance(distanceM) }),
        ),
        ...(isRecoveryBest ? [t('best.recovery')] : []),
    ];
    const badges = bestLabels.map((label) => (
        <Badge key={label} tone="info" icon={Trophy} label={label} />
    ));
    return (
        <>
            <PageHeading
                title={describeWork(session, format)}
                subtitle={joinFacts(
                    formatSessionStart(session, today),
                    track?.name,
                    session.weather && format.formatTemperature(session.weather.tempC),
                )}
                right={
                    <HStack gap={2}>
                        {badges.length === 1 && badges}
                        <PendingCloud state={pendingState} />
                    </HStack>
                }
            />
            {badges.length > 1 && (
                <HStack gap={1} isWrapping>
                    {badges}
                </HStack>
            )}
        </>
    );
}
