import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Option } from '@/locale';

import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

const styles = StyleSheet.create((theme) => ({
    chip: (isSelected: boolean) => ({
        minHeight: theme.size.target,
        minWidth: theme.size.control,
        maxWidth: '100%',
        paddingHorizontal: theme.space(4),
        paddingVertical: theme.space(2),
        justifyContent: 'center',
        borderRadius: theme.radius.full,
        backgroundColor: isSelected ? theme.colors.text : theme.colors.surface,
    }),
    wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space(1.5) },
    scrollingGroup: {
        flexDirection: 'row',
        gap: theme.space(1.5),
        paddingHorizontal: theme.gutter,
    },
    scrollFrame: { marginHorizontal: -theme.gutter },
}));

export interface SingleChoiceProps<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: Option<Value>[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
}

interface ChipsProps<Value> extends SingleChoiceProps<Value> {
    /** One line that scrolls to the edges of a padded screen, instead of wrapping. */
    isScrollable?: boolean;
}

export function Chips<Value>({
    label,
    options,
    value,
    onChange,
    isScrollable = false,
}: ChipsProps<Value>): ReactElement {
    const group = (
        <View
            role="radiogroup"
            aria-label={label}
            style={isScrollable ? styles.scrollingGroup : styles.wrappingGroup}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={isSelected}
                        haptic="selection"
                        onPress={() => onChange(option.value)}
                        style={styles.chip(isSelected)}
                    >
                        <Text
                            variant="label"
                            color={isSelected ? 'background' : 'text'}
                            align="center"
                        >
                            {option.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
    if (!isScrollable) return group;
    return (
        <View style={styles.scrollFrame}>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps="handled"
                showsHorizontalScrollIndicator={false}
            >
                {group}
            </ScrollView>
        </View>
    );
}
