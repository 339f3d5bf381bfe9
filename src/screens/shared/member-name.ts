import type { Membership } from '@/api/types';

/** An invited member has no `displayName` until they join. */
export function getMemberName({ displayName, email }: Membership): string {
    return displayName ?? email;
}
