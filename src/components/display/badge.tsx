import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { TONE_COLORS, type ColorName, type Tone } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

const styles = StyleSheet.create((theme) => ({
    badge: (background: ColorName) => ({
        maxWidth: '100%',
        paddingHorizontal: theme.space(2.5),
        paddingVertical: theme.space(1),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(1),
        borderRadius: theme.radius.tile,
        backgroundColor: theme.colors[background],
    }),
}));

interface BadgeProps {
    label: string;
    tone?: Tone;
    icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
    const { foreground, background } = TONE_COLORS[tone];
    return (
        <View style={styles.badge(background)}>
            {icon && <Icon icon={icon} size={14} color={foreground} />}
            <Text variant="captionStrong" color={foreground}>
                {label}
            </Text>
        </View>
    );
}
