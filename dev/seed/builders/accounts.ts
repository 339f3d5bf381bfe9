import { nanoid } from 'nanoid';

import { createApiClient, unwrapResponse, type ApiClient } from '@/api/client';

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

export async function createAccount(
    apiUrl: string,
    credentials = createUniqueCredentials('Demo Trainer'),
): Promise<SeedAccount> {
    let token: string | null = null;
    const api = createApiClient({ baseUrl: apiUrl, fetch, getToken: async () => token });
    ({ token } = await unwrapResponse(api.POST('/auth/signup', { body: credentials })));
    return { ...credentials, apiUrl, token, api };
}
