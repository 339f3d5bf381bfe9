import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { ApiError } from '@/api/errors';
import { Button, Notice, Text } from '@/components';
import { useAndroidBack } from '@/components/overlays/use-android-back';
import { useMembers } from '@/hooks/use-records';
import { useIsOnline } from '@/hooks/use-sync';
import { i18n } from '@/locale';
import { buildSnapshot, type SnapshotInput } from '@/metrics/report/build-snapshot';
import { getMemberName } from '@/screens/shared/member-name';

import { ReportLayout } from '../report-layout';
import type { ReportFormValues } from './report-form';
import { usePublication } from './use-publication';

const MAX_NAMED_OWNER_COUNT = 3;

function describeFailure({ error, data }: ReturnType<typeof usePublication>): string | null {
    if (error instanceof ApiError && error.fieldErrors.some(({ field }) => field === 'ownerIds')) {
        return i18n.t('reports:preview.ownerRefused');
    }
    if (error !== null) return getErrorMessage(error);
    return data && data.status !== 'published' ? i18n.t(`reports:preview.${data.status}`) : null;
}

interface ReportPreviewProps {
    values: ReportFormValues;
    input: SnapshotInput;
    /** False while the sectionals of `input` are missing. */
    isComplete: boolean;
    onBack: () => void;
    onPublished: (reportId: string) => void;
}

export function ReportPreview({
    values,
    input,
    isComplete,
    onBack,
    onPublished,
}: ReportPreviewProps): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'preview' });
    const isOnline = useIsOnline();
    const publication = usePublication(values, input);
    const failureMessage = describeFailure(publication);
    const names = useMembers()
        .filter(({ id }) => values.ownerIds.includes(id))
        .map(getMemberName);

    function closePreview(): void {
        if (!publication.isPending) onBack();
    }
    useAndroidBack(closePreview);

    function describeStatus(): string {
        if (names.length === 0) return t('noRecipients');
        if (!isOnline) return t('offline');
        return names.length > MAX_NAMED_OWNER_COUNT
            ? t('recipientCount', { count: names.length })
            : t('recipients', { names: names.join(', ') });
    }

    function publishReport(): void {
        publication.mutate(undefined, {
            onSuccess: (result) => result.status === 'published' && onPublished(result.reportId),
        });
    }

    return (
        <ReportLayout
            report={{ ...input.range, comment: values.comment, snapshot: buildSnapshot(input) }}
            onBack={closePreview}
            footer={
                <>
                    {failureMessage !== null && <Notice tone="danger" message={failureMessage} />}
                    <Text variant="detail" color="textMuted" align="center">
                        {describeStatus()}
                    </Text>
                    <Button
                        icon={Send}
                        label={t('publish')}
                        isDisabled={names.length === 0 || !isOnline || !isComplete}
                        isLoading={publication.isPending}
                        onPress={publishReport}
                    />
                </>
            }
        />
    );
}
