import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HStack, Text, VStack } from '@/components';
import { formatFullDate, formatMeasurement, formatTime, joinFacts, measureTime } from '@/locale';
import type { BestsSection, ReportBest, SectionalsSection } from '@/metrics/report/types';

import type { SectionChartProps } from './chart-props';

const BEST_BAR_HEIGHT = 8;
const MAX_SPLIT_BAR_HEIGHT = 104;
/** A split's bar has no height at this share of the fastest split's speed. */
const SPLIT_BASELINE_SHARE = 0.55;
const MIN_SPLIT_BAR_SHARE = 0.12;
const MUTED_BAR_OPACITY = 0.38;

const styles = StyleSheet.create((theme) => ({
    bestBar: (share: number, isMuted: boolean) => ({
        width: `${share * 100}%`,
        height: BEST_BAR_HEIGHT,
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.chartPrimary,
        opacity: isMuted ? MUTED_BAR_OPACITY : 1,
    }),
    bestTime: { minWidth: theme.space(21) },
    splitBar: (share: number, isMuted: boolean) => ({
        height: share * MAX_SPLIT_BAR_HEIGHT,
        borderRadius: theme.radius.chip,
        backgroundColor: theme.colors.chartPrimary,
        opacity: isMuted ? MUTED_BAR_OPACITY : 1,
    }),
}));

/** One bar for each best, in proportion to its average speed. */
export function BestsChart({
    content: { verdict, bests },
    format,
}: SectionChartProps<BestsSection>): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'bests' });
    const maxSpeedMs = Math.max(...bests.map(({ distanceM, timeS }) => distanceM / timeS));

    function renderBest({ distanceM, timeS, date, gainS }: ReportBest): ReactElement {
        const distance = format.formatDistance(distanceM);
        const gain = gainS !== null && t('gain', { gain: formatMeasurement(measureTime(gainS)) });
        const time = measureTime(timeS);
        return (
            <HStack
                key={distanceM}
                accessible
                role="group"
                aria-label={joinFacts(
                    `${distance}: ${formatMeasurement(time)}`,
                    formatFullDate(date),
                    gain,
                )}
                gap={3}
            >
                <VStack gap={1.5} isFlexible>
                    <Text variant="caption" color="textMuted">
                        <Text variant="label">{distance}</Text>
                        {`  ${formatFullDate(date)}`}
                    </Text>
                    <View
                        style={styles.bestBar(
                            distanceM / timeS / maxSpeedMs,
                            verdict === 'improved' && !gain,
                        )}
                    />
                </VStack>
                <VStack align="flex-end" style={styles.bestTime}>
                    <HStack gap={1} align="baseline">
                        <Text variant="figure">{time.value}</Text>
                        {time.unit !== undefined && (
                            <Text variant="caption" color="textMuted">
                                {time.unit}
                            </Text>
                        )}
                    </HStack>
                    {gain && (
                        <Text variant="captionStrong" color="success">
                            {gain}
                        </Text>
                    )}
                </VStack>
            </HStack>
        );
    }

    return (
        <>
            {bests.map(renderBest)}
            <Text variant="caption" color="textMuted">
                {t('legend')}
            </Text>
        </>
    );
}

export function SplitsChart({
    content: { finish },
    format,
}: SectionChartProps<SectionalsSection>): ReactElement {
    const { t } = useTranslation('reports', { keyPrefix: 'sectionals' });
    const splitsS = finish?.splitsS ?? [];
    const fastestS = Math.min(...splitsS);

    function renderSplit(splitS: number, index: number): ReactElement {
        const distance = format.formatDistance((splitsS.length - index) * format.sectionalLengthM);
        const time = formatTime(splitS);
        const share = (fastestS / splitS - SPLIT_BASELINE_SHARE) / (1 - SPLIT_BASELINE_SHARE);
        return (
            <VStack
                key={index}
                accessible
                role="group"
                aria-label={t('split', { distance, time })}
                gap={1}
                isFlexible
            >
                <Text variant="figureSmall" align="center">
                    {time}
                </Text>
                <View
                    style={styles.splitBar(Math.max(share, MIN_SPLIT_BAR_SHARE), splitS > fastestS)}
                />
                <Text variant="caption" color="textMuted" align="center">
                    {distance}
                </Text>
            </VStack>
        );
    }

    return (
        <>
            <HStack gap={2} align="flex-end">
                {splitsS.map(renderSplit)}
            </HStack>
            <Text variant="caption" color="textMuted">
                {t('legend', { distance: format.formatDistance(format.sectionalLengthM) })}
            </Text>
        </>
    );
}
