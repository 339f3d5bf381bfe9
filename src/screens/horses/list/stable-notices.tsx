import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useIsHistoryComplete } from '@/hooks/use-history';
import { usePermissions } from '@/hooks/use-permissions';
import { useHorses, useStable } from '@/hooks/use-records';

export function StableNotices(): ReactElement {
    const { t } = useTranslation('horses');
    const { canManageStable } = usePermissions();
    const isHistoryComplete = useIsHistoryComplete();
    const isPastDue = useStable()?.entitlement?.planStatus === 'past_due';
    const readOnlyCount = useHorses().filter((horse) => horse.isReadOnly && !horse.archived).length;
    const action = { label: t('plan.seePlans'), onPress: () => router.push('/settings/plans') };
    return (
        <>
            {isPastDue && (
                <Notice
                    tone="warning"
                    title={t('plan.pastDueTitle')}
                    message={t('plan.pastDueMessage')}
                    action={action}
                />
            )}
            {canManageStable && readOnlyCount > 0 && (
                <Notice
                    icon={Lock}
                    message={t('plan.overLimit', { count: readOnlyCount })}
                    action={action}
                />
            )}
            {!isHistoryComplete && <Notice icon={RefreshCw} message={t('list.loadingHistory')} />}
        </>
    );
}
