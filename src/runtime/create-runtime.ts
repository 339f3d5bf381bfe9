import { QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferences';

export interface Runtime {
    services: Services;
    queryClient: QueryClient;
    preferences: PreferencesStore;
}

export function createRuntime(services: Services): Runtime {
    return {
        services,
        queryClient: new QueryClient(),
        preferences: createPreferencesStore(services.storage),
    };
}
