import { createApiClient, unwrapResponse } from '@/api/client';
import { isApiError } from '@/api/errors';
import type { Services } from '@/services';

export interface TokenRevoker {
    /** Resolves once `token` is stored for revocation, without waiting for the server. */
    enqueueToken(token: string): Promise<void>;
}

const PENDING_TOKENS_KEY = 'tokensToRevoke';

/** Revokes the tokens of earlier sign-outs: at once, at launch and on each reconnection. */
export function startTokenRevoker({
    network,
    secureStorage,
}: Pick<Services, 'network' | 'secureStorage'>): TokenRevoker {
    let lastUpdate: Promise<void> = Promise.resolve();

    async function readTokens(): Promise<string[]> {
        return JSON.parse((await secureStorage.get(PENDING_TOKENS_KEY)) ?? '[]') as string[];
    }

    /** Runs one update at a time, so that none overwrites another. */
    function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
        const writeTokens = async (): Promise<void> =>
            secureStorage.set(PENDING_TOKENS_KEY, JSON.stringify(update(await readTokens())));
        lastUpdate = lastUpdate.then(writeTokens, writeTokens);
        return lastUpdate;
    }

    async function revokeToken(token: string): Promise<void> {
        const { apiUrl: baseUrl, fetch } = network;
        const api = createApiClient({ baseUrl, fetch, getToken: async () => token });
        try {
            await unwrapResponse(api.POST('/auth/logout'));
        } catch (error) {
            // A 401 means that the token has expired or is already revoked.
            if (!isApiError(error, 'unauthorized')) {
                throw error;
            }
        }
        await updateTokens((tokens) => tokens.filter((other) => other !== token));
    }

    function revokePendingTokens(): void {
        if (network.isOnline()) {
            // A token that fails stays stored for the next attempt.
            readTokens()
                .then((tokens) => Promise.all(tokens.map(revokeToken)))
                .catch(() => undefined);
        }
    }

    network.onOnlineChange(revokePendingTokens);
    revokePendingTokens();

    return {
        async enqueueToken(token) {
            await updateTokens((tokens) => [...tokens, token]);
            revokePendingTokens();
        },
    };
}
