import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, TabScreen } from '@/components';
import { useStableId } from '@/hooks/use-account';
import { usePermissions } from '@/hooks/use-permissions';
import { useIsStableLoaded } from '@/hooks/use-records';
import { useReports } from '@/hooks/use-reports';
import { useSyncNow } from '@/hooks/use-sync';
import { FirstSyncState } from '@/screens/shared/first-sync-state';
import { SyncIndicator } from '@/screens/shared/sync-indicator';

import { ReportList } from './report-list';

function openBuilder(): void {
    router.push('/reports/new');
}

function NoReports(): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'list' });
    const { canManageStable } = usePermissions();
    const isStableLoaded = useIsStableLoaded();
    const syncNow = useSyncNow();
    if (!isStableLoaded) return <FirstSyncState loadingMessage={t('loading')} />;
    return canManageStable ? (
        <EmptyState
            icon={FileText}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('create'), icon: Plus, onPress: openBuilder }}
        />
    ) : (
        <EmptyState
            icon={FileText}
            title={t('ownerEmptyTitle')}
            message={t('ownerEmptyMessage')}
            action={{ label: t('checkAgain'), icon: RefreshCw, onPress: () => void syncNow() }}
        />
    );
}

/** A trainer sees what the open stable has published. An owner sees what any stable has sent. */
export function ReportsScreen(): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'list' });
    const { canManageStable } = usePermissions();
    const stableId = useStableId();
    const syncNow = useSyncNow();
    const reports = useReports().filter((report) =>
        canManageStable ? report.stableId === stableId : report.recipients === null,
    );
    const isEmpty = reports.length === 0;

    return (
        <TabScreen
            title={t('title')}
            isScrollable={isEmpty}
            onRefresh={syncNow}
            right={
                <>
                    <SyncIndicator />
                    {canManageStable && !isEmpty && (
                        <IconButton
                            variant="primary"
                            icon={Plus}
                            label={t('create')}
                            onPress={openBuilder}
                        />
                    )}
                </>
            }
        >
            {isEmpty ? <NoReports /> : <ReportList reports={reports} />}
        </TabScreen>
    );
}
