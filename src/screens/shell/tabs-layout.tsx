import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useRole } from '@/hooks/use-account';
import { useNotificationTaps } from '@/hooks/use-notification-taps';

import { CrashScreen } from './crash-screen';
import { SessionBar } from './session-bar';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
    const role = useRole();
    useNotificationTaps();
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={(props) => (
                <>
                    <SessionBar />
                    <TabBar {...props} />
                </>
            )}
            unstable_screenErrorBoundary={CrashScreen}
        >
            <Tabs.Protected guard={role !== 'owner'}>
                <Tabs.Screen name="index" />
            </Tabs.Protected>
            <Tabs.Protected guard={role === 'trainer'}>
                <Tabs.Screen name="live" />
            </Tabs.Protected>
            <Tabs.Protected guard={role === 'trainer' || role === 'owner'}>
                <Tabs.Screen name="reports" />
            </Tabs.Protected>
            <Tabs.Screen name="settings" />
        </Tabs>
    );
}
