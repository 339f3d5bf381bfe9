import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import {
    HStack,
    Notice,
    PageHeading,
    PendingCloud,
    ScoreRing,
    Text,
    Touchable,
    VStack,
} from '@/components';
import { useHorseStatus } from '@/hooks/use-horse-status';
import { usePermissions } from '@/hooks/use-permissions';
import { usePendingState } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import { describeHorse, formatNumber, joinFacts } from '@/locale';
import type { HorseStatus } from '@/metrics/horse-status';
import { HorseBadges } from '@/screens/shared/horse-badges';

interface ReadinessButtonProps {
    horse: Horse;
    status: HorseStatus | null;
}

function ReadinessButton({ horse, status }: ReadinessButtonProps): ReactElement {
    const { t } = useTranslation(['history', 'horses']);
    const score = status?.score ?? null;
    const isEstimate = status?.isScoreEstimated ?? false;
    return (
        <Touchable
            aria-label={t(isEstimate ? 'header.openEstimate' : 'header.openReadiness', {
                score: formatNumber(score),
            })}
            onPress={() => router.push(`/horses/${horse.id}/readiness`)}
        >
            <VStack gap={1} align="center">
                <ScoreRing score={score} label={t('horses:card.readiness')} />
                <Text variant="caption" color="textMuted">
                    {t(isEstimate ? 'horses:card.estimate' : 'horses:card.readiness')}
                </Text>
            </VStack>
        </Touchable>
    );
}

function RestrictionNotice({ horse }: { horse: Horse }): ReactElement | null {
    const { t } = useTranslation(['history', 'horses']);
    const { canManageStable } = usePermissions();
    if (horse.archived) return <Notice icon={Archive} message={t('header.archived')} />;
    if (!horse.isReadOnly) return null;
    const action = {
        label: t('horses:plan.seePlans'),
        onPress: () => router.push('/settings/plans'),
    };
    return (
        <Notice
            tone="warning"
            icon={Lock}
            message={t('header.readOnly')}
            action={canManageStable ? action : undefined}
        />
    );
}

export function HorseHeading({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('history');
    const today = useToday();
    const status = useHorseStatus(horse);
    const pendingState = usePendingState('horses', horse.id);
    const { canReadHistory } = usePermissions();
    const ownerCount = horse.ownerIds.length;
    return (
        <>
            <PageHeading
                title={horse.name}
                subtitle={joinFacts(
                    describeHorse(horse, today),
                    ownerCount > 0 && t('header.owners', { count: ownerCount }),
                )}
                right={
                    <HStack gap={2}>
                        <PendingCloud state={pendingState} />
                        {canReadHistory(horse) && !horse.archived && (
                            <ReadinessButton horse={horse} status={status} />
                        )}
                    </HStack>
                }
            />
            <HorseBadges horse={horse} status={status} />
            <RestrictionNotice horse={horse} />
        </>
    );
}
