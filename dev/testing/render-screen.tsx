import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { RuntimeProvider } from '@/runtime/runtime-provider';
import { AppProviders } from '@/screens/shell/app-providers';

import type { TestDevice } from './test-device';

/** Renders `screen` as the only route of an app that runs on `device`. Timers are Jest's. */
export function renderScreen(screen: ReactElement, device: TestDevice): void {
    function Providers({ children }: PropsWithChildren): ReactElement {
        return (
            <RuntimeProvider runtime={device.runtime}>
                <AppProviders>{children}</AppProviders>
            </RuntimeProvider>
        );
    }
    renderRouter({ index: () => screen }, { wrapper: Providers });
}
