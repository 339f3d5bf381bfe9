import type { Schemas } from '@/api/types';

export function countReaders(recipients: readonly Schemas['ReportRecipient'][]): {
    openedCount: number;
    ownerCount: number;
} {
    return {
        openedCount: recipients.filter(({ openedAt }) => openedAt !== null).length,
        ownerCount: recipients.length,
    };
}
