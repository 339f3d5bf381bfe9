import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { useHorse, useIsStableLoaded } from '@/hooks/use-records';

import { MissingRecord } from './missing-record';

/** Renders `component` for the route's `horseId`, or the state that prevents it. */
export function HorseRoute({
    component: Component,
}: {
    component: ComponentType<{ horse: Horse }>;
}): ReactElement {
    const { t } = useTranslation('horses');
    const { horseId } = useLocalSearchParams<{ horseId: string }>();
    const horse = useHorse(horseId);
    const isStableLoaded = useIsStableLoaded();
    if (horse !== null) return <Component key={horse.id} horse={horse} />;
    return (
        <MissingRecord
            title={t('missing.title')}
            message={t('missing.message')}
            isLoading={!isStableLoaded}
        />
    );
}
