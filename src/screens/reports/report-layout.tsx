import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AccentHeader, IconButton, Screen, Text } from '@/components';
import { useToday } from '@/hooks/use-today';
import { formatDateRange } from '@/locale';
import type { CapturedImage } from '@/services/view-capture/types';

import { CommentCard } from './content/comment-card';
import { createReportWording, type ReportDocument } from './content/report-document';
import { SectionCard } from './content/section-card';
import { ImageExport } from './image/image-export';

const styles = StyleSheet.create((theme) => ({
    container: { flex: 1, overflow: 'hidden' },
    credit: { paddingTop: theme.space(2) },
}));

interface ReportLayoutProps {
    report: ReportDocument;
    footer?: ReactNode;
    onBack?: () => void;
    onImageCapture?: (image: CapturedImage) => void;
}

/** The one rendering of a report: the preview, the trainer's copy and the owner's all use it. */
export function ReportLayout({
    report,
    footer,
    onBack,
    onImageCapture,
}: ReportLayoutProps): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'report' });
    const today = useToday();
    const [isExporting, setIsExporting] = useState(false);
    const { horse, stableName, contents } = report.snapshot;
    const wording = createReportWording(report.snapshot);

    const header = (
        <AccentHeader
            isLarge
            title={horse.name}
            subtitle={t('subtitle', { range: formatDateRange(report.from, report.to, today) })}
            onBack={onBack}
            right={
                <IconButton
                    variant="onAccent"
                    icon={Share}
                    label={t('share')}
                    isDisabled={isExporting}
                    onPress={() => setIsExporting(true)}
                />
            }
        />
    );

    return (
        <View style={styles.container}>
            {isExporting && (
                <ImageExport
                    report={report}
                    onCapture={onImageCapture}
                    onEnd={() => setIsExporting(false)}
                />
            )}
            <Screen header={header} footer={footer}>
                <CommentCard report={report} />
                {contents.map((content) => (
                    <SectionCard key={content.kind} content={content} wording={wording} />
                ))}
                <Text variant="caption" color="textMuted" align="center" style={styles.credit}>
                    {t('credit', { stableName })}
                </Text>
            </Screen>
        </View>
    );
}
