import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { HStack, Metric } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatNumber } from '@/locale';

const styles = StyleSheet.create((theme) => ({
    row: { paddingHorizontal: theme.space(2) },
}));

/** Spreads figures across the screen, outside a card. */
export function FigureRow({ children }: PropsWithChildren): ReactElement {
    return (
        <HStack justify="space-between" align="flex-start" gap={2} isWrapping style={styles.row}>
            {children}
        </HStack>
    );
}

export function SpeedFigure({ speedMs }: { speedMs: number | null }): ReactElement {
    const { t } = useTranslation('recording');
    const format = useFormat();
    return (
        <Metric
            size="hero"
            label={t('live.speed', { unit: format.speedUnit })}
            value={format.measureSpeed(speedMs).value}
        />
    );
}

export function HeartRateFigure({ bpm }: { bpm: number | null }): ReactElement {
    const { t } = useTranslation('recording');
    return (
        <Metric
            size="hero"
            color="heartRate"
            align="right"
            label={t('live.heartRate')}
            value={formatNumber(bpm)}
        />
    );
}
