import { unwrapResponse } from '@/api/client';
import { uploadSession } from '@/api/upload-session';

import type { ChangeTypes, WritableRecord, WritableResource } from './outbox-entry';
import type { SyncRun } from './sync-engine';

/** The calls that deliver one resource's outbox entries. A missing call cannot be made offline. */
export interface ResourceEndpoints<Name extends WritableResource> {
    create?(body: WritableRecord<Name>): Promise<WritableRecord<Name>>;
    update?(id: string, body: ChangeTypes[Name]): Promise<WritableRecord<Name>>;
    delete?(id: string): Promise<unknown>;
}

export type Endpoints = { [Name in WritableResource]: ResourceEndpoints<Name> };

/** A creation sends the whole local record; the server ignores the fields that it sets itself. */
export function createEndpoints({ api, stableId, services }: SyncRun): Endpoints {
    const query = { stableId };
    const params = { query };
    const getParams = (id: string): { query: typeof query; path: { id: string } } => ({
        query,
        path: { id },
    });

    return {
        stables: {
            update: (id, body) =>
                unwrapResponse(api.PATCH('/stables/{id}', { params: { path: { id } }, body })),
        },
        horses: {
            create: (body) => unwrapResponse(api.POST('/horses', { params, body })),
            update: (id, body) =>
                unwrapResponse(api.PATCH('/horses/{id}', { params: getParams(id), body })),
            delete: (id) => unwrapResponse(api.DELETE('/horses/{id}', { params: getParams(id) })),
        },
        tracks: {
            create: (body) => unwrapResponse(api.POST('/tracks', { params, body })),
            update: (id, body) =>
                unwrapResponse(api.PATCH('/tracks/{id}', { params: getParams(id), body })),
            delete: (id) => unwrapResponse(api.DELETE('/tracks/{id}', { params: getParams(id) })),
        },
        sensors: {
            create: (body) => unwrapResponse(api.POST('/sensors', { params, body })),
            update: (id, body) =>
                unwrapResponse(api.PATCH('/sensors/{id}', { params: getParams(id), body })),
            delete: (id) => unwrapResponse(api.DELETE('/sensors/{id}', { params: getParams(id) })),
        },
        sensorSets: {
            create: (body) => unwrapResponse(api.POST('/sensor-sets', { params, body })),
            update: (id, body) =>
                unwrapResponse(api.PATCH('/sensor-sets/{id}', { params: getParams(id), body })),
            delete: (id) =>
                unwrapResponse(api.DELETE('/sensor-sets/{id}', { params: getParams(id) })),
        },
        sessions: {
            create: (body) => {
                const sentAt = new Date(services.clock.getWallTimeMs()).toISOString();
                return uploadSession(
                    api,
                    stableId,
                    { ...body, sentAt },
                    services.lifecycle.isForeground,
                );
            },
            update: (id, body) =>
                unwrapResponse(api.PATCH('/sessions/{id}', { params: getParams(id), body })),
            delete: (id) => unwrapResponse(api.DELETE('/sessions/{id}', { params: getParams(id) })),
        },
        hrvReadings: {
            create: (body) => unwrapResponse(api.POST('/hrv-readings', { params, body })),
            delete: (id) =>
                unwrapResponse(api.DELETE('/hrv-readings/{id}', { params: getParams(id) })),
        },
    };
}
