import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { MultiSelectField, RowGroup, type SelectOption } from '@/components';
import { useMembers } from '@/hooks/use-records';
import { useIsOnline } from '@/hooks/use-sync';
import { getMemberName } from '@/screens/shared/member-name';

import type { HorseFormControl } from './use-horse-editor';

/** Owners and riders grant access, so they change online only. */
export function PeopleFields({ control }: { control: HorseFormControl }): ReactElement {
    const { t } = useTranslation('horses');
    const members = useMembers();
    const isOnline = useIsOnline();

    function getMemberOptions(role: Role): SelectOption<string>[] {
        return members
            .filter((member) => member.role === role && member.status !== 'revoked')
            .map((member) => ({
                value: member.id,
                label: getMemberName(member),
                description: member.displayName === null ? t('editor.invited') : member.email,
            }));
    }

    return (
        <RowGroup
            label={t('editor.people')}
            hint={t(isOnline ? 'editor.peopleHint' : 'editor.peopleOffline')}
        >
            <MultiSelectField
                control={control}
                name="ownerIds"
                label={t('editor.owners')}
                options={getMemberOptions('owner')}
                emptyMessage={t('editor.noOwners')}
                isDisabled={!isOnline}
            />
            <MultiSelectField
                control={control}
                name="riderIds"
                label={t('editor.riders')}
                options={getMemberOptions('jockey')}
                emptyMessage={t('editor.noRiders')}
                isDisabled={!isOnline}
            />
        </RowGroup>
    );
}
