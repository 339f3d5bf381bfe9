import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HStack, Icon, Text } from '@/components';

import { usePolledValue, useSetting } from './hooks';

const SCREEN = { width: 390, height: 844, topInset: 44, bottomInset: 22 };
const BEZEL_WIDTH = 8;

const styles = StyleSheet.create((theme) => ({
    frame: {
        width: SCREEN.width + 2 * BEZEL_WIDTH,
        height: '100%',
        maxHeight: SCREEN.height + 2 * BEZEL_WIDTH,
        borderWidth: BEZEL_WIDTH,
        borderColor: theme.colors.hairline,
        borderRadius: 52,
        overflow: 'hidden',
    },
    fill: { flex: 1, overflow: 'hidden' },
    statusBar: { height: SCREEN.topInset, paddingHorizontal: theme.space(8) },
    homeBar: { height: SCREEN.bottomInset, alignItems: 'center', justifyContent: 'center' },
    homeIndicator: {
        width: 134,
        height: 5,
        borderRadius: theme.radius.full,
        backgroundColor: theme.colors.text,
    },
}));

function formatClockTime(): string {
    const date = new Date(firstlotDev.services.clock.getWallTimeMs());
    return date.toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
}

function StatusBar(): ReactElement {
    const [isAirplaneMode] = useSetting('isAirplaneMode');
    const time = usePolledValue(formatClockTime);

    return (
        <HStack justify="space-between" style={styles.statusBar}>
            <Text variant="label">{time}</Text>
            <HStack gap={1.5}>
                <Icon icon={isAirplaneMode ? Plane : Wifi} size={16} />
                <Icon icon={BatteryFull} size={20} />
            </HStack>
        </HStack>
    );
}

/** `children` stay mounted when `isVisible` changes, so resizing the window keeps the app's state. */
export function PhoneFrame({
    isVisible,
    children,
}: PropsWithChildren<{ isVisible: boolean }>): ReactElement {
    return (
        <View style={isVisible ? styles.frame : styles.fill}>
            {isVisible && <StatusBar />}
            <View style={styles.fill}>{children}</View>
            {isVisible && (
                <View style={styles.homeBar}>
                    <View style={styles.homeIndicator} />
                </View>
            )}
        </View>
    );
}
