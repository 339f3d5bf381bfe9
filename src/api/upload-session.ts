import { gzipSync, strToU8 } from 'fflate';

import { type ApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from './client';
import type { Schemas, Session } from './types';

const COMPRESSION_LEVEL = 3;
/** A large body gets the time that it needs at this rate, which is a weak mobile signal's. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

export function uploadSession(
    api: ApiClient,
    stableId: string,
    body: Schemas['SessionCreate'],
): Promise<Session> {
    const bytes = gzipSync(strToU8(JSON.stringify(body)), { level: COMPRESSION_LEVEL, mtime: 0 });
    return unwrapResponse(
        api.POST('/sessions', {
            params: { query: { stableId } },
            headers: { 'Content-Encoding': 'gzip' },
            body,
            bodySerializer: () => bytes,
            timeoutMs: Math.max(REQUEST_TIMEOUT_MS, bytes.length / MIN_UPLOAD_BYTES_PER_MS),
        }),
    );
}
