import union from 'lodash/union';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account } from '@/account/account';
import type { AccountState } from '@/account/account-store';
import type { ApiClient } from '@/api/client';
import { deleteScope, listScopes, type Scope } from '@/storage/scopes';

import { isPendingRecording } from './outbox-entry';
import { type DataServices, openStableContext, type StableContext } from './stable-context';

export interface StablesState {
    /** The stable on screen. */
    current: StableContext | null;
    /** Every stable of the user on this phone, those that the user has left included. */
    contexts: StableContext[];
}

/** Follows the account: opens and syncs the user's stables, and removes data that they may not keep. */
export interface StableManager {
    store: StoreApi<StablesState>;
    /** Also opens the scope of a user who has signed out, for a recording that ends afterwards. */
    getContext(scope: Scope): StableContext;
    /** Opens the stables of the cached account and starts to sync. */
    start(): void;
}

interface StableManagerOptions {
    services: DataServices;
    api: ApiClient;
    account: Account;
    onRecordingReleased(sessionId: string): void;
}

export function createStableManager(options: StableManagerOptions): StableManager {
    const { services, api, account, onRecordingReleased } = options;
    const store = createStore<StablesState>(() => ({ current: null, contexts: [] }));
    const openContexts = new Set<StableContext>();

    function isMember({ userId, stableId }: Scope): boolean {
        const { user, memberships } = account.store.getState();
        return user?.id === userId && memberships.some((item) => item.stableId === stableId);
    }

    function refreshAccount(): void {
        if (account.store.getState().isAuthenticated && services.network.isOnline()) {
            // The cached account stays in use until a later refresh succeeds.
            account.refresh().catch(() => undefined);
        }
    }

    function getContext({ userId, stableId }: Scope): StableContext {
        const scope = { userId, stableId };
        const context =
            [...openContexts].find(
                (item) => item.userId === userId && item.stableId === stableId,
            ) ??
            openStableContext({
                services,
                api,
                scope,
                canPull: () => isMember(scope),
                onAccessChange: refreshAccount,
                onRecordingReleased,
            });
        openContexts.add(context);
        return context;
    }

    function listUserScopes(userId: string): Scope[] {
        return listScopes(services.storage).filter((scope) => scope.userId === userId);
    }

    function listContexts({ user, memberships }: AccountState): StableContext[] {
        if (user === null) {
            return [];
        }
        const stableIds = union(
            memberships.map(({ stableId }) => stableId),
            listUserScopes(user.id).map(({ stableId }) => stableId),
        );
        return stableIds.map((stableId) => getContext({ userId: user.id, stableId }));
    }

    function applyAccountState(state: AccountState): void {
        const contexts = listContexts(state);
        for (const context of openContexts) {
            const { repository, syncEngine } = context;
            if (state.isAuthenticated && contexts.includes(context)) {
                syncEngine.start();
            } else {
                syncEngine.stop();
            }
            if (!isMember(context) && repository.getStable() !== null) {
                repository.clearServerRecords();
            }
        }
        const current = contexts.find(({ stableId }) => stableId === state.stableId) ?? null;
        store.setState({ current, contexts });
    }

    function deleteUserData(userId: string): void {
        for (const scope of listUserScopes(userId)) {
            const context = getContext(scope);
            context.repository.outbox
                .list()
                .filter(isPendingRecording)
                .forEach(({ recordId }) => onRecordingReleased(recordId));
            openContexts.delete(context);
            deleteScope(services.storage, scope);
        }
    }

    function syncAll(): void {
        refreshAccount();
        store.getState().contexts.forEach(({ syncEngine }) => syncEngine.requestSync());
    }

    return {
        store,
        getContext,
        start() {
            account.store.subscribe(applyAccountState);
            account.onDeleted(deleteUserData);
            services.network.onOnlineChange((isOnline) => isOnline && syncAll());
            services.lifecycle.onForegroundChange((isForeground) => isForeground && syncAll());
            applyAccountState(account.store.getState());
            refreshAccount();
        },
    };
}
