import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { UnistylesRuntime } from 'react-native-unistyles';

import { ConfirmationHost, ModalBackground, ToastHost } from '@/components';
import { usePreference } from '@/hooks/use-preferences';
import { i18n } from '@/locale';
import { createNavigationTheme, createPaperTheme } from '@/theme/library-themes';
import { THEMES } from '@/theme/tokens';

function useThemeName(): keyof typeof THEMES {
    const preference = usePreference('theme');
    const systemScheme = useColorScheme();
    if (preference !== 'system') return preference;
    return systemScheme === 'light' ? 'light' : 'dark';
}

/** Everything that the components need above them, themed from the user's preference. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
    const themeName = useThemeName();
    const theme = THEMES[themeName];
    const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
    const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

    useLayoutEffect(() => {
        UnistylesRuntime.setTheme(themeName);
        void setBackgroundColorAsync(THEMES[themeName].colors.background);
    }, [themeName]);

    return (
        <GestureHandlerRootView>
            <I18nextProvider i18n={i18n}>
                <KeyboardProvider>
                    <ThemeProvider value={navigationTheme}>
                        <PaperProvider theme={paperTheme}>
                            <StatusBar style={theme.isDark ? 'light' : 'dark'} />
                            <ModalBackground>{children}</ModalBackground>
                            <ConfirmationHost />
                            <ToastHost />
                        </PaperProvider>
                    </ThemeProvider>
                </KeyboardProvider>
            </I18nextProvider>
        </GestureHandlerRootView>
    );
}
