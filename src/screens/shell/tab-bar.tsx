import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import FileText from 'lucide-react-native/icons/file-text';
import Radio from 'lucide-react-native/icons/radio';
import Settings2 from 'lucide-react-native/icons/settings-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, Text, Touchable } from '@/components';

const TABS: Record<
    string,
    { icon: LucideIcon; labelKey: 'horses' | 'live' | 'reports' | 'settings' }
> = {
    index: { icon: ChessKnight, labelKey: 'horses' },
    live: { icon: Radio, labelKey: 'live' },
    reports: { icon: FileText, labelKey: 'reports' },
    settings: { icon: Settings2, labelKey: 'settings' },
};

const styles = StyleSheet.create((theme) => ({
    bar: (bottomInset: number) => ({
        flexDirection: 'row',
        paddingBottom: bottomInset,
        borderTopLeftRadius: theme.radius.tile,
        borderTopRightRadius: theme.radius.tile,
        backgroundColor: theme.colors.overlay,
        boxShadow: '0 -1px 10px #00000014',
    }),
    tab: {
        flex: 1,
        minHeight: theme.size.riderTarget,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space(1),
    },
}));

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { t } = useTranslation();

    function openTab(route: (typeof state.routes)[number]): void {
        // The event lets the open tab scroll to its top.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name);
    }

    return (
        <View role="tablist" style={styles.bar(insets.bottom)}>
            {state.routes.map((route, index) => {
                const { icon, labelKey } = TABS[route.name];
                const isSelected = index === state.index;
                const color = isSelected ? 'text' : 'textMuted';
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        haptic="impact"
                        onPress={() => openTab(route)}
                        style={styles.tab}
                    >
                        <Icon icon={icon} color={color} />
                        <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
                            {t(`tabs.${labelKey}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
