import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Card, HStack, Metric, Row, RowGroup, Sheet, Text } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatMeasuredTime, measureTime } from '@/locale';
import type { Sectional } from '@/metrics/types';

import { useDensity, type Density } from './use-density';

const EARLIER_SECTIONAL_COUNT = 3;
const MIN_TILE_HEIGHTS = { regular: 120, compact: 90 };

const styles = StyleSheet.create((theme) => ({
    tile: (density: Density) => ({
        flex: 1,
        minHeight: MIN_TILE_HEIGHTS[density],
        justifyContent: 'center',
        paddingVertical: theme.space(3),
    }),
}));

type Split = Pick<Sectional, 'distanceM' | 'rawS' | 'isEstimated'>;

/** The latest sectional and the three before it. A tap lists them all, latest first. */
export function SectionalTiles({ sectionals }: { sectionals: Split[] }): ReactElement {
    const { t } = useTranslation('recording');
    const format = useFormat();
    const density = useDensity();
    const [isListOpen, setIsListOpen] = useState(false);
    const latestFirst = [...sectionals].reverse();
    const latest = latestFirst.at(0);
    const earlier = latestFirst.slice(1, 1 + EARLIER_SECTIONAL_COUNT);

    return (
        <HStack gap={2} align="stretch">
            <Card style={styles.tile(density)}>
                <Metric
                    size="large"
                    color="chartPrimary"
                    label={t(`live.lastSectional.${format.units}`)}
                    {...measureTime(latest?.rawS ?? null)}
                    {...(latest && { value: formatMeasuredTime(latest) })}
                />
            </Card>
            <Card
                gap={0}
                style={styles.tile(density)}
                aria-label={t('live.allSectionals')}
                onPress={latest && (() => setIsListOpen(true))}
            >
                {earlier.length === 0 && (
                    <Text variant="detail" color="textMuted">
                        {t('live.noSectionals')}
                    </Text>
                )}
                {earlier.map((sectional) => (
                    <HStack key={sectional.distanceM} justify="space-between">
                        <Text variant="detail" color="textMuted" isTabular>
                            {format.formatDistance(sectional.distanceM)}
                        </Text>
                        <Text variant={density === 'compact' ? 'figureSmall' : 'figure'}>
                            {formatMeasuredTime(sectional)}
                        </Text>
                    </HStack>
                ))}
            </Card>
            <Sheet
                title={t('live.allSectionals')}
                isOpen={isListOpen}
                onClose={() => setIsListOpen(false)}
            >
                <RowGroup>
                    {latestFirst.map((sectional) => (
                        <Row
                            key={sectional.distanceM}
                            emphasis="value"
                            title={format.formatDistance(sectional.distanceM)}
                            subtitle={sectional.isEstimated ? t('live.estimated') : undefined}
                            right={<Text variant="figure">{formatMeasuredTime(sectional)}</Text>}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        </HStack>
    );
}
