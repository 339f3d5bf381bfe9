import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatMeasurement, MISSING_VALUE, type Measurement } from '@/locale';
import type { ColorName } from '@/theme/tokens';

import { Text } from '../primitives/text';

const FIGURE_VARIANTS = {
    small: 'figureSmall',
    medium: 'figure',
    large: 'figureLarge',
    hero: 'figureHero',
} as const;

/** Keeps the unit on its figure's line in a three-column grid. */
const MAX_UNIT_FONT_SCALE = 1.1;

type MetricAlign = 'left' | 'center' | 'right';

const FLEX_ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

const styles = StyleSheet.create((theme) => ({
    figure: (align: MetricAlign) => ({
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: FLEX_ALIGNMENTS[align],
        columnGap: theme.space(1),
    }),
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.space(3.5) },
    cell: (columnCount: number) => ({
        width: `${100 / columnCount}%`,
        paddingRight: theme.space(1),
    }),
}));

interface MetricProps extends Measurement {
    label: string;
    size?: keyof typeof FIGURE_VARIANTS;
    /** `onAccent` also recolours the unit and label. */
    color?: ColorName;
    align?: MetricAlign;
}

/** A figure above its label. Screen readers get one element, named `label: value unit`. */
export function Metric({
    value,
    unit,
    label,
    size = 'medium',
    color = 'text',
    align = 'left',
}: MetricProps): ReactElement {
    const mutedColor = color === 'onAccent' ? 'onAccentMuted' : 'textMuted';
    const isLarge = size === 'large' || size === 'hero';
    return (
        <View
            accessible
            role="group"
            aria-label={`${label}: ${formatMeasurement({ value, unit })}`}
        >
            <View style={styles.figure(align)}>
                <Text
                    variant={FIGURE_VARIANTS[size]}
                    color={value === MISSING_VALUE ? mutedColor : color}
                >
                    {value}
                </Text>
                {unit ? (
                    <Text
                        maxFontSizeMultiplier={MAX_UNIT_FONT_SCALE}
                        variant={isLarge ? 'detail' : 'caption'}
                        color={mutedColor}
                    >
                        {unit}
                    </Text>
                ) : null}
            </View>
            <Text variant="caption" color={mutedColor} align={align}>
                {label}
            </Text>
        </View>
    );
}

export function MetricGrid({
    columnCount = 3,
    children,
}: PropsWithChildren<{ columnCount?: number }>): ReactElement {
    return (
        <View style={styles.grid}>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child) => (
                    <View key={child.key} style={styles.cell(columnCount)}>
                        {child}
                    </View>
                ))}
        </View>
    );
}
