import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useHaptics } from '@/hooks/use-haptics';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

const HOLD_DURATION_MS = 1000;
const HOLD_ANIMATION = {
    duration: HOLD_DURATION_MS,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
};
const RELEASE_DURATION_MS = 150;
/** A gloved thumb on a moving horse drifts; the hold survives this many points of drift. */
const PRESS_RETENTION_OFFSET = 60;

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: theme.size.riderTarget + theme.space(2),
        paddingHorizontal: theme.space(6),
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(2),
        overflow: 'hidden',
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.text,
    },
    progress: { flex: 1, backgroundColor: theme.colors.danger },
}));

interface HoldButtonProps {
    label: string;
    icon?: LucideIcon;
    /** Called after a one-second hold, or at once on a double tap in TalkBack or VoiceOver. */
    onHold: () => void;
}

export function HoldButton({ label, icon, onHold }: HoldButtonProps): ReactElement {
    const haptics = useHaptics();
    const progress = useSharedValue(0);
    const progressStyle = useAnimatedStyle(() => ({
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        width: `${progress.get() * 100}%`,
    }));

    const [isPressed, setIsPressed] = useState(false);

    function completeHold(): void {
        haptics.play('success');
        onHold();
    }
    const handleHoldElapsed = useEffectEvent(completeHold);

    // `onLongPress` is not used because it is cancelled by 10 points of movement.
    useEffect(() => {
        if (!isPressed) return;
        haptics.play('impact');
        progress.set(withTiming(1, HOLD_ANIMATION));
        const timeoutId = setTimeout(() => handleHoldElapsed(), HOLD_DURATION_MS);
        return () => {
            clearTimeout(timeoutId);
            progress.set(withTiming(0, { duration: RELEASE_DURATION_MS }));
        };
    }, [isPressed, haptics, progress]);

    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={completeHold}
            onAccessibilityTap={completeHold}
            pressRetentionOffset={PRESS_RETENTION_OFFSET}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={styles.button}
        >
            <Animated.View style={progressStyle}>
                <View style={styles.progress} />
            </Animated.View>
            {icon && <Icon icon={icon} size={20} color="background" />}
            <Text variant="cardTitle" color="background" selectable={false}>
                {label}
            </Text>
        </Pressable>
    );
}
