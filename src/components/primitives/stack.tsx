import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface StackLayout {
    /** In spacing units of 4 points. */
    gap?: number;
    align?: FlexStyle['alignItems'];
    justify?: FlexStyle['justifyContent'];
    /** Takes the parent's remaining space. */
    isFlexible?: boolean;
    isWrapping?: boolean;
}

const styles = StyleSheet.create((theme) => ({
    stack: (flexDirection: 'row' | 'column', layout: StackLayout) => ({
        flexDirection,
        gap: theme.space(layout.gap ?? 0),
        alignItems: layout.align ?? (flexDirection === 'row' ? 'center' : 'stretch'),
        justifyContent: layout.justify ?? 'flex-start',
        flexWrap: layout.isWrapping ? 'wrap' : 'nowrap',
        ...(layout.isFlexible && { flex: 1 }),
    }),
}));

type StackProps = StackLayout & ViewProps;

function Stack({
    direction,
    gap,
    align,
    justify,
    isFlexible,
    isWrapping,
    style,
    ...props
}: StackProps & { direction: 'row' | 'column' }): ReactElement {
    const layout = { gap, align, justify, isFlexible, isWrapping };
    return <View style={[styles.stack(direction, layout), style]} {...props} />;
}

export function HStack(props: StackProps): ReactElement {
    return <Stack direction="row" {...props} />;
}

export function VStack(props: StackProps): ReactElement {
    return <Stack direction="column" {...props} />;
}
