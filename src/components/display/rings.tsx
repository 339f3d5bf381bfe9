import clamp from 'lodash/clamp';
import type { PropsWithChildren, ReactElement } from 'react';
import { Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { formatNumber } from '@/locale';
import { FONT_FAMILIES, type ColorName } from '@/theme/tokens';

const MAX_STROKE_WIDTH = 14;

const styles = StyleSheet.create((theme) => ({
    ring: (size: number) => ({ width: size, height: size }),
    content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    score: (size: number, isMissing: boolean) => ({
        fontFamily: FONT_FAMILIES.bold,
        fontSize: Math.round(size * 0.34),
        letterSpacing: -size / 100,
        color: isMissing ? theme.colors.textMuted : theme.colors.text,
    }),
}));

interface ProgressRingProps extends PropsWithChildren {
    /** 0 to 1, clockwise from the top. */
    progress: number;
    size: number;
    color?: ColorName;
}

export function ProgressRing({
    progress,
    size,
    color = 'chartPrimary',
    children,
}: ProgressRingProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const strokeWidth = Math.min(size * 0.085, MAX_STROKE_WIDTH);
    const center = size / 2;
    const radius = center - strokeWidth / 2;
    const circumference = 2 * Math.PI * radius;
    const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
    return (
        <View style={styles.ring(size)}>
            <Svg aria-hidden width={size} height={size}>
                <Circle {...circleProps} stroke={colors.surfaceRaised} />
                {progress > 0 && (
                    <Circle
                        {...circleProps}
                        stroke={colors[color]}
                        strokeLinecap="round"
                        strokeDasharray={[circumference * clamp(progress, 0, 1), circumference]}
                        transform={`rotate(-90 ${center} ${center})`}
                    />
                )}
            </Svg>
            <View style={styles.content}>{children}</View>
        </View>
    );
}

interface ScoreRingProps {
    /** 0 to 100. */
    score: number | null;
    /** Names the score for screen readers, which read it before the value. */
    label: string;
    size?: number;
    color?: ColorName;
}

export function ScoreRing({ score, label, size = 56, color }: ScoreRingProps): ReactElement {
    const scoreText = formatNumber(score);
    return (
        <View accessible role="img" aria-label={`${label} ${scoreText}`}>
            <ProgressRing progress={(score ?? 0) / 100} size={size} color={color}>
                <Text allowFontScaling={false} style={styles.score(size, score === null)}>
                    {scoreText}
                </Text>
            </ProgressRing>
        </View>
    );
}
