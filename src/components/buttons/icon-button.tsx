import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../primitives/icon';
import { Touchable } from '../primitives/touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';

const styles = StyleSheet.create((theme) => ({
    button: (background: ColorName | null) => ({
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
    isDisabled?: boolean;
}

export function IconButton({
    icon,
    label,
    onPress,
    variant = 'secondary',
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
            style={styles.button(background)}
        >
            <Icon icon={icon} size={24} color={foreground} />
        </Touchable>
    );
}
