import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { isApiError } from '@/api/errors';
import { useRuntime } from '@/runtime/runtime-provider';

export interface MutationContext {
    api: ApiClient;
    stableId: string;
}

/**
 * Runs a change that needs the server, such as one that grants access. The outbox is sent first, so
 * that the request can refer to new records. The sync afterwards brings the result to the screens.
 */
export function useOnlineMutation<Result, Variables = void>(
    sendRequest: (context: MutationContext, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
    const { api, stables } = useRuntime();

    return useMutation({
        mutationFn: async (variables) => {
            const { current } = stables.store.getState();
            if (current === null) {
                throw new Error('An online mutation needs an open stable');
            }
            const { stableId, repository, syncEngine } = current;
            if (repository.outbox.list().some(({ refusal }) => refusal === null)) {
                // An unrelated entry that the server fails on must not block this request.
                await syncEngine.syncNow().catch((error: unknown) => {
                    if (!isApiError(error, 'server')) {
                        throw error;
                    }
                });
            }
            const result = await sendRequest({ api, stableId }, variables);
            // The change is made: a failed sync is retried, and is not this mutation's failure.
            await syncEngine.syncNow().catch(() => undefined);
            return result;
        },
    });
}
