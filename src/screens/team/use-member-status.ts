import type { Membership } from '@/api/types';
import { useServices } from '@/runtime/runtime-provider';

export type MemberStatus = Membership['status'] | 'expired';

export function useMemberStatus({ status, inviteExpiresAt }: Membership): MemberStatus {
    const { clock } = useServices();
    const isExpired =
        inviteExpiresAt !== null && Date.parse(inviteExpiresAt) < clock.getWallTimeMs();
    return status === 'invited' && isExpired ? 'expired' : status;
}
