import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { Button, Screen } from '@/components';
import { useHorseSessions, useHrvReadings } from '@/hooks/use-history';
import { useHorseStatus } from '@/hooks/use-horse-status';
import { useSyncNow } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';
import type { HorseStatus } from '@/metrics/horse-status';
import { canAddToHorse } from '@/screens/shared/horse-options';
import { HorseRoute } from '@/screens/shared/horse-route';
import { PartialHistoryState } from '@/screens/shared/partial-history-state';

import { AboutReadiness } from './about-readiness';
import { AcwrCard } from './acwr-card';
import { DailyLoadCard, HrvCard } from './history-cards';
import { buildReadinessDays } from './readiness-history';
import { FlagNotice, ScoreCard } from './score-card';

function ReadinessCards({ horse, status }: { horse: Horse; status: HorseStatus }): ReactElement {
    const today = useToday();
    const sessions = useHorseSessions(horse.id);
    const readings = useHrvReadings(horse.id);
    const days = useMemo(
        () => buildReadinessDays(sessions, readings, today),
        [sessions, readings, today],
    );
    return (
        <>
            {status.symmetryFlag && <FlagNotice flag={status.symmetryFlag} today={today} />}
            <ScoreCard horse={horse} status={status} today={today} />
            <AcwrCard acwr={status.acwr} days={days} isResting={horse.isResting} />
            <DailyLoadCard days={days} />
            <HrvCard days={days} meanMs={status.hrv.meanMs} />
        </>
    );
}

function HorseReadiness({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('readiness');
    const status = useHorseStatus(horse);
    const syncNow = useSyncNow();
    const hasReading = status !== null && status.hrv.todayMs !== null;
    return (
        <Screen
            title={t('title')}
            right={<AboutReadiness />}
            onRefresh={syncNow}
            footer={
                canAddToHorse(horse) && (
                    <Button
                        variant={hasReading ? 'secondary' : 'primary'}
                        icon={HeartPulse}
                        label={t(hasReading ? 'retakeReading' : 'takeReading')}
                        onPress={() => router.push(`/horses/${horse.id}/hrv`)}
                    />
                )
            }
        >
            {status ? (
                <ReadinessCards horse={horse} status={status} />
            ) : (
                <PartialHistoryState horse={horse} />
            )}
        </Screen>
    );
}

export function ReadinessScreen(): ReactElement {
    return <HorseRoute component={HorseReadiness} />;
}
