import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';

type TargetSize = 'target' | 'riderTarget';

const styles = StyleSheet.create((theme) => ({
    // The margin cancels the padding, so that a larger target does not move the circle.
    target: (targetSize: TargetSize) => {
        const extension = (theme.size[targetSize] - theme.size.target) / 2;
        return { padding: extension, margin: -extension };
    },
    circle: (background: ColorName | null) => ({
        width: theme.size.target,
        height: theme.size.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.full,
        backgroundColor: background ? theme.colors[background] : 'transparent',
    }),
}));

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    /** The size of the area that can be pressed. The circle keeps its size. */
    targetSize?: TargetSize;
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'secondary',
    targetSize = 'target',
    isDisabled,
}: IconButtonProps): ReactElement {
    const { background, foreground } = BUTTON_VARIANTS[variant];
    return (
        <Touchable
            aria-label={label}
            haptic="impact"
            hitSlop={4}
            isDisabled={isDisabled}
            onPress={onPress}
            style={styles.target(targetSize)}
        >
            <View style={styles.circle(background)}>
                <Icon icon={icon} size={24} color={foreground} />
            </View>
        </Touchable>
    );
}
