import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';

/** For a session that is not on the board. `isSynced` means that its summary is on this phone. */
export function EndedState({
    sessionId,
    isSynced,
}: {
    sessionId: string;
    isSynced: boolean;
}): ReactElement {
    const { t } = useTranslation('live');
    const state = isSynced ? 'finished' : 'gone';
    const action = isSynced
        ? { label: t('horse.openSummary'), onPress: () => router.replace(`/sessions/${sessionId}`) }
        : { label: t('horse.backToLive'), onPress: () => router.dismissTo('/live') };

    return (
        <EmptyState
            icon={Flag}
            title={t(`horse.${state}Title`)}
            message={t(`horse.${state}Message`)}
            action={action}
        />
    );
}
