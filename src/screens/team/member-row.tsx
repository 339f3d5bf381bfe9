import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { Avatar, Row } from '@/components';
import { joinFacts } from '@/locale';
import { getMemberName } from '@/screens/shared/member-name';

import { useMemberStatus } from './use-member-status';

export function MemberRow({ member }: { member: Membership }): ReactElement {
    const { t } = useTranslation(['team', 'common']);
    const status = useMemberStatus(member);
    const name = getMemberName(member);
    const subtitle =
        status === 'revoked'
            ? t(`common:role.${member.role}`)
            : joinFacts(
                  status !== 'active' && t(`status.${status}`),
                  t('horseCount', { count: member.horseIds.length }),
              );

    return (
        <Row
            left={<Avatar name={name} size={40} />}
            title={name}
            subtitle={subtitle}
            onPress={() => router.push(`/settings/team/${member.id}`)}
        />
    );
}
