import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Badge, Card, CardHeading, Text, VStack } from '@/components';
import { hasSectionData } from '@/metrics/report/build-snapshot';
import type { SectionContent } from '@/metrics/report/types';

import type { SectionChartProps } from './chart-props';
import type { ReportWording } from './report-document';
import { describeSection } from './section-text';
import { BestsChart, SplitsChart } from './time-charts';
import { RecoveryCurves, SpeedChart, SymmetryChart } from './trend-charts';
import { LoadChart, NotesTimeline } from './work-charts';

/** Bounds the height of the image. */
const IMAGE_NOTE_LINE_COUNT = 4;

const styles = StyleSheet.create({
    imageCard: { flex: 1, justifyContent: 'space-between' },
    badge: { flexShrink: 0 },
});

/** Joins each number to the word after it with a no-break space. */
function preventUnitWrapping(text: string): string {
    return text.replace(/(\d) /g, '$1\u00a0');
}

function SectionChart({
    content,
    imageColumnCount,
    ...props
}: SectionChartProps<SectionContent> & Pick<SectionCardProps, 'imageColumnCount'>): ReactElement {
    switch (content.kind) {
        case 'speed':
            return <SpeedChart content={content} {...props} />;
        case 'bests':
            return <BestsChart content={content} {...props} />;
        case 'recovery':
            return <RecoveryCurves content={content} {...props} />;
        case 'sectionals':
            return <SplitsChart content={content} {...props} />;
        case 'load':
            return <LoadChart content={content} {...props} />;
        case 'symmetry':
            return <SymmetryChart content={content} {...props} />;
        case 'notes':
            return (
                <NotesTimeline
                    notes={content.notes}
                    columnCount={imageColumnCount}
                    maxLineCount={imageColumnCount && IMAGE_NOTE_LINE_COUNT}
                />
            );
    }
}

interface SectionCardProps {
    content: SectionContent;
    wording: ReportWording;
    /** Set when the card is a cell in a row of the exported image. */
    imageColumnCount?: number;
}

export function SectionCard({
    content,
    wording,
    imageColumnCount,
}: SectionCardProps): ReactElement {
    const { t } = useTranslation('reports');
    const name = t(`sections.${content.kind}.name`);
    const { title = name, sentence, badge } = describeSection(content, wording);
    return (
        <Card aria-label={name} gap={4} style={imageColumnCount ? styles.imageCard : undefined}>
            <VStack gap={1}>
                <CardHeading
                    title={title}
                    right={
                        badge && (
                            <VStack style={styles.badge}>
                                <Badge {...badge} />
                            </VStack>
                        )
                    }
                />
                <Text variant="detail" color="textMuted">
                    {preventUnitWrapping(sentence)}
                </Text>
            </VStack>
            {hasSectionData(content) && (
                <VStack gap={3}>
                    <SectionChart
                        content={content}
                        label={sentence}
                        format={wording.format}
                        imageColumnCount={imageColumnCount}
                    />
                </VStack>
            )}
        </Card>
    );
}
