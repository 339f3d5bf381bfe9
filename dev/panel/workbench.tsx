import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { WatchFace } from '../watch/watch-face';
import { Panel } from './panel';
import { PhoneFrame } from './phone-frame';

const MIN_WIDE_WINDOW_WIDTH = 1000;

const styles = StyleSheet.create((theme) => ({
    wide: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(6),
        padding: theme.space(4),
        backgroundColor: theme.colors.background,
    },
    narrow: { flex: 1 },
}));

/** In a wide browser window, puts the app in a phone frame beside the watch and the panel. */
export function Workbench({ children }: PropsWithChildren): ReactElement {
    const { width } = useWindowDimensions();
    const isWide = width >= MIN_WIDE_WINDOW_WIDTH && Platform.OS === 'web';
    const { watchLink, clock } = firstlotDev.services;

    return (
        <View style={isWide ? styles.wide : styles.narrow}>
            <PhoneFrame isVisible={isWide}>{children}</PhoneFrame>
            {isWide && <WatchFace link={watchLink} clock={clock} />}
            {isWide && <Panel />}
        </View>
    );
}
