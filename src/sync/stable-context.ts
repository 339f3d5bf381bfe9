import type { ApiClient } from '@/api/client';
import { getLocalDate } from '@/locale';
import type { Services } from '@/services';
import { openScopedStorage, type Scope } from '@/storage/scopes';
import { createChoicesStore, type ChoicesStore } from '@/stores/choices';

import { createStableActions, type StableActions } from './actions';
import { openRepository, type Repository } from './repository';
import { createSyncEngine, type SyncEngine, type SyncEngineOptions } from './sync-engine';

/** Everything that the phone holds for one user in one stable. */
export interface StableContext extends Scope {
    repository: Repository;
    actions: StableActions;
    syncEngine: SyncEngine;
    choices: ChoicesStore;
}

export type DataServices = Pick<Services, 'clock' | 'lifecycle' | 'network' | 'random' | 'storage'>;

interface StableContextOptions extends Pick<
    SyncEngineOptions,
    'canPull' | 'onAccessChange' | 'onRecordingReleased'
> {
    services: DataServices;
    api: ApiClient;
    scope: Scope;
}

/** Opens the data of `scope`, with its sync engine stopped. Only one context may be open per scope. */
export function openStableContext({ scope, ...options }: StableContextOptions): StableContext {
    const { services } = options;
    const { stableId } = scope;
    const storage = openScopedStorage(services.storage, scope);
    const repository = openRepository(storage, () => {
        return getLocalDate(services.clock);
    });
    const syncEngine = createSyncEngine({ ...options, stableId, repository });

    return {
        ...scope,
        repository,
        syncEngine,
        actions: createStableActions({
            services,
            stableId,
            repository,
            onEnqueue: syncEngine.requestSync,
        }),
        choices: createChoicesStore(storage.getStore('choices')),
    };
}
