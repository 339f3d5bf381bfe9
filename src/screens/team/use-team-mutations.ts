import type { UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useOnlineMutation } from '@/hooks/use-online-mutation';

type Mutation<Variables = void> = UseMutationResult<unknown, Error, Variables>;

export function useInviteMembers(): Mutation<Schemas['InviteRequest']> {
    return useOnlineMutation(({ api, stableId }, body: Schemas['InviteRequest']) =>
        unwrapResponse(api.POST('/memberships', { params: { query: { stableId } }, body })),
    );
}

export function useMemberAction(id: string, action: 'resend' | 'revoke'): Mutation {
    return useOnlineMutation(({ api, stableId }) =>
        unwrapResponse(
            api.POST(`/memberships/{id}/${action}`, {
                params: { path: { id }, query: { stableId } },
            }),
        ),
    );
}
