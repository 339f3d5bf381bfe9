import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { EmptyState, goBack, LoadingState, Screen } from '@/components';
import { useHorse, useIsStableLoaded } from '@/hooks/use-records';

/** Renders `component` for the route's `horseId`, or the state that prevents it. */
export function HorseRoute({
    component: Component,
}: {
    component: ComponentType<{ horse: Horse }>;
}): ReactElement {
    const { t } = useTranslation(['horses', 'common']);
    const { horseId } = useLocalSearchParams<{ horseId: string }>();
    const horse = useHorse(horseId);
    const isStableLoaded = useIsStableLoaded();
    if (horse !== null) return <Component key={horse.id} horse={horse} />;
    return (
        <Screen>
            {isStableLoaded ? (
                <EmptyState
                    icon={SearchX}
                    title={t('missing.title')}
                    message={t('missing.message')}
                    action={{ label: t('common:notFound.back'), onPress: goBack }}
                />
            ) : (
                <LoadingState />
            )}
        </Screen>
    );
}
