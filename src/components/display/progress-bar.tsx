import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

const styles = StyleSheet.create((theme) => ({
    track: {
        height: 8,
        overflow: 'hidden',
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.surfaceRaised,
    },
    fill: (percent: number, color: ColorName) => ({
        width: `${percent}%`,
        height: '100%',
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors[color],
    }),
}));

interface ProgressBarProps {
    /** 0 to 1. */
    progress: number;
    label: string;
    color?: ColorName;
}

export function ProgressBar({
    progress,
    label,
    color = 'chartPrimary',
}: ProgressBarProps): ReactElement {
    const percent = Math.round(clamp(progress, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={styles.fill(percent, color)} />
        </View>
    );
}
