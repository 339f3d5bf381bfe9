import isEqual from 'lodash/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient, unwrapResponse } from '@/api/client';
import type { AccountMembership, Schemas } from '@/api/types';
import type { Services } from '@/services';
import { createEmitter } from '@/services/emitter';
import type { Unsubscribe } from '@/services/types';

import { type AccountState, createAccountStore, SIGNED_OUT_STATE } from './account-store';
import { startTokenRevoker } from './token-revoker';

/** The signed-in user and their memberships. A method that returns a promise needs the server. */
export interface Account {
    store: StoreApi<AccountState>;
    /** Sends the user's token, and ends the authentication on a 401. */
    api: ApiClient;
    getToken(): Promise<string | null>;
    signUp(body: Schemas['SignUpRequest']): Promise<void>;
    signIn(body: Schemas['LoginRequest']): Promise<void>;
    /** Works offline too: the token is revoked on reconnection. The outboxes are kept. */
    signOut(): Promise<void>;
    requestPasswordReset(email: string): Promise<void>;
    /** Sets the password and signs in. */
    confirmPasswordReset(body: Schemas['PasswordResetConfirmation']): Promise<void>;
    updateDisplayName(displayName: string): Promise<void>;
    deleteAccount(): Promise<void>;
    onDeleted(listener: (userId: string) => void): Unsubscribe;
    refresh(): Promise<void>;
    createStable(body: Schemas['StableCreate']): Promise<void>;
    redeemInvite(code: string): Promise<void>;
    switchStable(stableId: string): void;
}

type AccountServices = Pick<Services, 'network' | 'secureStorage' | 'storage'>;

export function createAccount({ network, secureStorage, storage }: AccountServices): Account {
    const store = createAccountStore(storage);
    const deletionEmitter = createEmitter<string>();
    const tokenRevoker = startTokenRevoker({ network, secureStorage });
    const { apiUrl: baseUrl, fetch } = network;
    const api = createApiClient({ baseUrl, fetch, getToken, onUnauthorized });
    let cachedToken: string | null = null;

    async function getToken(): Promise<string | null> {
        const { user, isAuthenticated } = store.getState();
        if (user === null || !isAuthenticated) {
            return null;
        }
        cachedToken ??= await secureStorage.get(getTokenKey(user.id));
        return cachedToken;
    }

    function onUnauthorized(token: string | null): void {
        // A late response to a token of an earlier sign-in says nothing about the current one.
        if (token === cachedToken && store.getState().isAuthenticated) {
            store.setState({ isAuthenticated: false });
        }
    }

    function storeAccount({ user, memberships }: Schemas['Account']): void {
        const state = store.getState();
        const membership =
            memberships.find(({ stableId }) => stableId === state.stableId) ?? memberships.at(0);
        const stableId = membership?.stableId ?? null;
        const nextState = { user, memberships, stableId, isAuthenticated: true };
        if (!isEqual(state, nextState)) {
            store.setState(nextState);
        }
    }

    async function authenticate(response: Schemas['AuthResponse']): Promise<void> {
        await secureStorage.set(getTokenKey(response.user.id), response.token);
        cachedToken = response.token;
        storeAccount(response);
    }

    /** Ignores a response that a sign-out or a new membership has overtaken. */
    async function updateAccount(response: Promise<Schemas['Account']>): Promise<void> {
        const { memberships } = store.getState();
        const account = await response;
        const state = store.getState();
        if (state.isAuthenticated && state.memberships === memberships) {
            storeAccount(account);
        }
    }

    async function clearUser(): Promise<void> {
        const { user } = store.getState();
        cachedToken = null;
        store.setState(SIGNED_OUT_STATE);
        if (user !== null) {
            await secureStorage.remove(getTokenKey(user.id));
        }
    }

    function addMembership(membership: AccountMembership): void {
        const { stableId } = membership;
        const others = store.getState().memberships.filter((item) => item.stableId !== stableId);
        store.setState({ memberships: [...others, membership], stableId });
    }

    return {
        store,
        api,
        getToken,
        onDeleted: deletionEmitter.subscribe,
        signUp: (body) => unwrapResponse(api.POST('/auth/signup', { body })).then(authenticate),
        signIn: (body) => unwrapResponse(api.POST('/auth/login', { body })).then(authenticate),
        async signOut() {
            const token = await getToken();
            await clearUser();
            if (token !== null) {
                await tokenRevoker.enqueueToken(token);
            }
        },
        async requestPasswordReset(email) {
            await unwrapResponse(api.POST('/auth/password-reset', { body: { email } }));
        },
        confirmPasswordReset: (body) =>
            unwrapResponse(api.POST('/auth/password-reset/confirm', { body })).then(authenticate),
        updateDisplayName: (displayName) =>
            updateAccount(unwrapResponse(api.PATCH('/account', { body: { displayName } }))),
        async deleteAccount() {
            const { user } = store.getState();
            await unwrapResponse(api.DELETE('/account'));
            await clearUser();
            if (user !== null) {
                deletionEmitter.emit(user.id);
            }
        },
        refresh: () => updateAccount(unwrapResponse(api.GET('/account'))),
        createStable: (body) => unwrapResponse(api.POST('/stables', { body })).then(addMembership),
        redeemInvite: (code) =>
            unwrapResponse(api.POST('/invites/redeem', { body: { code } })).then(addMembership),
        switchStable(stableId) {
            if (store.getState().memberships.some((item) => item.stableId === stableId)) {
                store.setState({ stableId });
            }
        },
    };
}

function getTokenKey(userId: string): string {
    return `token.${userId}`;
}
