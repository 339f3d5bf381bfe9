import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Row, RowGroup, TabScreen } from '@/components';
import { useMembership, useUser } from '@/hooks/use-account';
import { usePermissions } from '@/hooks/use-permissions';
import { useStable } from '@/hooks/use-records';
import { useSignOut } from '@/hooks/use-sign-out';
import { useSyncStatus } from '@/hooks/use-sync';

import { CalloutSettings } from './callout-settings';
import { DisplaySettings } from './display-settings';
import { StableLinks } from './stable-links';
import { StableSwitcher } from './stable-switcher';

function SyncBadge(): ReactElement | null {
    const { t } = useTranslation('settings');
    const { pendingCount, refusedCount } = useSyncStatus();
    if (refusedCount > 0) {
        return <Badge tone="danger" label={t('sync.refused', { count: refusedCount })} />;
    }
    return pendingCount > 0 ? (
        <Badge tone="neutral" label={t('sync.pending', { count: pendingCount })} />
    ) : null;
}

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation(['settings', 'common']);
    const user = useUser();
    const membership = useMembership();
    const stable = useStable();
    const { canRecord } = usePermissions();
    const signOut = useSignOut();

    return (
        <TabScreen title={t('title')} gap={5}>
            {user && membership && (
                <RowGroup>
                    <Row
                        left={<Avatar name={user.displayName} />}
                        title={user.displayName}
                        subtitle={t('roleAtStable', {
                            role: t(`common:role.${membership.role}`),
                            stable: stable?.name ?? membership.stableName,
                        })}
                        onPress={() => router.push('/settings/account')}
                    />
                </RowGroup>
            )}
            <StableSwitcher />
            {canRecord && <StableLinks />}
            <DisplaySettings />
            {canRecord && <CalloutSettings />}
            <RowGroup label={t('groups.phone')}>
                <Row
                    icon={Bell}
                    title={t('rows.notifications')}
                    onPress={() => router.push('/settings/notifications')}
                />
                <Row
                    icon={RefreshCw}
                    title={t('rows.sync')}
                    right={<SyncBadge />}
                    onPress={() => router.push('/settings/sync')}
                />
                <Row
                    icon={MapPin}
                    title={t('rows.privacy')}
                    onPress={() => router.push('/settings/privacy')}
                />
            </RowGroup>
            <RowGroup label={t('groups.account')}>
                <Row icon={UserPlus} title={t('rows.join')} onPress={() => router.push('/join')} />
                <Row icon={LogOut} title={t('rows.signOut')} hasChevron={false} onPress={signOut} />
            </RowGroup>
        </TabScreen>
    );
}
