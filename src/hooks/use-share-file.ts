import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useServices } from '@/runtime/runtime-provider';
import type { TextFile } from '@/services/sharing/types';

/** Returns a function that opens the share sheet for a new file, and shows any failure. */
export function useShareFile(): (createFile: () => TextFile) => Promise<void> {
    const { t } = useTranslation('history');
    const { sharing } = useServices();
    return async (createFile) => {
        try {
            await sharing.shareTextFile(createFile());
        } catch {
            showToast(t('export.failed'));
        }
    };
}
