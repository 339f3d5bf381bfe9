import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useOutboxEntryCount, useStableContexts } from '@/hooks/use-outbox-entries';

/** Tells a user without a stable that they had one, which was closed or revoked their access. */
export function LeftStableNotice(): ReactElement | null {
    const { t } = useTranslation('setup');
    const hadStable = useStableContexts().length > 0;
    const hasUnsyncedChanges = useOutboxEntryCount() > 0;
    if (!hadStable) {
        return null;
    }
    const syncAction = {
        label: t('leftStable.pendingAction'),
        onPress: () => router.push('/settings/sync'),
    };
    return (
        <Notice
            tone="warning"
            title={t('leftStable.title')}
            message={t('leftStable.message')}
            action={hasUnsyncedChanges ? syncAction : undefined}
        />
    );
}
