import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BarChart, HStack, Metric, MetricGrid, Text, VStack } from '@/components';
import { formatDuration, formatNumber, formatShortDate } from '@/locale';
import { MS_PER_MINUTE } from '@/metrics/dates';
import type { LoadSection, NotesSection } from '@/metrics/report/types';

import type { SectionChartProps } from './chart-props';

const CHART_HEIGHT = 108;
const DOT_SIZE = 10;

const styles = StyleSheet.create((theme) => ({
    dot: {
        width: DOT_SIZE,
        height: DOT_SIZE,
        marginTop: theme.space(1.25),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.chartPrimary,
    },
    line: { flex: 1, width: 2, marginTop: theme.space(1), backgroundColor: theme.colors.hairline },
    note: (isLast: boolean) => ({ paddingBottom: isLast ? 0 : theme.space(3) }),
}));

export function LoadChart({
    content,
    label,
    format,
}: SectionChartProps<LoadSection>): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'load' });
    const { intervals, sessionCount, measuredSessionCount, distanceM } = content;
    const lastIndex = intervals.length - 1;
    const fullDayCount = intervals[lastIndex].dayCount;
    const bars = intervals.map(({ startDate, dayCount, durationMs }) => ({
        value: durationMs / MS_PER_MINUTE,
        label: formatShortDate(startDate),
        isMuted: dayCount < fullDayCount,
    }));
    const isDistancePartial = distanceM !== null && measuredSessionCount < sessionCount;
    const captions = [
        t(fullDayCount === 1 ? 'daily' : 'weekly'),
        bars[0].isMuted && t('shortWeek'),
        isDistancePartial && t('partialDistance', { count: measuredSessionCount }),
    ];
    return (
        <>
            <MetricGrid>
                <Metric label={t('sessions')} value={formatNumber(sessionCount)} />
                <Metric label={t('distance')} {...format.measureDistance(distanceM)} />
                <Metric label={t('days')} value={formatNumber(content.trainingDayCount)} />
            </MetricGrid>
            <BarChart
                label={label}
                height={CHART_HEIGHT}
                bars={bars}
                formatValue={(minutes) => formatDuration(minutes * MS_PER_MINUTE)}
                xTicks={uniq([0, Math.round(lastIndex / 2), lastIndex]).map((value) => ({
                    value,
                    label: bars[value].label,
                }))}
            />
            <Text variant="caption" color="textMuted">
                {captions.filter(Boolean).join(' ')}
            </Text>
        </>
    );
}

interface NotesTimelineProps {
    notes: NotesSection['notes'];
    maxLineCount?: number;
}

function NotesColumn({ notes, maxLineCount }: NotesTimelineProps): ReactElement {
    return (
        <VStack role="list" isFlexible>
            {notes.map(({ date, text }, index) => {
                const isLast = index === notes.length - 1;
                return (
                    <HStack key={index} role="listitem" gap={3} align="stretch">
                        <VStack align="center">
                            <View style={styles.dot} />
                            {!isLast && <View style={styles.line} />}
                        </VStack>
                        <VStack isFlexible style={styles.note(isLast)}>
                            <Text variant="label" color="textMuted">
                                {formatShortDate(date)}
                            </Text>
                            <Text numberOfLines={maxLineCount}>{text}</Text>
                        </VStack>
                    </HStack>
                );
            })}
        </VStack>
    );
}

export function NotesTimeline({
    notes,
    maxLineCount,
    columnCount = 1,
}: NotesTimelineProps & { columnCount?: number }): ReactElement {
    return (
        <HStack gap={12} align="flex-start">
            {chunk(notes, Math.ceil(notes.length / columnCount)).map((columnNotes, index) => (
                <NotesColumn key={index} notes={columnNotes} maxLineCount={maxLineCount} />
            ))}
        </HStack>
    );
}
