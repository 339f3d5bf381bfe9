import type { LucideIcon } from 'lucide-react-native';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { EmptyState, Notice } from '@/components';
import { useIsHistoryComplete } from '@/hooks/use-history';
import { usePermissions } from '@/hooks/use-permissions';
import { FirstSyncState } from '@/screens/shared/first-sync-state';
import { canAddToHorse } from '@/screens/shared/horse-options';

/** Only a `complete` history gives correct totals, trends and bests. */
export type HistoryAccess = 'complete' | 'syncing' | 'hidden';

export function useHistoryAccess(horse: Horse): HistoryAccess {
    const isHistoryComplete = useIsHistoryComplete();
    if (!usePermissions().canReadHistory(horse)) return 'hidden';
    return isHistoryComplete ? 'complete' : 'syncing';
}

interface PartialHistoryProps {
    horse: Horse;
    access: Exclude<HistoryAccess, 'complete'>;
}

export function PartialHistoryState({ horse, access }: PartialHistoryProps): ReactElement {
    const { t } = useTranslation('readiness');
    if (access === 'syncing') return <FirstSyncState loadingMessage={t('loadingHistory')} />;
    const message = t('hiddenMessage', { name: horse.name });
    return <EmptyState icon={Lock} title={t('hiddenTitle')} message={message} />;
}

export function PartialHistoryNotice({
    access,
}: Pick<PartialHistoryProps, 'access'>): ReactElement {
    const { t } = useTranslation('history');
    return <Notice message={t(access === 'syncing' ? 'list.partial' : 'list.ownRidesOnly')} />;
}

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
