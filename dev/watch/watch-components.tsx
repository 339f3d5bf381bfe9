import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { THEMES, type ColorName } from '@/theme/tokens';

const { colors, typography } = THEMES.dark;

export const watchStyles = StyleSheet.create({
    container: { alignSelf: 'center', width: 220, gap: 8 },
    screen: {
        height: 264,
        gap: 2,
        padding: 16,
        borderWidth: 6,
        borderRadius: 48,
        borderColor: colors.hairline,
        backgroundColor: '#000000',
    },
    fill: { flex: 1 },
    notice: { flex: 1, justifyContent: 'center', gap: 6 },
    centred: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
    title: { ...typography.cardTitle, color: colors.text },
    name: { ...typography.captionStrong, flex: 1, color: colors.text },
    detail: { ...typography.caption, color: colors.textMuted },
    warning: { color: colors.warning },
    figure: { ...typography.figureLarge, fontVariant: ['tabular-nums'] },
    button: {
        height: 44,
        marginTop: 4,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 22,
    },
});

export function WatchNotice({ title, detail }: { title?: string; detail?: string }): ReactElement {
    return (
        <View style={watchStyles.notice}>
            {title !== undefined && (
                <Text style={[watchStyles.title, watchStyles.centred]}>{title}</Text>
            )}
            {detail !== undefined && (
                <Text style={[watchStyles.detail, watchStyles.centred]}>{detail}</Text>
            )}
        </View>
    );
}

interface WatchMetricProps {
    label: string;
    value?: string;
    unit?: string;
    color: ColorName;
}

export function WatchMetric({ label, value, unit, color }: WatchMetricProps): ReactElement {
    return (
        <View
            accessible
            role="group"
            aria-label={`${label}: ${value} ${unit}`}
            style={watchStyles.row}
        >
            <Text style={[watchStyles.figure, { color: colors[color] }]}>{value}</Text>
            <Text style={watchStyles.detail}>{unit}</Text>
        </View>
    );
}

interface WatchButtonProps {
    label: string;
    color: 'accent' | 'danger' | 'surfaceRaised';
    onPress: () => void;
}

export function WatchButton({ label, color, onPress }: WatchButtonProps): ReactElement {
    const labelColor = color === 'surfaceRaised' ? colors.text : colors.onAccent;
    return (
        <Pressable
            role="button"
            onPress={onPress}
            style={[watchStyles.button, { backgroundColor: colors[color] }]}
        >
            <Text style={[typography.bodyStrong, { color: labelColor }]}>{label}</Text>
        </Pressable>
    );
}
