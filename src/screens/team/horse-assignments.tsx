import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { sendHorseAssignment } from '@/api/horse-assignment';
import type { Horse, Membership } from '@/api/types';
import { Avatar, CheckRow, Row, RowGroup, showToast } from '@/components';
import { useOnlineMutation } from '@/hooks/use-online-mutation';
import { useHorses } from '@/hooks/use-records';

function AssignmentRow({ member, horse }: { member: Membership; horse: Horse }): ReactElement {
    const { mutate, isPending, variables } = useOnlineMutation(sendHorseAssignment);

    function setAssigned(isAssigned: boolean): void {
        if (isPending) return;
        mutate(
            { membershipId: member.id, horseId: horse.id, isAssigned },
            { onError: (error) => showToast(getErrorMessage(error)) },
        );
    }

    return (
        <CheckRow
            role="checkbox"
            left={<Avatar name={horse.name} colour={horse.colour} size={36} />}
            title={horse.name}
            value={isPending ? variables.isAssigned : member.horseIds.includes(horse.id)}
            onChange={setAssigned}
        />
    );
}

export function HorseAssignments({ member }: { member: Membership }): ReactElement {
    const { t } = useTranslation('team');
    const horses = useHorses().filter(
        ({ id, archived }) => !archived || member.horseIds.includes(id),
    );

    return (
        <RowGroup
            label={t('form.horses')}
            hint={t(member.role === 'owner' ? 'form.roleHints.owner' : 'form.roleHints.jockey')}
        >
            {horses.length === 0 && <Row emphasis="value" title={t('member.noHorses')} />}
            {horses.map((horse) => (
                <AssignmentRow key={horse.id} member={member} horse={horse} />
            ))}
        </RowGroup>
    );
}
