import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
    Children,
    Fragment,
    isValidElement,
    type PropsWithChildren,
    type ReactElement,
    type ReactNode,
} from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { FieldFrame } from '../forms/field-frame';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable, type TouchableProps } from '../primitives/touchable';

const styles = StyleSheet.create((theme) => ({
    group: {
        paddingHorizontal: theme.space(5),
        paddingVertical: theme.space(1),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    row: {
        minHeight: theme.size.control,
        paddingVertical: theme.space(3),
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space(3),
    },
    divider: { height: 1, backgroundColor: theme.colors.hairline },
    stressedText: { flex: 1 },
    mutedText: { maxWidth: '60%', flexShrink: 0 },
}));

/** Separates the rendered `children` with hairlines. */
export function RowList({ children }: PropsWithChildren): ReactElement {
    return (
        <View>
            {Children.toArray(children)
                .filter(isValidElement)
                .map((child, index) => (
                    <Fragment key={child.key}>
                        {index > 0 && <View style={styles.divider} />}
                        {child}
                    </Fragment>
                ))}
        </View>
    );
}

interface RowGroupProps extends PropsWithChildren {
    label?: string;
    hint?: string;
    error?: string;
}

/** A card of rows, with an optional label above and hint or error below. */
export function RowGroup({ children, ...frameProps }: RowGroupProps): ReactElement {
    return (
        <FieldFrame {...frameProps}>
            <View style={styles.group}>
                <RowList>{children}</RowList>
            </View>
        </FieldFrame>
    );
}

export interface RowProps extends Pick<
    TouchableProps,
    'onPress' | 'isDisabled' | 'role' | 'haptic' | 'aria-label' | 'aria-checked'
> {
    title: string;
    subtitle?: string;
    value?: string;
    /** `value` mutes the title and stresses the value, as in a form. */
    emphasis?: 'title' | 'value';
    icon?: LucideIcon;
    iconColor?: ColorName;
    left?: ReactNode;
    /** Not interactive when the row has `onPress`. */
    right?: ReactNode;
    isDestructive?: boolean;
    /** Defaults to true for a pressable row that is not destructive. */
    hasChevron?: boolean;
}

export function Row({
    title,
    subtitle,
    value,
    emphasis = 'title',
    icon,
    iconColor,
    left,
    right,
    isDestructive = false,
    hasChevron,
    ...touchableProps
}: RowProps): ReactElement {
    const isValueStressed = emphasis === 'value' && value !== undefined;
    const isPressable = touchableProps.onPress !== undefined;
    const color = isDestructive ? 'danger' : 'text';
    const content = (
        <>
            {icon && <Icon icon={icon} color={iconColor ?? color} />}
            {left}
            <View style={isValueStressed ? styles.mutedText : styles.stressedText}>
                <Text
                    variant={isValueStressed ? 'bodyMedium' : 'bodyStrong'}
                    color={isValueStressed ? 'textMuted' : color}
                >
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="detail" color="textMuted">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {value !== undefined && (
                <Text
                    variant={isValueStressed ? 'bodyStrong' : 'detail'}
                    color={isValueStressed ? 'text' : 'textMuted'}
                    align="right"
                    style={isValueStressed ? styles.stressedText : styles.mutedText}
                >
                    {value}
                </Text>
            )}
            {right}
            {(hasChevron ?? (isPressable && !isDestructive)) && (
                <Icon icon={ChevronRight} size={20} />
            )}
        </>
    );
    if (!isPressable) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable style={styles.row} {...touchableProps}>
            {content}
        </Touchable>
    );
}
