import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import type { SingleChoiceProps } from './chips';

const THUMB_TRANSITION_MS = 200;

const styles = StyleSheet.create((theme) => ({
    track: {
        paddingHorizontal: theme.space(1),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.surface,
    },
    segments: { flexDirection: 'row' },
    segment: { flex: 1, minHeight: theme.space(12), justifyContent: 'center' },
    thumb: {
        flex: 1,
        marginVertical: theme.space(1),
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.surfaceRaised,
    },
}));

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
    /** Announces the segments as in-page tabs instead of radio buttons. */
    isTabList?: boolean;
}

export function SegmentedControl<Value>({
    label,
    options,
    value,
    onChange,
    isTabList = false,
}: SegmentedControlProps<Value>): ReactElement {
    const selectedIndex = options.findIndex((option) => option.value === value);
    const segmentPercent = 100 / options.length;
    return (
        <View style={styles.track}>
            <View
                role={isTabList ? 'tablist' : 'radiogroup'}
                aria-label={label}
                style={styles.segments}
            >
                {selectedIndex >= 0 && (
                    <Animated.View
                        style={{
                            position: 'absolute',
                            height: '100%',
                            width: `${segmentPercent}%`,
                            left: `${selectedIndex * segmentPercent}%`,
                            transitionProperty: 'left',
                            transitionDuration: THUMB_TRANSITION_MS,
                        }}
                    >
                        <View style={styles.thumb} />
                    </Animated.View>
                )}
                {options.map((option, index) => {
                    const isSelected = index === selectedIndex;
                    return (
                        <Touchable
                            key={String(option.value)}
                            role={isTabList ? 'tab' : 'radio'}
                            {...{ [isTabList ? 'aria-selected' : 'aria-checked']: isSelected }}
                            haptic="selection"
                            onPress={() => onChange(option.value)}
                            style={styles.segment}
                        >
                            <Text
                                variant="labelNarrow"
                                color={isSelected ? 'text' : 'textMuted'}
                                align="center"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                            >
                                {option.label}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
        </View>
    );
}
