import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { Spinner } from '../feedback/spinner';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { BUTTON_VARIANTS, type ButtonVariant } from './button-variants';

const BUTTON_SIZES = { small: 'target', medium: 'control', large: 'riderTarget' } as const;

type ButtonSize = keyof typeof BUTTON_SIZES;

const styles = StyleSheet.create((theme) => ({
    button: (background: ColorName | null, size: ButtonSize) => ({
        minHeight: theme.size[BUTTON_SIZES[size]],
        paddingHorizontal: theme.space(size === 'small' ? 4 : 6),
        paddingVertical: theme.space(1),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        borderRadius: theme.radius.full,
        backgroundColor: background ? theme.colors[background] : 'transparent',
    }),
}));

interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    size?: ButtonSize;
    icon?: LucideIcon;
    /** Shows a spinner and ignores presses. */
    isLoading?: boolean;
    isDisabled?: boolean;
    /** Replaces `label` for screen readers. */
    'aria-label'?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'medium',
    icon,
    isLoading = false,
    isDisabled,
    'aria-label': accessibleLabel = label,
    style,
}: ButtonProps): ReactElement {
    const { background, foreground } = BUTTON_VARIANTS[variant];
    return (
        <Touchable
            aria-label={accessibleLabel}
            aria-busy={isLoading}
            haptic="impact"
            isDisabled={isDisabled}
            onPress={isLoading ? undefined : onPress}
            style={[styles.button(background, size), style]}
        >
            {isLoading ? (
                <Spinner color={foreground} />
            ) : (
                <>
                    {icon && (
                        <Icon icon={icon} size={size === 'small' ? 18 : 20} color={foreground} />
                    )}
                    <Text
                        variant={size === 'small' ? 'label' : 'bodyStrong'}
                        color={foreground}
                        align="center"
                    >
                        {label}
                    </Text>
                </>
            )}
        </Touchable>
    );
}
