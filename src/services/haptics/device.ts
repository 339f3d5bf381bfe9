import * as Haptics from 'expo-haptics';
import noop from 'lodash/noop';
import times from 'lodash/times';
import { Platform, Vibration } from 'react-native';

import type { HapticFeedback, HapticsService } from './types';

const PULSE_MS = 400;
const PAUSE_MS = 250;

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Android's pattern alternates pause and pulse. iOS's lists the delay before each fixed pulse. */
function buildPattern(pulseCount: number): number[] {
    return times(pulseCount, (index) => {
        if (Platform.OS === 'android') return [index === 0 ? 0 : PAUSE_MS, PULSE_MS];
        return [index === 0 ? 0 : PULSE_MS + PAUSE_MS];
    }).flat();
}

export function createDeviceHaptics(): HapticsService {
    return {
        play: (feedback) => void FEEDBACK_PLAYERS[feedback]().catch(noop),
        vibrate: (pulseCount) => Vibration.vibrate(buildPattern(pulseCount)),
    };
}
