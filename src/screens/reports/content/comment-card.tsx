import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components';

import type { ReportDocument } from './report-document';

export function CommentCard({ report }: { report: ReportDocument }): ReactElement | null {
    const { t } = useTranslation('reports');
    if (report.comment === '') return null;
    return (
        <Card gap={2}>
            <Text>{report.comment}</Text>
            <Text variant="caption" color="textMuted">
                {t('report.commentSource', { stableName: report.snapshot.stableName })}
            </Text>
        </Card>
    );
}
