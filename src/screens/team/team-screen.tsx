import { router } from 'expo-router';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, RowGroup, Screen } from '@/components';
import { useMembers } from '@/hooks/use-records';
import { useSyncNow } from '@/hooks/use-sync';
import { getMemberName } from '@/screens/shared/member-name';

import { MemberRow } from './member-row';
import { OfflineNotice } from './offline-notice';

const GROUPS = ['jockey', 'owner', 'revoked'] as const;

export function TeamScreen(): ReactElement {
    const { t } = useTranslation('team');
    const syncNow = useSyncNow();
    const members = useMembers().filter(({ role }) => role !== 'trainer');
    const membersByGroup = groupBy(
        sortBy(members, (member) => getMemberName(member).toLowerCase()),
        ({ status, role }) => (status === 'revoked' ? status : role),
    );
    const inviteAction = {
        label: t('invite'),
        icon: UserPlus,
        onPress: () => router.push('/settings/team/invite'),
    };

    if (members.length === 0) {
        return (
            <Screen title={t('title')} onRefresh={syncNow}>
                <OfflineNotice />
                <EmptyState
                    icon={Users}
                    title={t('empty.title')}
                    message={t('empty.message')}
                    action={inviteAction}
                />
            </Screen>
        );
    }
    return (
        <Screen
            title={t('title')}
            gap={5}
            onRefresh={syncNow}
            footer={<Button {...inviteAction} />}
        >
            <OfflineNotice />
            {GROUPS.filter((group) => group in membersByGroup).map((group) => (
                <RowGroup key={group} label={t(`groups.${group}`)}>
                    {membersByGroup[group].map((member) => (
                        <MemberRow key={member.id} member={member} />
                    ))}
                </RowGroup>
            ))}
        </Screen>
    );
}
