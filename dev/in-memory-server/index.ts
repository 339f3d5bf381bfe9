/**
 * A stand-in for the API in tests: one user, one stable, and no business rules. It stores what it is
 * sent; a test scripts each refusal. Rules are tested against the real server.
 */
import { gunzipSync, strFromU8 } from 'fflate';
import camelCase from 'lodash/camelCase';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import type { ErrorCode, Role, Schemas, SyncPage } from '@/api/types';
import { type RecordTypes, type Resource, RESOURCES } from '@/storage/resources';

import { createRecordStore, type InitialRecords, type RecordStore } from './record-store';
import { TEST_MEMBERSHIP, TEST_STABLE, TEST_USER } from './records';

export interface ReceivedRequest {
    /** For example `PATCH /horses/abc`. */
    route: string;
    body: object | null;
}

/** Answers a request in the server's place, or returns nothing to let it through. */
type Interceptor = (request: ReceivedRequest) => Response | void | Promise<Response | void>;

export interface InMemoryServerOptions {
    records?: InitialRecords;
    role?: Role;
    pageSize?: number;
}

export interface InMemoryServer {
    fetch: typeof fetch;
    records: RecordStore;
    requests: ReceivedRequest[];
    /** The user's memberships. */
    memberships: Schemas['AccountMembership'][];
    intercept: Interceptor | null;
}

const DETAILS_FIELDS = ['breakdown', 'dropouts', 'stopTimeMs', 'samples', 'strideEvents'];

export function createErrorResponse(status: number, code: ErrorCode, field?: string): Response {
    const fieldErrors = field ? [{ field, message: code }] : [];
    const body: Schemas['ErrorBody'] = { code, message: code, fieldErrors };
    return new Response(JSON.stringify(body), { status });
}

export function createInMemoryServer(options: InMemoryServerOptions = {}): InMemoryServer {
    const { role = 'trainer', pageSize = 500 } = options;
    const records = createRecordStore(options.records ?? {});
    const detailsById = new Map<string, object>();
    let stable = TEST_STABLE;

    function getAccount(): Schemas['Account'] {
        return { user: TEST_USER, memberships: server.memberships };
    }

    function getSyncPage(since: string | null): SyncPage {
        return {
            ...records.getChanges(Number(since), pageSize),
            isReset: since === null,
            stable,
            membership: { ...TEST_MEMBERSHIP, role },
        };
    }

    function writeRecord(resource: Resource, id: string, fields: object): object {
        detailsById.set(id, { ...detailsById.get(id), ...pick(fields, DETAILS_FIELDS) });
        const record = { ...records.get(resource, id), ...omit(fields, DETAILS_FIELDS) };
        return records.put(resource, record as RecordTypes[Resource]);
    }

    /** Returns the response body, or `null` when the route or the record does not exist. */
    function handleRecordRequest(method: string, path: string, body: object): object | null {
        const [, collection, pathId] = path.split('/');
        const resource = RESOURCES.find((name) => name === camelCase(collection));
        if (resource === undefined) return null;

        const id = 'id' in body ? String(body.id) : pathId;
        const record = records.get(resource, id);
        if (method === 'POST') return record ?? writeRecord(resource, id, body);
        if (record === null) return null;
        if (method === 'PATCH') return writeRecord(resource, id, body);
        if (method === 'DELETE') records.remove(resource, id);
        return { ...record, ...detailsById.get(id) };
    }

    function handleRequest(method: string, url: URL, body: object): object | null {
        switch (`${method} ${url.pathname}`) {
            case 'POST /auth/signup':
            case 'POST /auth/login':
                return { ...getAccount(), token: 'token' } satisfies Schemas['AuthResponse'];
            case 'POST /auth/logout':
            case 'DELETE /account':
                return {};
            case 'GET /account':
                return getAccount();
            case 'GET /sync':
                return getSyncPage(url.searchParams.get('since'));
            case `PATCH /stables/${stable.id}`:
                stable = { ...stable, ...body };
                return stable;
            default:
                return handleRecordRequest(method, url.pathname, body);
        }
    }

    const server: InMemoryServer = {
        records,
        requests: [],
        memberships: [
            { id: TEST_MEMBERSHIP.id, stableId: stable.id, stableName: stable.name, role },
        ],
        intercept: null,
        async fetch(input) {
            const request = input as Request;
            const url = new URL(request.url);
            const body = await readBody(request);
            const received = { route: `${request.method} ${url.pathname}`, body };
            server.requests.push(received);

            const scriptedResponse = await server.intercept?.(received);
            if (scriptedResponse) return scriptedResponse;
            const result = handleRequest(request.method, url, body ?? {});
            return result
                ? new Response(JSON.stringify(result))
                : createErrorResponse(404, 'not_found');
        },
    };
    return server;
}

async function readBody(request: Request): Promise<object | null> {
    const bytes = new Uint8Array(await request.arrayBuffer());
    const isCompressed = request.headers.get('Content-Encoding') === 'gzip';
    return bytes.length > 0
        ? JSON.parse(strFromU8(isCompressed ? gunzipSync(bytes) : bytes))
        : null;
}
