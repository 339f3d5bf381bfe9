import { QueryClient } from '@tanstack/react-query';

import { type Account, createAccount } from '@/account/account';
import { startAlerts } from '@/alerts/start-alerts';
import type { ApiClient } from '@/api/client';
import { startLivePublisher } from '@/live/publisher';
import { createLiveViewer, type LiveViewer } from '@/live/viewer';
import type { UnitSystem } from '@/metrics/types';
import { startCues } from '@/recording/cues';
import { createRecorder, type Recorder } from '@/recording/recorder';
import { createSensorManager, type SensorManager } from '@/sensors/sensor-manager';
import type { Services } from '@/services';
import { migrateStorage } from '@/storage/migrations';
import { createPreferencesStore, type PreferencesStore } from '@/stores/preferences';
import { startReadReceipts } from '@/sync/read-receipts';
import { createSessionOutbox } from '@/sync/session-outbox';
import { createStableManager, type StableManager } from '@/sync/stable-manager';
import { startWatchBridge } from '@/watch/watch-bridge';

/** The app's long-lived objects. They exist outside React, so a background launch can record. */
export interface Runtime {
    services: Services;
    api: ApiClient;
    queryClient: QueryClient;
    preferences: PreferencesStore;
    account: Account;
    stables: StableManager;
    sensorManager: SensorManager;
    recorder: Recorder;
    liveViewer: LiveViewer;
}

export function createRuntime(services: Services): Runtime {
    migrateStorage(services.storage);

    const preferences = createPreferencesStore(services.storage);
    const account = createAccount(services);
    const { api } = account;
    const stables = createStableManager({
        services,
        api,
        account,
        onRecordingReleased: (sessionId) => recorder.deleteJournal(sessionId),
    });
    const sensorManager = createSensorManager(services);
    const outbox = createSessionOutbox(stables);
    const recorder = createRecorder({ services, sensorManager, outbox });
    const queryClient = createQueryClient(services, account);
    const liveDependencies = { services, getToken: () => account.getToken() };
    const liveViewer = createLiveViewer(liveDependencies);

    function getUnitSystem(): UnitSystem {
        const stable = stables.store.getState().current?.repository.getStable();
        return preferences.getState().unitSystem ?? stable?.units ?? 'metric';
    }

    stables.start();
    startReadReceipts(api, stables);
    startCues(services, recorder, () => {
        const { areCalloutsEnabled, calloutMinSpeedMs } = preferences.getState();
        return { areCalloutsEnabled, calloutMinSpeedMs, units: getUnitSystem() };
    });
    startLivePublisher(liveDependencies, recorder);
    startWatchBridge({ services, recorder, sensorManager, getUnitSystem });
    startAlerts({ services, stables, preferences });
    recorder.restore();

    return {
        services,
        api,
        queryClient,
        preferences,
        account,
        stables,
        sensorManager,
        recorder,
        liveViewer,
    };
}

function createQueryClient({ network }: Services, account: Account): QueryClient {
    // Requests fail at once when offline, so that the screen can say so and offer Retry.
    const requestOptions = { networkMode: 'always', retry: false } as const;
    const queryClient = new QueryClient({
        defaultOptions: { queries: requestOptions, mutations: requestOptions },
    });

    account.store.subscribe((state, previousState) => {
        if (state.user?.id !== previousState.user?.id) {
            queryClient.clear();
        }
    });
    network.onOnlineChange((isOnline) => {
        if (isOnline) {
            void queryClient.refetchQueries({
                type: 'active',
                predicate: (query) => query.state.status === 'error',
            });
        }
    });
    return queryClient;
}
