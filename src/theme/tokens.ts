const SPACING_UNIT = 4;

const darkColors = {
    background: '#0a0a0a',
    surface: '#171717',
    surfaceRaised: '#262626',
    /** Tab bar, sheets and dialogs. */
    overlay: '#101010',
    hairline: '#333333',
    backdrop: '#000000b3',
    text: '#ffffff',
    textMuted: '#a3a3a3',
    accent: '#6fd3ff',
    accentControl: '#5fb5db',
    onAccent: '#0a0a0a',
    onAccentMuted: '#1f3d4a',
    alert: '#fbbf24',
    chartPrimary: '#6fd3ff',
    chartSecondary: '#c4b5fd',
    heartRate: '#fb7185',
    traceSlow: '#24658a',
    traceFast: '#b5ebff',
    success: '#4ade80',
    warning: '#fbbf24',
    danger: '#f87171',
    infoTint: '#1c2f38',
    successTint: '#1c3325',
    warningTint: '#382e14',
    dangerTint: '#3a2020',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

const lightColors: Colors = {
    ...darkColors,
    background: '#ffffff',
    surface: '#f5f5f5',
    surfaceRaised: '#e5e5e5',
    overlay: '#ffffff',
    hairline: '#dcdcdc',
    backdrop: '#00000066',
    text: '#0a0a0a',
    textMuted: '#636363',
    chartPrimary: '#0369a1',
    chartSecondary: '#6d28d9',
    heartRate: '#be123c',
    traceSlow: '#8ccbec',
    traceFast: '#03527f',
    success: '#15803d',
    warning: '#a14a08',
    danger: '#b91c1c',
    infoTint: '#dff1fd',
    successTint: '#dcfce7',
    warningTint: '#fef0c7',
    dangerTint: '#fee2e2',
};

/** Avatar fill and initials for each coat colour; identical in both themes. */
export const COAT_COLORS = {
    bay: { fill: '#6e3a22', text: '#ffffff' },
    brown: { fill: '#573a26', text: '#ffffff' },
    chestnut: { fill: '#9c4a1d', text: '#ffffff' },
    grey: { fill: '#656a72', text: '#ffffff' },
    black: { fill: '#36363c', text: '#ffffff' },
    roan: { fill: '#86605c', text: '#ffffff' },
    white: { fill: '#e2dccf', text: '#0a0a0a' },
};

/** Each weight is its own family, because Android does not select a custom font by weight. */
export const FONT_FAMILIES = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold',
} as const;

interface TypeStyle {
    fontFamily: string;
    fontSize: number;
    lineHeight: number;
    letterSpacing: number;
}

function createTypeStyle(
    weight: keyof typeof FONT_FAMILIES,
    fontSize: number,
    lineHeight: number,
    letterSpacing = 0,
): TypeStyle {
    return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

const typography = {
    title: createTypeStyle('extrabold', 34, 41, -1),
    heading: createTypeStyle('extrabold', 28, 34, -0.6),
    section: createTypeStyle('bold', 20, 26, -0.3),
    cardTitle: createTypeStyle('semibold', 18, 24, -0.2),
    body: createTypeStyle('regular', 16, 22),
    bodyMedium: createTypeStyle('medium', 16, 22),
    bodyStrong: createTypeStyle('semibold', 16, 22),
    label: createTypeStyle('semibold', 14, 20),
    /** A label in a column of fixed width. */
    labelNarrow: createTypeStyle('semibold', 14, 20, -0.1),
    detail: createTypeStyle('medium', 14, 20),
    caption: createTypeStyle('medium', 12, 16),
    captionStrong: createTypeStyle('semibold', 12, 16),
    figureHero: createTypeStyle('bold', 72, 78, -3),
    figureLarge: createTypeStyle('bold', 40, 46, -1.2),
    figure: createTypeStyle('bold', 24, 30, -0.6),
    figureSmall: createTypeStyle('bold', 17, 22, -0.2),
};

export type TextVariant = keyof typeof typography;

const DEFAULT_MAX_FONT_SCALE = 1.6;
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    figureHero: 1,
    figureLarge: 1.1,
    labelNarrow: 1.1,
    figure: 1.15,
    title: 1.2,
    heading: 1.2,
};

/** The limit on the system text scale. Type that is already large grows least. */
export function getMaxFontScale(variant: TextVariant): number {
    return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}

const sharedTokens = {
    typography,
    radius: { chip: 8, tile: 16, field: 26, card: 32, full: 9999 },
    size: { target: 44, control: 56, riderTarget: 64 },
    gutter: 16,
    space: (unitCount: number): number => unitCount * SPACING_UNIT,
};

export const THEMES = {
    dark: { ...sharedTokens, isDark: true, colors: darkColors },
    light: { ...sharedTokens, isDark: false, colors: lightColors },
};

export type Theme = (typeof THEMES)['dark'];

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
    neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
    info: { foreground: 'chartPrimary', background: 'infoTint' },
    success: { foreground: 'success', background: 'successTint' },
    warning: { foreground: 'warning', background: 'warningTint' },
    danger: { foreground: 'danger', background: 'dangerTint' },
};
