import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HStack, Text } from '@/components';
import { formatMeasuredTime, formatTime } from '@/locale';
import type { TimedDistance } from '@/metrics/types';

const styles = StyleSheet.create((theme, runtime) => ({
    row: { minHeight: theme.space(10) },
    label: { minWidth: 56 * runtime.fontScale, flexShrink: 0 },
    barTrack: { flex: 1 },
    bar: (share: number, isFastest: boolean) => ({
        width: `${share * 100}%`,
        height: 10,
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.chartPrimary,
        opacity: isFastest ? 1 : 0.4,
    }),
    raw: { minWidth: 48 * runtime.fontScale, flexShrink: 0 },
    adjusted: { minWidth: 66 * runtime.fontScale, flexShrink: 0 },
}));

export function TimeColumnHeadings({ isAdjusted }: { isAdjusted: boolean }): ReactElement {
    const { t } = useTranslation('summary');
    return (
        <HStack gap={2} justify="flex-end">
            <Text variant="caption" color="textMuted" align="right" style={styles.raw}>
                {t('times.raw')}
            </Text>
            <Text variant="caption" color="textMuted" align="right" style={styles.adjusted}>
                {t(isAdjusted ? 'times.adjusted' : 'times.unadjusted')}
            </Text>
        </HStack>
    );
}

interface TimeRowProps {
    label: string;
    time: Pick<TimedDistance, 'rawS' | 'adjustedS' | 'isEstimated'>;
    isAdjusted: boolean;
    /** Length of the speed bar, 0 to 1. The bar of length 1 is highlighted. */
    barShare?: number;
}

export function TimeRow({ label, time, isAdjusted, barShare }: TimeRowProps): ReactElement {
    const { t } = useTranslation('summary');
    const raw = formatTime(time.rawS);
    const adjustedS = isAdjusted ? time.adjustedS : time.rawS;
    const row = isAdjusted
        ? t('times.rowAdjusted', { label, raw, adjusted: formatTime(adjustedS) })
        : t('times.rowUnadjusted', { label, raw });
    return (
        <HStack
            accessible
            role="listitem"
            aria-label={time.isEstimated ? t('times.rowEstimated', { row }) : row}
            gap={2}
            style={styles.row}
        >
            <Text variant="detail" color="textMuted" style={styles.label}>
                {label}
            </Text>
            <View style={styles.barTrack}>
                {barShare !== undefined && <View style={styles.bar(barShare, barShare === 1)} />}
            </View>
            <Text variant="figureSmall" align="right" style={styles.raw}>
                {formatMeasuredTime(time)}
            </Text>
            <Text
                variant="bodyStrong"
                color="textMuted"
                align="right"
                isTabular
                style={styles.adjusted}
            >
                {formatMeasuredTime({ ...time, rawS: adjustedS })}
            </Text>
        </HStack>
    );
}
