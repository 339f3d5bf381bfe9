import { setTimeout as sleep } from 'node:timers/promises';

import { nanoid } from 'nanoid';

import { createApiClient, unwrapResponse, type ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';

import { DEMO_PASSWORD, type Credentials } from '../../demo-accounts';

const RETRY_DELAY_MS = 250;

export interface SeedAccount extends Credentials {
    apiUrl: string;
    token: string;
    /** Authenticated as this account. */
    api: ApiClient;
}

export function createUniqueCredentials(displayName: string): Credentials {
    const email = `test-${nanoid(12).toLowerCase()}@example.com`;
    return { displayName, email, password: DEMO_PASSWORD };
}

/** Retries until the client's timeout, because the dev server restarts when its source changes. */
async function fetchWithRetry(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    const request = new Request(input, init);
    for (;;) {
        try {
            return await fetch(request.clone(), init);
        } catch {
            await sleep(RETRY_DELAY_MS, undefined, { signal: request.signal });
        }
    }
}

async function authenticate(
    apiUrl: string,
    path: '/auth/signup' | '/auth/login',
    credentials: Credentials,
): Promise<SeedAccount> {
    const connection = { baseUrl: apiUrl, fetch: fetchWithRetry };
    const anonymousApi = createApiClient({ ...connection, getToken: async () => null });
    const { token } = await unwrapResponse(anonymousApi.POST(path, { body: credentials }));
    const api = createApiClient({ ...connection, getToken: async () => token });
    return { ...credentials, apiUrl, token, api };
}

export function createAccount(
    apiUrl: string,
    credentials = createUniqueCredentials('Demo Trainer'),
): Promise<SeedAccount> {
    return authenticate(apiUrl, '/auth/signup', credentials);
}

export function signIn(apiUrl: string, credentials: Credentials): Promise<SeedAccount> {
    return authenticate(apiUrl, '/auth/login', credentials);
}

export async function getOrCreateAccount(
    apiUrl: string,
    credentials: Credentials,
): Promise<SeedAccount> {
    try {
        return await createAccount(apiUrl, credentials);
    } catch (error) {
        if (!hasErrorCode(error, 'email_taken')) throw error;
        return signIn(apiUrl, credentials);
    }
}
