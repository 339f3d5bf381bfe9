import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Panel } from './panel';
import { PhoneFrame } from './phone-frame';

const MIN_WIDE_WINDOW_WIDTH = 900;

const styles = StyleSheet.create((theme) => ({
    wide: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(12),
        padding: theme.space(4),
        backgroundColor: theme.colors.background,
    },
    narrow: { flex: 1 },
}));

/** In a wide browser window, puts the app in a phone frame beside the simulator panel. */
export function Workbench({ children }: PropsWithChildren): ReactElement {
    const isWide = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH && Platform.OS === 'web';

    return (
        <View style={isWide ? styles.wide : styles.narrow}>
            <PhoneFrame isVisible={isWide}>{children}</PhoneFrame>
            {isWide && <Panel />}
        </View>
    );
}
