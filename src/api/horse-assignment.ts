import { unwrapResponse, type ApiClient } from './client';

interface HorseAssignment {
    membershipId: string;
    horseId: string;
    isAssigned: boolean;
}

/** Grants or withdraws a member's access to a horse. */
export async function sendHorseAssignment(
    { api, stableId }: { api: ApiClient; stableId: string },
    { membershipId, horseId, isAssigned }: HorseAssignment,
): Promise<void> {
    const route = '/memberships/{id}/horses/{horseId}';
    const options = { params: { path: { id: membershipId, horseId }, query: { stableId } } };
    await unwrapResponse(isAssigned ? api.PUT(route, options) : api.DELETE(route, options));
}
