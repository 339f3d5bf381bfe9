import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useServices } from '@/runtime/runtime-provider';

export function NotificationPermissionNotice(): ReactElement | null {
    const { t } = useTranslation(['settings', 'common']);
    const { push, lifecycle } = useServices();
    const { data: permission, refetch } = useQuery({
        queryKey: ['notificationPermission'],
        queryFn: () => push.getPermission(),
        gcTime: 0,
    });

    // The user may change the permission in the system settings and come back.
    useEffect(() => lifecycle.onForegroundChange(() => void refetch()), [lifecycle, refetch]);

    async function requestPermission(): Promise<void> {
        await push.register();
        await refetch();
    }

    if (permission === undefined || permission === 'granted') return null;
    const canRequest = permission !== 'blocked';
    const action = canRequest
        ? { label: t('notifications.allow'), onPress: requestPermission }
        : { label: t('common:actions.openSettings'), onPress: lifecycle.openSettings };
    return (
        <Notice
            tone="warning"
            icon={BellOff}
            message={t(canRequest ? 'notifications.permissionNeeded' : 'notifications.blocked')}
            action={action}
        />
    );
}
