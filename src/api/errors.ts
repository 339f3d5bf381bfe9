import type { ErrorCode, Schemas } from './types';

export type FieldError = Schemas['FieldError'];

/**
 * - `network`, `timeout`: no response arrived, so the server may or may not have acted.
 * - `server`: a 5xx, a 429, or a response that did not come from the API, such as a Wi-Fi login page.
 * - `unauthorized`: a 401 from the API.
 * - `refused`: any other 4xx. The same request would be refused again.
 */
export type ApiErrorKind = 'network' | 'timeout' | 'server' | 'unauthorized' | 'refused';

interface ApiErrorOptions {
    status?: number;
    code?: ErrorCode;
    fieldErrors?: FieldError[];
    retryAfterMs?: number;
    cause?: unknown;
}

export class ApiError extends Error {
    readonly kind: ApiErrorKind;
    readonly status: number | null;
    /** Set when the API sent an error body. */
    readonly code: ErrorCode | null;
    readonly fieldErrors: FieldError[];
    /** The delay that the `Retry-After` header asks for, or 0. */
    readonly retryAfterMs: number;

    constructor(kind: ApiErrorKind, message: string, options: ApiErrorOptions = {}) {
        super(message, { cause: options.cause });
        this.name = 'ApiError';
        this.kind = kind;
        this.status = options.status ?? null;
        this.code = options.code ?? null;
        this.fieldErrors = options.fieldErrors ?? [];
        this.retryAfterMs = options.retryAfterMs ?? 0;
    }
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): error is ApiError {
    return error instanceof ApiError && kinds.includes(error.kind);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
    return error instanceof ApiError && codes.some((code) => code === error.code);
}
