import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SessionDetails } from '@/api/types';
import { useRuntime } from '@/runtime/runtime-provider';
import { getDetailsVersion } from '@/storage/details-cache';
import { loadSessionDetails } from '@/sync/session-details';

import { useSession } from './use-history';
import { useStableContext } from './use-stable-context';

/** Decoded recordings are large, and the details cache reloads them quickly. */
const MEMORY_RETENTION_MS = 10_000;

/** The data is `null` for a manual entry, and for a session that does not exist. */
export function useSessionDetails(
    sessionId: string | null | undefined,
): UseQueryResult<SessionDetails | null> {
    const { api } = useRuntime();
    const context = useStableContext();
    const session = useSession(sessionId);
    const version = session && [getDetailsVersion(session), session.weatherStatus];

    return useQuery({
        queryKey: ['sessionDetails', sessionId, version],
        queryFn: () => context && session && loadSessionDetails({ ...context, api }, session.id),
        placeholderData: (previous, previousQuery) =>
            previousQuery?.queryKey[1] === sessionId ? (previous ?? undefined) : undefined,
        staleTime: Infinity,
        gcTime: MEMORY_RETENTION_MS,
        structuralSharing: false,
    });
}
