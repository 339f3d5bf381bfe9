import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Text } from '../primitives/text';

type Side = 'left' | 'right';

const styles = StyleSheet.create((theme) => ({
    tooltip: (side: Side) => ({
        position: 'absolute',
        top: 0,
        [side]: 0,
        paddingHorizontal: theme.space(3),
        paddingVertical: theme.space(2),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors.background,
        pointerEvents: 'none',
    }),
}));

export interface TooltipContent {
    title: string;
    lines: { text: string; color: ColorName }[];
}

/** Sits on the `side` opposite the finger. */
export function ChartTooltip({
    title,
    lines,
    side,
}: TooltipContent & { side: Side }): ReactElement {
    return (
        <View style={styles.tooltip(side)}>
            <Text variant="caption" color="textMuted">
                {title}
            </Text>
            {lines.map(({ text, color }, index) => (
                <Text key={index} variant="label" color={color} isTabular>
                    {text}
                </Text>
            ))}
        </View>
    );
}
