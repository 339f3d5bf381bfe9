import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { getInitials } from '@/locale';
import { COAT_COLORS, FONT_FAMILIES } from '@/theme/tokens';

type Coat = keyof typeof COAT_COLORS;

const styles = StyleSheet.create((theme) => ({
    circle: (size: number, coat: Coat | null) => ({
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.full,
        backgroundColor: coat ? COAT_COLORS[coat].fill : theme.colors.surfaceRaised,
    }),
    initials: (size: number, coat: Coat | null) => ({
        fontFamily: FONT_FAMILIES.bold,
        fontSize: Math.round(size / 3),
        color: coat ? COAT_COLORS[coat].text : theme.colors.text,
    }),
}));

interface AvatarProps {
    name: string;
    /** A horse's coat. Omitted for people. */
    colour?: string | null;
    size?: number;
}

export function Avatar({ name, colour, size = 44 }: AvatarProps): ReactElement {
    const coat = colour && Object.hasOwn(COAT_COLORS, colour) ? (colour as Coat) : null;
    return (
        <View aria-hidden style={styles.circle(size, coat)}>
            <Text allowFontScaling={false} style={styles.initials(size, coat)}>
                {getInitials(name)}
            </Text>
        </View>
    );
}
