import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';

import type { Services } from '@/services';

import type { Runtime } from './create-runtime';

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({
    runtime,
    children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
    return (
        <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
    );
}

export function useRuntime(): Runtime {
    const runtime = use(RuntimeContext);
    if (runtime === null) {
        throw new Error('useRuntime must be called inside a RuntimeProvider');
    }
    return runtime;
}

export function useServices(): Services {
    return useRuntime().services;
}
