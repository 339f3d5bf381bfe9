import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { RowList, Text, VStack } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { joinFacts, MISSING_VALUE } from '@/locale';
import { REFERENCE_SPEED_MS } from '@/metrics/fitness';

import { createFigureFormat } from '../figure-format';
import { CaveatNotes } from '../figure-parts';
import type { Figure } from '../figures';
import { mapPair, type ComparisonRow, type Pair } from './comparison';

export const SESSION_COLORS = ['chartPrimary', 'chartSecondary'] as const;
const JUDGEMENT_COLORS = { better: 'success', worse: 'danger', neutral: 'textMuted' } as const;
/** Four columns must fit a screen of 360 points. */
const MAX_FONT_SCALE = 1.1;

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: theme.space(2) },
    label: { flex: 1.25 },
    cell: { flex: 1, alignItems: 'flex-end' },
    difference: { flex: 0.95, alignItems: 'flex-end' },
}));

function TableRow({ row }: { row: ComparisonRow }): ReactElement {
    const { t } = useTranslation('history');
    const format = useFormat();
    const { label, kind, figures, judgement } = row;
    const { unit, measureValue, formatValue, formatDifference } = createFigureFormat(kind, format);
    const [first, second] = figures;
    const difference =
        first && second ? formatDifference(first.value, second.value) : MISSING_VALUE;
    const judgementLabel = judgement !== 'neutral' && t(`trends.judgement.${judgement}`);
    const describeFigure = (figure: Figure | null): string =>
        figure
            ? joinFacts(formatValue(figure.value), figure.caveat && t(`caveat.${figure.caveat}`))
            : MISSING_VALUE;
    const description = t('compare.rowDescription', {
        label,
        first: describeFigure(first),
        second: describeFigure(second),
        difference,
    });
    return (
        <View
            accessible
            role="group"
            aria-label={joinFacts(description, judgementLabel)}
            style={styles.row}
        >
            <View style={styles.label}>
                <Text variant="labelNarrow">{label}</Text>
                {unit !== undefined && kind !== 'closingTime' && (
                    <Text variant="caption" color="textMuted">
                        {kind === 'v200' || kind === 'strideLength'
                            ? t(`compare.unit.${kind}`, {
                                  unit,
                                  speed: format.formatSpeed(REFERENCE_SPEED_MS),
                              })
                            : unit}
                    </Text>
                )}
            </View>
            {figures.map((figure, index) => (
                <View key={index} style={styles.cell}>
                    <Text
                        variant="figureSmall"
                        color={figure ? 'text' : 'textMuted'}
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                    >
                        {figure ? measureValue(figure.value).value : MISSING_VALUE}
                    </Text>
                    {figure?.caveat && (
                        <Text
                            variant="caption"
                            color="warning"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                        >
                            {t(`caveat.${figure.caveat}`)}
                        </Text>
                    )}
                </View>
            ))}
            <View style={styles.difference}>
                <Text
                    isTabular
                    variant="label"
                    color={JUDGEMENT_COLORS[judgement]}
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                    {difference}
                </Text>
                {judgementLabel && (
                    <Text variant="caption" color={JUDGEMENT_COLORS[judgement]}>
                        {judgementLabel}
                    </Text>
                )}
            </View>
        </View>
    );
}

interface ComparisonTableProps {
    rows: ComparisonRow[];
    sessionLabels: Pair<string>;
}

export function ComparisonTable({ rows, sessionLabels }: ComparisonTableProps): ReactElement {
    const { t } = useTranslation('history');
    return (
        <VStack gap={1}>
            <RowList>
                <View style={styles.row}>
                    <View style={styles.label} />
                    {mapPair(sessionLabels, (label, index) => (
                        <View key={index} style={styles.cell}>
                            <Text
                                variant="captionStrong"
                                color={SESSION_COLORS[index]}
                                align="right"
                            >
                                {label}
                            </Text>
                        </View>
                    ))}
                    <View style={styles.difference}>
                        <Text
                            variant="caption"
                            color="textMuted"
                            maxFontSizeMultiplier={MAX_FONT_SCALE}
                        >
                            {t('compare.difference')}
                        </Text>
                    </View>
                </View>
                {rows.map((row) => (
                    <TableRow key={row.label} row={row} />
                ))}
            </RowList>
            <CaveatNotes figures={rows.flatMap(({ figures }) => figures)} />
        </VStack>
    );
}
