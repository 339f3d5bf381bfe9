import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components';
import { useUser } from '@/hooks/use-account';
import { useSignOut } from '@/hooks/use-sign-out';

/** Stands in for Settings while the user has no stable, and so no tabs. */
export function AccountMenu(): ReactElement {
    const { t } = useTranslation(['setup', 'auth']);
    const user = useUser();
    const signOut = useSignOut();
    return (
        <ActionMenu
            title={t('accountMenu')}
            subtitle={user?.email}
            actions={[
                {
                    label: t('accountSettings'),
                    icon: UserRound,
                    onPress: () => router.push('/settings/account'),
                },
                { label: t('auth:signOut.action'), icon: LogOut, onPress: () => void signOut() },
            ]}
        />
    );
}
