import { router, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { REPORT_IMAGE_FIELD, uploadReportImage } from '@/api/upload-report-image';
import { EmptyState, Screen, showToast } from '@/components';
import { useStableId } from '@/hooks/use-account';
import { useStableContexts } from '@/hooks/use-outbox-entries';
import { useReports } from '@/hooks/use-reports';
import { useRuntime } from '@/runtime/runtime-provider';
import type { CapturedImage } from '@/services/view-capture/types';
import { isReportUnread, markReportRead } from '@/sync/read-receipts';

import { ReadersFooter } from './readers-footer';
import { ReportLayout } from './report-layout';

function PublishedReport({ report }: { report: Report }): ReactElement {
    const { t } = useTranslation('reports');
    const { api, services } = useRuntime();
    const context = useStableContexts().find(({ stableId }) => stableId === report.stableId);
    const recipients = useStableId() === report.stableId ? report.recipients : null;

    useEffect(() => {
        if (context && isReportUnread(context, report)) {
            markReportRead(context, report.id, services.clock.getWallTimeMs());
        }
    }, [context, report, services]);

    async function uploadImage(image: CapturedImage): Promise<void> {
        const form = new FormData();
        await services.viewCapture.appendToForm(form, REPORT_IMAGE_FIELD, image);
        await uploadReportImage(api, report, form);
        context?.syncEngine.requestSync();
    }

    function storeImage(image: CapturedImage): void {
        if (recipients !== null && !report.hasImage) {
            uploadImage(image).catch(() => showToast(t('report.uploadFailed')));
        }
    }

    return (
        <ReportLayout
            report={report}
            footer={recipients && <ReadersFooter report={report} recipients={recipients} />}
            onImageCapture={storeImage}
        />
    );
}

export function ReportScreen(): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'report' });
    const { reportId } = useLocalSearchParams<{ reportId: string }>();
    const report = useReports().find(({ id }) => id === reportId);
    if (report) return <PublishedReport report={report} />;
    return (
        <Screen>
            <EmptyState
                icon={FileX}
                title={t('missingTitle')}
                message={t('missingMessage')}
                action={{ label: t('backToReports'), onPress: () => router.dismissTo('/reports') }}
            />
        </Screen>
    );
}
