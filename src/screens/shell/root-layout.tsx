import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useAccountStatus, useIsRecording } from '@/hooks/use-account';
import { usePermissions } from '@/hooks/use-permissions';
import { FONT_ASSETS } from '@/theme/fonts';

import { AppProviders } from './app-providers';
import { CrashScreen } from './crash-screen';
import { isPresentedFromBottom, ROUTES_BY_ACCESS, type Access } from './route-access';

/** From iOS 26, a swipe anywhere goes back by default, which competes with charts and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function useGuards(): Record<Access, boolean> {
    const status = useAccountStatus();
    const isRecording = useIsRecording();
    const { canRecord, canManageStable } = usePermissions();
    const isMember = status === 'ready';
    return {
        signedOut: status === 'signedOut',
        signedIn: status !== 'signedOut',
        member: isMember,
        // A revocation removes the role, but the running recording stays reachable.
        rider: isMember && (canRecord || isRecording),
        trainer: isMember && canManageStable,
    };
}

function RootStack(): ReactElement {
    const guards = useGuards();
    return (
        <Stack screenOptions={SCREEN_OPTIONS} unstable_screenErrorBoundary={CrashScreen}>
            {Object.entries(ROUTES_BY_ACCESS).map(([access, routeNames]) => (
                <Stack.Protected key={access} guard={guards[access as Access]}>
                    {routeNames.map((name) => (
                        <Stack.Screen
                            key={name}
                            name={name}
                            options={{
                                animation: isPresentedFromBottom(name)
                                    ? 'slide_from_bottom'
                                    : 'default',
                            }}
                        />
                    ))}
                </Stack.Protected>
            ))}
        </Stack>
    );
}

export function RootLayout(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    // After a font error the app runs in the system font.
    const isReady = areFontsLoaded || fontError !== null;

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <AppProviders>
            <RootStack />
        </AppProviders>
    );
}
