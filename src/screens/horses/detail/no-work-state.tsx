import type { LucideIcon } from 'lucide-react-native';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { EmptyState } from '@/components';
import { canAddToHorse } from '@/screens/shared/horse-options';

interface NoWorkStateProps {
    horse: Horse;
    icon: LucideIcon;
    title: string;
    message: string;
    /** Also offers to log work without sensors. */
    canLogWork?: boolean;
}

/** An empty state that a recording would fill. */
export function NoWorkState({ horse, canLogWork, ...stateProps }: NoWorkStateProps): ReactElement {
    const { t } = useTranslation('history');
    if (!canAddToHorse(horse)) return <EmptyState {...stateProps} message={undefined} />;
    const logWorkAction = {
        label: t('menu.logWork'),
        onPress: () => router.push(`/log-work?horseId=${horse.id}`),
    };
    return (
        <EmptyState
            {...stateProps}
            action={{
                label: t('menu.record'),
                icon: Play,
                onPress: () => router.push(`/record?horseId=${horse.id}`),
            }}
            secondaryAction={canLogWork ? logWorkAction : undefined}
        />
    );
}
