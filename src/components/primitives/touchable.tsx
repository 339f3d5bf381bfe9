import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useHaptics } from '@/hooks/use-haptics';
import type { HapticFeedback } from '@/services/haptics/types';

const styles = StyleSheet.create({
    feedback: (isPressed: boolean, isDisabled: boolean) => ({
        opacity: isDisabled ? 0.4 : isPressed ? 0.65 : 1,
    }),
});

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
    onPress?: () => void;
    style?: StyleProp<ViewStyle>;
    haptic?: HapticFeedback;
    isDisabled?: boolean;
}

/** The base of every control: a button role, pressed feedback and an optional haptic. */
export function Touchable({
    onPress,
    style,
    haptic,
    isDisabled = false,
    ...props
}: TouchableProps): ReactElement {
    const haptics = useHaptics();

    function handlePress(): void {
        if (haptic) haptics.play(haptic);
        onPress?.();
    }

    return (
        <Pressable
            role="button"
            disabled={isDisabled}
            onPress={handlePress}
            style={({ pressed }) => [style, styles.feedback(pressed, isDisabled)]}
            {...props}
        />
    );
}
