import { useLocalSearchParams } from 'expo-router';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import type { Membership } from '@/api/types';
import {
    EmptyState,
    goBack,
    PageHeading,
    requestConfirmation,
    Row,
    RowGroup,
    Screen,
    Spinner,
} from '@/components';
import { useMembers } from '@/hooks/use-records';
import { joinFacts } from '@/locale';
import { getMemberName } from '@/screens/shared/member-name';

import { HorseAssignments } from './horse-assignments';
import { InviteCard } from './invite-card';
import { OfflineNotice } from './offline-notice';
import { useMemberAction } from './use-team-mutations';

function RevokeRow({ member }: { member: Membership }): ReactElement {
    const { t } = useTranslation('team', { keyPrefix: 'member' });
    const { mutate, isPending, error } = useMemberAction(member.id, 'revoke');

    async function confirmRevocation(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('revokeTitle', { name: getMemberName(member) }),
            message: t(member.role === 'owner' ? 'revokeMessages.owner' : 'revokeMessages.jockey'),
            confirmLabel: t('revoke'),
            isDestructive: true,
        });
        if (isConfirmed) mutate();
    }

    return (
        <RowGroup error={error ? getErrorMessage(error) : undefined}>
            <Row
                icon={UserMinus}
                title={t('revoke')}
                isDestructive
                isDisabled={isPending}
                right={isPending && <Spinner />}
                onPress={confirmRevocation}
            />
        </RowGroup>
    );
}

export function MemberScreen(): ReactElement {
    const { t } = useTranslation(['team', 'common']);
    const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
    const member = useMembers().find(({ id, role }) => id === membershipId && role !== 'trainer');

    if (member === undefined) {
        return (
            <Screen>
                <EmptyState
                    icon={UserMinus}
                    title={t('member.notFoundTitle')}
                    message={t('member.notFoundMessage')}
                    action={{ label: t('member.backToTeam'), onPress: goBack }}
                />
            </Screen>
        );
    }
    return (
        <Screen gap={5}>
            <PageHeading
                title={getMemberName(member)}
                subtitle={joinFacts(
                    t(`common:role.${member.role}`),
                    member.displayName !== null && member.email,
                )}
            />
            <OfflineNotice />
            <InviteCard member={member} />
            {member.status !== 'revoked' && (
                <>
                    <HorseAssignments member={member} />
                    <RevokeRow member={member} />
                </>
            )}
        </Screen>
    );
}
