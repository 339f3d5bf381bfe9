import { useMutation } from '@tanstack/react-query';
import compact from 'lodash/compact';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { requestConfirmation, Row, RowGroup, showToast, Spinner } from '@/components';
import { useAccount, useAccountMemberships, useIsRecording } from '@/hooks/use-account';
import { useOutboxEntryCount } from '@/hooks/use-outbox-entries';

export function DeleteAccountRow(): ReactElement {
    const { t } = useTranslation('settings', { keyPrefix: 'account' });
    const account = useAccount();
    const memberships = useAccountMemberships();
    const unsyncedCount = useOutboxEntryCount();
    const isRecording = useIsRecording();
    const deletion = useMutation({ mutationFn: () => account.deleteAccount() });

    function describeConsequences(): string {
        const ownStableNames = memberships
            .filter(({ role }) => role === 'trainer')
            .map(({ stableName }) => stableName);
        return compact([
            ownStableNames.length > 0
                ? t('lostStable', { stables: ownStableNames.join(', ') })
                : t('lostAccess'),
            memberships.some(({ role }) => role === 'jockey') && t('keptSessions'),
            unsyncedCount > 0 && t('lostChanges', { count: unsyncedCount }),
            t('permanent'),
        ]).join(' ');
    }

    async function confirmDeletion(): Promise<void> {
        if (isRecording) {
            showToast(t('deleteWhileRecording'));
            return;
        }
        const isConfirmed = await requestConfirmation({
            title: t('deleteTitle'),
            message: describeConsequences(),
            confirmLabel: t('delete'),
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate();
    }

    return (
        <RowGroup error={deletion.isError ? getErrorMessage(deletion.error) : undefined}>
            <Row
                icon={Trash2}
                title={t('delete')}
                isDestructive
                isDisabled={deletion.isPending}
                right={deletion.isPending && <Spinner />}
                onPress={confirmDeletion}
            />
        </RowGroup>
    );
}
