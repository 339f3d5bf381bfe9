import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { Row, type RowProps } from '../layout/row';
import { Icon } from '../primitives/icon';

const SWITCH_WIDTH = 54;
const THUMB_SIZE = 26;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = SWITCH_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;
const THUMB_TRANSITION_MS = 200;

const styles = StyleSheet.create((theme) => ({
    track: (isOn: boolean) => ({
        width: SWITCH_WIDTH,
        padding: THUMB_MARGIN,
        borderRadius: theme.radius.full,
        backgroundColor: isOn ? theme.colors.text : theme.colors.hairline,
    }),
    thumb: (isOn: boolean) => ({
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: theme.radius.full,
        backgroundColor: isOn ? theme.colors.background : theme.colors.textMuted,
    }),
    mark: (isChecked: boolean, isRound: boolean) => ({
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderRadius: isRound ? theme.radius.full : theme.radius.chip,
        borderColor: isChecked ? theme.colors.text : theme.colors.textMuted,
        backgroundColor: isChecked ? theme.colors.text : 'transparent',
    }),
}));

export interface ToggleRowProps extends Pick<
    RowProps,
    'title' | 'subtitle' | 'icon' | 'left' | 'isDisabled'
> {
    value: boolean;
    onChange: (value: boolean) => void;
}

function ToggleRow({
    value,
    onChange,
    ...rowProps
}: ToggleRowProps & Pick<RowProps, 'role' | 'right'>): ReactElement {
    return (
        <Row
            aria-checked={value}
            haptic="selection"
            hasChevron={false}
            onPress={() => onChange(!value)}
            {...rowProps}
        />
    );
}

export function SwitchRow(props: ToggleRowProps): ReactElement {
    const toggle = (
        <View style={styles.track(props.value)}>
            <Animated.View
                style={{
                    transform: [{ translateX: props.value ? THUMB_TRAVEL : 0 }],
                    transitionProperty: 'transform',
                    transitionDuration: THUMB_TRANSITION_MS,
                }}
            >
                <View style={styles.thumb(props.value)} />
            </Animated.View>
        </View>
    );
    return <ToggleRow role="switch" right={toggle} {...props} />;
}

export function CheckRow({
    role = 'checkbox',
    ...props
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }): ReactElement {
    const mark = (
        <View style={styles.mark(props.value, role === 'radio')}>
            {props.value && <Icon icon={Check} size={16} color="background" />}
        </View>
    );
    return <ToggleRow role={role} right={mark} {...props} />;
}
