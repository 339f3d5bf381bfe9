import type { ColorName } from '@/theme/tokens';

export const BUTTON_VARIANTS = {
    primary: { background: 'text', foreground: 'background' },
    accent: { background: 'accent', foreground: 'onAccent' },
    secondary: { background: 'surface', foreground: 'text' },
    /** The secondary button inside a card. */
    raised: { background: 'surfaceRaised', foreground: 'text' },
    onAccent: { background: 'accentControl', foreground: 'onAccent' },
    destructive: { background: 'dangerTint', foreground: 'danger' },
    plain: { background: null, foreground: 'text' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
