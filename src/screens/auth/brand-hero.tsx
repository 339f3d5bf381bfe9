import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '@/components';

import { GallopIllustration } from './gallop-illustration';

const styles = StyleSheet.create((theme) => ({
    statusBar: (height: number) => ({ height, backgroundColor: theme.colors.accent }),
    hero: {
        flexGrow: 1,
        justifyContent: 'space-between',
        marginHorizontal: -theme.gutter,
        marginTop: -theme.space(2),
        backgroundColor: theme.colors.accent,
    },
    wordmark: { fontSize: 56, lineHeight: 62, letterSpacing: -2.4 },
    titles: {
        zIndex: 1,
        gap: theme.space(1),
        paddingHorizontal: theme.space(5),
        paddingTop: theme.space(6),
    },
    // The titles overlap the illustration's empty sky, and its ground hides the hero's lower edge.
    illustration: { aspectRatio: 390 / 200, marginTop: -theme.space(10), marginBottom: -1 },
}));

/** The screen's header above a `BrandHero`: it keeps the accent behind the status bar. */
export function BrandHeader(): ReactElement {
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    return (
        <View style={styles.statusBar(insets.top)}>{isFocused && <StatusBar style="dark" />}</View>
    );
}

/** Fills the screen's width and spare height, and scrolls away when the keyboard opens. */
export function BrandHero(): ReactElement {
    const { t } = useTranslation(['auth', 'common']);
    return (
        <View style={styles.hero}>
            <View style={styles.titles}>
                <Text role="heading" variant="title" color="onAccent" style={styles.wordmark}>
                    {t('common:appName')}
                </Text>
                <Text variant="cardTitle" color="onAccent">
                    {t('tagline')}
                </Text>
            </View>
            <View aria-hidden style={styles.illustration}>
                <GallopIllustration />
            </View>
        </View>
    );
}
