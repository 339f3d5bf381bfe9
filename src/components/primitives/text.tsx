import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getMaxFontScale, type ColorName, type TextVariant } from '@/theme/tokens';

type TextAlign = 'auto' | 'left' | 'center' | 'right';

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName, align: TextAlign, isTabular: boolean) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
        textAlign: align,
        fontVariant: isTabular ? ['tabular-nums' as const] : undefined,
        flexShrink: 1,
    }),
}));

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: TextAlign;
    /** Defaults to true for the `figure*` variants. */
    isTabular?: boolean;
}

export function Text({
    variant = 'body',
    color = 'text',
    align = 'auto',
    isTabular = variant.startsWith('figure'),
    style,
    ...props
}: TextProps): ReactElement {
    return (
        <NativeText
            maxFontSizeMultiplier={getMaxFontScale(variant)}
            style={[styles.text(variant, color, align, isTabular), style]}
            {...props}
        />
    );
}
