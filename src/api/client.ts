import createClient, { type Client } from 'openapi-fetch';
import { z } from 'zod';

import { ApiError, type ApiErrorKind } from './errors';
import type { paths } from './generated/schema';
import type { ErrorCode } from './types';

export type ApiClient = Client<paths>;

interface ApiClientOptions {
    baseUrl: string;
    fetch: typeof fetch;
    getToken(): Promise<string | null>;
    /** Called on a 401 from the API, with the token that the request carried. */
    onUnauthorized?(token: string | null): void;
}

export const REQUEST_TIMEOUT_MS = 15_000;

const STATUS_NO_CONTENT = 204;
const RETRY_AFTER_HEADER = 'Retry-After';

const errorBodySchema = z.object({
    code: z.custom<ErrorCode>((code) => typeof code === 'string'),
    message: z.string(),
    fieldErrors: z.array(z.object({ field: z.string(), message: z.string() })),
});

/**
 * Creates the JSON client of the API. A call may pass `timeoutMs` beside `params` and `body`.
 * Pass each call's promise to `unwrapResponse`.
 */
export function createApiClient(options: ApiClientOptions): ApiClient {
    return createClient<paths>({
        baseUrl: options.baseUrl,
        fetch: async (request: Request & { timeoutMs?: number }) => {
            const token = await options.getToken();
            if (token !== null) {
                request.headers.set('Authorization', `Bearer ${token}`);
            }
            const timeoutMs = request.timeoutMs ?? REQUEST_TIMEOUT_MS;
            const response = await fetchWithTimeout(options.fetch, request, timeoutMs);
            if (response.status === 401 && (await hasErrorBody(response))) {
                options.onUnauthorized?.(token);
            }
            return response;
        },
    });
}

/** Resolves to the body of a successful response, and otherwise rejects with an `ApiError`. */
export async function unwrapResponse<Data>(
    call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
    const { data, error, response } = await call.catch((cause: unknown) => {
        throw cause instanceof SyntaxError
            ? new ApiError('server', 'The response body is not JSON', { cause })
            : cause;
    });
    const { status } = response;
    if (response.ok && (data !== undefined || status === STATUS_NO_CONTENT)) {
        return data as Data;
    }

    const options = { status, retryAfterMs: getRetryAfterMs(response) };
    const body = errorBodySchema.safeParse(error);
    if (!body.success) {
        throw new ApiError('server', `Status ${status} without an API body`, options);
    }
    const { message, code, fieldErrors } = body.data;
    throw new ApiError(classifyStatus(status), message, { ...options, code, fieldErrors });
}

/** False for a response of a proxy or a Wi-Fi login page. */
async function hasErrorBody(response: Response): Promise<boolean> {
    const body: unknown = await response
        .clone()
        .json()
        .catch(() => null);
    return errorBodySchema.safeParse(body).success;
}

/** Ignores the header's date form, because the phone's clock can be wrong. */
function getRetryAfterMs({ headers }: Response): number {
    const delayS = Number(headers.get(RETRY_AFTER_HEADER));
    return delayS > 0 ? delayS * 1000 : 0;
}

function classifyStatus(status: number): ApiErrorKind {
    if (status === 401) {
        return 'unauthorized';
    }
    return status === 429 || status >= 500 ? 'server' : 'refused';
}

/** Buffers the body, so that `timeoutMs` also covers a response that stalls after its headers. */
async function fetchWithTimeout(
    sendRequest: typeof fetch,
    request: Request,
    timeoutMs: number,
): Promise<Response> {
    const controller = new AbortController();
    // The network runs in real time, so this timer does not use the injected clock.
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
        const response = await sendRequest(request, { signal: controller.signal });
        const body = await response.text();
        return new Response(body === '' ? null : body, {
            status: response.status,
            headers: { [RETRY_AFTER_HEADER]: response.headers.get(RETRY_AFTER_HEADER) ?? '0' },
        });
    } catch (cause) {
        const description = `${request.method} ${request.url}`;
        throw controller.signal.aborted
            ? new ApiError('timeout', `${description} timed out after ${timeoutMs} ms`, { cause })
            : new ApiError('network', `${description} failed`, { cause });
    } finally {
        clearTimeout(timer);
    }
}
