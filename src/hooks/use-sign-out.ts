import { useTranslation } from 'react-i18next';

import { requestConfirmation, showToast } from '@/components';

import { useAccount, useIsRecording } from './use-account';
import { useOutboxEntryCount } from './use-outbox-entries';

/** Returns a function that signs out, after a confirmation when changes are still unsynced. */
export function useSignOut(): () => Promise<void> {
    const { t } = useTranslation('auth');
    const account = useAccount();
    const isRecording = useIsRecording();
    const count = useOutboxEntryCount();

    return async () => {
        if (isRecording) {
            showToast(t('signOut.recording'));
            return;
        }
        const isConfirmed =
            count === 0 ||
            (await requestConfirmation({
                title: t('signOut.pendingTitle', { count }),
                message: t('signOut.pendingMessage'),
                confirmLabel: t('signOut.action'),
                isDestructive: true,
            }));
        if (isConfirmed) {
            await account.signOut();
        }
    };
}
