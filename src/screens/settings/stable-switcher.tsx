import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SelectRow, showToast } from '@/components';
import {
    useAccount,
    useAccountMemberships,
    useIsRecording,
    useStableId,
} from '@/hooks/use-account';

export function StableSwitcher(): ReactElement | null {
    const { t } = useTranslation(['settings', 'common']);
    const account = useAccount();
    const memberships = useAccountMemberships();
    const stableId = useStableId();
    const isRecording = useIsRecording();

    function switchStable(nextStableId: string): void {
        if (isRecording) {
            showToast(t('switchWhileRecording'));
        } else {
            account.switchStable(nextStableId);
        }
    }

    if (memberships.length < 2) return null;
    return (
        <RowGroup>
            <SelectRow
                label={t('rows.switchStable')}
                value={stableId}
                onChange={switchStable}
                options={memberships.map((membership) => ({
                    value: membership.stableId,
                    label: membership.stableName,
                    description: t(`common:role.${membership.role}`),
                }))}
            />
        </RowGroup>
    );
}
