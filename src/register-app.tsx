/// <reference types="expo/types" />
// Unistyles must be configured before any module creates a style sheet.
import '@/theme/unistyles';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';

import { createRuntime, type Runtime } from '@/runtime/create-runtime';
import { RuntimeProvider } from '@/runtime/runtime-provider';
import type { Services } from '@/services';

const routes = require.context('./routes', true, /\.tsx$/);

/** Starts the app on `services`. `Wrapper` renders around the router, inside the runtime provider. */
export function registerApp(
    services: Services,
    Wrapper: ComponentType<PropsWithChildren> = Fragment,
): Runtime {
    // The root layout hides the splash screen once the fonts have loaded.
    void preventAutoHideAsync();

    // Created outside React, so that a launch in the background records without any view.
    const runtime = createRuntime(services);

    function App(): ReactElement {
        return (
            <RuntimeProvider runtime={runtime}>
                <Wrapper>
                    <ExpoRoot context={routes} />
                </Wrapper>
            </RuntimeProvider>
        );
    }

    registerRootComponent(App);
    return runtime;
}
