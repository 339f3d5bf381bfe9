import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HStack, Text, VStack } from '@/components';
import { describeHorse, formatFullDate, joinFacts } from '@/locale';
import { hasSectionData } from '@/metrics/report/build-snapshot';

import { CommentCard } from '../content/comment-card';
import { createReportWording, type ReportDocument } from '../content/report-document';
import { SectionCard } from '../content/section-card';
import { BrandMark } from './brand-mark';

const COLUMN_WIDTH = 400;
/** Messaging apps limit an image's longer side, so a long report is set in two columns. */
const MAX_SINGLE_COLUMN_SECTION_COUNT = 2;
const WIDE_TITLE_STYLE = { fontSize: 56, lineHeight: 60, letterSpacing: -2.2 };
const NARROW_TITLE_STYLE = { fontSize: 38, lineHeight: 42, letterSpacing: -1.4 };

const styles = StyleSheet.create((theme) => ({
    page: (columnCount: number) => ({
        width: columnCount * COLUMN_WIDTH,
        backgroundColor: theme.colors.background,
    }),
    header: {
        gap: theme.space(9),
        paddingHorizontal: theme.space(9),
        paddingVertical: theme.space(7),
        backgroundColor: theme.colors.accent,
    },
    body: { gap: theme.space(2), padding: theme.gutter },
    footer: { paddingHorizontal: theme.space(9), paddingBottom: theme.space(6) },
    brand: { flexShrink: 0 },
}));

function ImageHeader({
    report,
    isWide,
}: {
    report: ReportDocument;
    isWide: boolean;
}): ReactElement {
    const { t } = useTranslation(['reports', 'common']);
    const { horse, stableName } = report.snapshot;
    const range = t('common:dates.range', {
        from: formatFullDate(report.from),
        to: formatFullDate(report.to),
    });
    return (
        <View style={styles.header}>
            <HStack gap={4} justify="space-between">
                <Text variant="section" color="onAccent">
                    {stableName}
                </Text>
                <VStack style={styles.brand}>
                    <BrandMark size={36} color="onAccent" />
                </VStack>
            </HStack>
            <VStack gap={1.5}>
                <Text variant="bodyStrong" color="onAccentMuted">
                    {joinFacts(t('report.imageLabel'), describeHorse(horse, report.to))}
                </Text>
                <Text
                    variant="title"
                    color="onAccent"
                    style={isWide ? WIDE_TITLE_STYLE : NARROW_TITLE_STYLE}
                >
                    {horse.name}
                </Text>
                <Text variant="bodyStrong" color="onAccent">
                    {range}
                </Text>
            </VStack>
        </View>
    );
}

/** The report laid out for export, at a width that does not depend on the phone. */
export function ReportImage({ report }: { report: ReportDocument }): ReactElement {
    const { t } = useTranslation('reports');
    const { contents, stableName } = report.snapshot;
    const wording = createReportWording(report.snapshot);
    const [charts, texts] = partition(
        contents,
        (content) => content.kind !== 'notes' && hasSectionData(content),
    );
    const columnCount = charts.length > MAX_SINGLE_COLUMN_SECTION_COUNT ? 2 : 1;
    const rows = [...chunk(charts, columnCount), ...chunk(texts, 1)];
    return (
        <View style={styles.page(columnCount)}>
            <ImageHeader report={report} isWide={columnCount > 1} />
            <View style={styles.body}>
                <CommentCard report={report} />
                {rows.map((row) => (
                    <HStack key={row[0].kind} gap={2} align="stretch">
                        {row.map((content) => (
                            <SectionCard
                                key={content.kind}
                                content={content}
                                wording={wording}
                                imageColumnCount={columnCount}
                            />
                        ))}
                    </HStack>
                ))}
            </View>
            <HStack gap={4} justify="space-between" style={styles.footer}>
                <Text variant="caption" color="textMuted">
                    {t('report.credit', { stableName })}
                </Text>
                <HStack gap={1.5} style={styles.brand}>
                    <BrandMark size={16} color="chartPrimary" />
                    <Text variant="captionStrong">{t('report.brand')}</Text>
                </HStack>
            </HStack>
        </View>
    );
}
