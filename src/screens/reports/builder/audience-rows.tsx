import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { MultiSelectRow, Row, RowGroup, SelectRow } from '@/components';
import { useMembers } from '@/hooks/use-records';
import { createHorseOption } from '@/screens/shared/horse-options';
import { getMemberName } from '@/screens/shared/member-name';

interface AudienceRowsProps {
    horses: Horse[];
    horseId: string;
    horseError?: string;
    ownerIds: string[];
    onHorseChange: (horse: Horse) => void;
    onOwnersChange: (ownerIds: string[]) => void;
}

/** The horse, and which of its owners get the report. */
export function AudienceRows({
    horses,
    horseId,
    horseError,
    ownerIds,
    onHorseChange,
    onOwnersChange,
}: AudienceRowsProps): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'builder' });
    const horse = horses.find(({ id }) => id === horseId);
    const ownerOptions = useMembers()
        .filter(({ id }) => horse?.ownerIds.includes(id))
        .map((owner) => ({
            value: owner.id,
            label: getMemberName(owner),
            description: owner.status === 'invited' ? t('invitedOwner') : undefined,
        }));
    const needsOwner = horse !== undefined && ownerOptions.length === 0;

    function selectHorse(selectedId: string): void {
        const selectedHorse = horses.find(({ id }) => id === selectedId);
        if (selectedHorse) onHorseChange(selectedHorse);
    }

    return (
        <RowGroup hint={needsOwner ? t('noOwners') : undefined}>
            <SelectRow
                label={t('horse')}
                placeholder={t('chooseHorse')}
                options={horses.map(createHorseOption)}
                value={horseId}
                error={horseError}
                onChange={selectHorse}
            />
            {ownerOptions.length > 0 && (
                <MultiSelectRow
                    label={t('owners')}
                    placeholder={t('chooseOwners')}
                    options={ownerOptions}
                    value={ownerIds}
                    onChange={onOwnersChange}
                />
            )}
            {needsOwner && (
                <Row
                    icon={UserPlus}
                    title={t('inviteOwner')}
                    onPress={() => router.push('/settings/team')}
                />
            )}
        </RowGroup>
    );
}
