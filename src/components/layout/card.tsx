import type { PropsWithChildren, ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Touchable } from '../primitives/touchable';

const CARD_BACKGROUNDS = { card: 'surface', accent: 'accent', tile: 'surfaceRaised' } as const;

type CardVariant = keyof typeof CARD_BACKGROUNDS;

const styles = StyleSheet.create((theme) => ({
    card: (variant: CardVariant, gap: number) => ({
        gap: theme.space(gap),
        paddingHorizontal: theme.space(variant === 'tile' ? 3.5 : 5),
        paddingVertical: theme.space(variant === 'tile' ? 3 : 4.5),
        borderRadius: variant === 'tile' ? theme.radius.tile : theme.radius.card,
        backgroundColor: theme.colors[CARD_BACKGROUNDS[variant]],
    }),
}));

interface CardProps extends PropsWithChildren {
    /** A `tile` sits inside a card. */
    variant?: CardVariant;
    /** Between children, in spacing units of 4 points. */
    gap?: number;
    onPress?: () => void;
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
}

export function Card({
    variant = 'card',
    gap = 3,
    onPress,
    style,
    ...props
}: CardProps): ReactElement {
    const cardStyle = [styles.card(variant, gap), style];
    if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
    return <View role={props['aria-label'] ? 'group' : undefined} style={cardStyle} {...props} />;
}
