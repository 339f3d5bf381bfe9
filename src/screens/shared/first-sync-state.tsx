import type { ReactElement } from 'react';

import { ErrorState, LoadingState, OfflineState } from '@/components';
import { useIsOnline, useSyncNow, useSyncStatus } from '@/hooks/use-sync';

/** Stands in for content that needs the first sync. */
export function FirstSyncState({ loadingMessage }: { loadingMessage: string }): ReactElement {
    const isOnline = useIsOnline();
    const { isSyncing, failure } = useSyncStatus();
    const syncNow = useSyncNow();
    if (!isOnline) return <OfflineState onRetry={() => void syncNow()} />;
    if (failure !== null && !isSyncing) return <ErrorState onRetry={() => void syncNow()} />;
    return <LoadingState message={loadingMessage} />;
}
