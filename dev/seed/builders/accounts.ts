import { nanoid } from 'nanoid';

import { createApiClient, unwrapResponse, type ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';

import { DEMO_PASSWORD, type Credentials } from '../../demo-accounts';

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

async function authenticate(
    apiUrl: string,
    path: '/auth/signup' | '/auth/login',
    credentials: Credentials,
): Promise<SeedAccount> {
    let token: string | null = null;
    const api = createApiClient({ baseUrl: apiUrl, fetch, getToken: async () => token });
    ({ token } = await unwrapResponse(api.POST(path, { body: credentials })));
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
