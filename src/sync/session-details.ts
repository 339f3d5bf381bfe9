import { type ApiClient, unwrapResponse } from '@/api/client';
import { decodeDetails } from '@/api/session-codec';
import type { EncodedSessionDetails, SessionDetails } from '@/api/types';

import type { Repository } from './repository';

interface DetailsSource {
    api: ApiClient;
    stableId: string;
    repository: Repository;
}

/**
 * Reads a session's details from the outbox, the cache or the server, with a pending trim applied.
 * Resolves to `null` for a manual entry.
 */
export async function loadSessionDetails(
    source: DetailsSource,
    sessionId: string,
): Promise<SessionDetails | null> {
    const { outbox, get, getServerRecords } = source.repository;
    if (get('sessions', sessionId)?.entryMethod === 'manual') {
        return null;
    }

    const serverSession = getServerRecords().histories.sessions.get(sessionId);
    const details =
        decodeDetails(serverSession && getServerRecords().details.get(serverSession)) ??
        outbox.getDecodedDetails(sessionId) ??
        decodeDetails(await downloadDetails(source, sessionId));
    return (
        details && {
            breakdown: outbox.find('sessions', sessionId)?.changes?.breakdown ?? details.breakdown,
            recording: details.recording,
        }
    );
}

/** Downloads a session's details into the cache. */
export async function downloadDetails(
    { api, stableId, repository }: DetailsSource,
    sessionId: string,
): Promise<EncodedSessionDetails | null> {
    const records = repository.getServerRecords();
    const { breakdown, dropouts, stopTimeMs, samples, strideEvents, ...session } =
        await unwrapResponse(
            api.GET('/sessions/{id}', { params: { path: { id: sessionId }, query: { stableId } } }),
        );
    if (breakdown === null || stopTimeMs === null || samples === null) {
        return null;
    }

    const details = { breakdown, dropouts, stopTimeMs, samples, strideEvents };
    // A sign-out or a change of access during the request has replaced the records.
    if (records === repository.getServerRecords()) {
        records.details.put(session, details);
    }
    return details;
}
