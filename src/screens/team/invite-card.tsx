import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import type { Membership } from '@/api/types';
import { Button, Card, CardHeading, FieldError, showToast } from '@/components';
import { formatShortDate, getLocalDate } from '@/locale';
import { useServices } from '@/runtime/runtime-provider';

import { useMemberStatus } from './use-member-status';
import { useInviteMembers, useMemberAction } from './use-team-mutations';

/** Tells why a member has no access, and sends them a new code. */
export function InviteCard({ member }: { member: Membership }): ReactElement | null {
    const { t } = useTranslation('team');
    const { clock } = useServices();
    const status = useMemberStatus(member);
    const resending = useMemberAction(member.id, 'resend');
    const invitation = useInviteMembers();
    const { role, email, inviteExpiresAt } = member;
    if (status === 'active' || role === 'trainer') return null;

    const isRevoked = status === 'revoked';
    const { isPending, error } = isRevoked ? invitation : resending;
    const callbacks = { onSuccess: () => showToast(t('form.sent', { count: 1 })) };

    function describeStatus(): string {
        if (isRevoked) return t('member.revokedNotice');
        if (status === 'expired' || inviteExpiresAt === null) return t('member.inviteExpired');
        const date = formatShortDate(getLocalDate(clock, inviteExpiresAt));
        return t('member.invitePending', { date });
    }

    return (
        <Card>
            <CardHeading title={t(`status.${status}`)} subtitle={describeStatus()} />
            <Button
                variant="raised"
                icon={Mail}
                label={t(isRevoked ? 'member.reinvite' : 'member.resend')}
                isLoading={isPending}
                onPress={() =>
                    isRevoked
                        ? invitation.mutate({ role, emails: [email] }, callbacks)
                        : resending.mutate(undefined, callbacks)
                }
            />
            {error && <FieldError message={getErrorMessage(error)} />}
        </Card>
    );
}
