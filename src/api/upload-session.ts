import { Gzip, strToU8 } from 'fflate';
import sumBy from 'lodash/sumBy';

import { type ApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from './client';
import type { Schemas, Session } from './types';

const COMPRESSION_LEVEL = 3;
/** Takes about 35 ms to compress without a JIT. */
const CHUNK_BYTE_COUNT = 32_768;
/** A large body gets the time that it needs at this rate, which is a weak mobile signal's. */
const MIN_UPLOAD_BYTES_PER_MS = 5;

/** @param isForeground While true, compression yields to the UI. Android stops timers otherwise. */
export async function uploadSession(
    api: ApiClient,
    stableId: string,
    body: Schemas['SessionCreate'],
    isForeground: () => boolean = () => false,
): Promise<Session> {
    // The Summary of a session that has just finished loads first.
    await yieldIf(isForeground());
    const bytes = await compressText(JSON.stringify(body), isForeground);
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

async function yieldIf(shouldYield: boolean): Promise<void> {
    if (shouldYield) {
        await new Promise((resolve) => setTimeout(resolve, 0));
    }
}

async function compressText(text: string, shouldYield: () => boolean): Promise<Uint8Array> {
    const input = strToU8(text);
    const outputChunks: Uint8Array[] = [];
    const gzip = new Gzip({ level: COMPRESSION_LEVEL, mtime: 0 }, (chunk) =>
        outputChunks.push(chunk),
    );

    for (let start = 0; start < input.length; start += CHUNK_BYTE_COUNT) {
        await yieldIf(start > 0 && shouldYield());
        const end = start + CHUNK_BYTE_COUNT;
        gzip.push(input.subarray(start, end), end >= input.length);
    }
    return concatenateBytes(outputChunks);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
    const bytes = new Uint8Array(sumBy(chunks, 'length'));
    let offset = 0;
    for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
    }
    return bytes;
}
