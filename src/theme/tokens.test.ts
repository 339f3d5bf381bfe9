import { COAT_COLORS, THEMES, TONE_COLORS } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
    const luminances = [getLuminance(first), getLuminance(second)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
    'text',
    'textMuted',
    'chartPrimary',
    'chartSecondary',
    'heartRate',
    'success',
    'warning',
    'danger',
];
const COLOR_PAIRS = [
    ...TEXT_COLORS.flatMap((color) => [
        [color, 'background'],
        [color, 'surface'],
    ]),
    ...Object.values(TONE_COLORS).map((tone) => [tone.foreground, tone.background]),
    ['onAccent', 'accentControl'],
    ['onAccent', 'alert'],
    ['onAccentMuted', 'accent'],
];

describe.each(Object.entries(THEMES))('%s theme', (_name, { colors }) => {
    test.each(COLOR_PAIRS)('%s on %s has WCAG AA contrast', (foreground, background) => {
        expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
            MIN_TEXT_CONTRAST,
        );
    });
});

test.each(Object.entries(COAT_COLORS))('initials on %s have WCAG AA contrast', (_name, coat) => {
    expect(getContrast(coat.text, coat.fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
