import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { FONT_FAMILIES, type Theme } from './tokens';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
        ...baseTheme,
        fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, letterSpacing: 0 } }),
        colors: {
            ...baseTheme.colors,
            primary: colors.text,
            onPrimary: colors.background,
            background: colors.background,
            onBackground: colors.text,
            surface: colors.surface,
            onSurface: colors.text,
            surfaceVariant: colors.surfaceRaised,
            onSurfaceVariant: colors.textMuted,
            inverseSurface: colors.text,
            inverseOnSurface: colors.background,
            inversePrimary: colors.background,
            outline: colors.hairline,
            outlineVariant: colors.hairline,
            error: colors.danger,
            backdrop: colors.backdrop,
        },
    };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
        ...baseTheme,
        colors: {
            ...baseTheme.colors,
            primary: colors.text,
            background: colors.background,
            card: colors.background,
            text: colors.text,
            border: colors.hairline,
        },
    };
}
