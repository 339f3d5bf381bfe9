import { router, useLocalSearchParams } from 'expo-router';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useIsHistoryComplete } from '@/hooks/use-history';
import { useHorses } from '@/hooks/use-records';
import { FirstSyncState } from '@/screens/shared/first-sync-state';
import { canAddToHorse } from '@/screens/shared/horse-options';

import { ReportBuilder } from './report-builder';

/** `?horseId=` preselects a horse. */
export function ReportBuilderScreen(): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'builder' });
    const { horseId } = useLocalSearchParams<{ horseId?: string }>();
    const isHistoryComplete = useIsHistoryComplete();
    const horses = useHorses().filter(canAddToHorse);

    if (isHistoryComplete && horses.length > 0) {
        const initialHorse =
            horses.length === 1 ? horses[0] : horses.find(({ id }) => id === horseId);
        return <ReportBuilder horses={horses} initialHorse={initialHorse} />;
    }
    return (
        <Screen navigation="close" title={t('title')}>
            {isHistoryComplete ? (
                <EmptyState
                    icon={ChessKnight}
                    title={t('noHorsesTitle')}
                    message={t('noHorsesMessage')}
                    action={{
                        label: t('addHorse'),
                        icon: Plus,
                        onPress: () => router.push('/horses/new'),
                    }}
                />
            ) : (
                <FirstSyncState loadingMessage={t('loading')} />
            )}
        </Screen>
    );
}
