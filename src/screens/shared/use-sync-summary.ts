import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useSyncStatus } from '@/hooks/use-sync';
import type { Tone } from '@/theme/tokens';

export interface SyncSummary {
    state: 'refused' | 'offline' | 'failed' | 'pending' | 'synced';
    label: string;
    icon: LucideIcon;
    tone: Tone;
}

/** Reduces the sync status to the one fact that matters most to the user. */
export function useSyncSummary(): SyncSummary {
    const { t } = useTranslation('sync');
    const { failure, pendingCount, refusedCount } = useSyncStatus();
    const isOnline = useIsOnline();

    if (refusedCount > 0) {
        const label = t('status.refused', { count: refusedCount });
        return { state: 'refused', label, icon: CloudAlert, tone: 'danger' };
    }
    if (!isOnline) {
        const label =
            pendingCount > 0
                ? t('status.offlinePending', { count: pendingCount })
                : t('status.offline');
        return { state: 'offline', label, icon: CloudOff, tone: 'neutral' };
    }
    if (failure !== null) {
        return { state: 'failed', label: t('status.failed'), icon: CloudAlert, tone: 'warning' };
    }
    if (pendingCount > 0) {
        const label = t('status.pending', { count: pendingCount });
        return { state: 'pending', label, icon: CloudUpload, tone: 'info' };
    }
    return { state: 'synced', label: t('status.synced'), icon: CloudCheck, tone: 'success' };
}
