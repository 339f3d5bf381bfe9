import { z } from 'zod';

const inboxSchema = z.array(z.object({ to: z.string(), subject: z.string(), body: z.string() }));
const CODE_PATTERN = /\b[A-Z0-9]{4}-[A-Z0-9]{4}\b/;

export type InboxMessage = z.infer<typeof inboxSchema>[number];

/** Lists the e-mails that the dev server has sent, newest first, to everyone or to `recipient`. */
export async function fetchInbox(apiUrl: string, recipient?: string): Promise<InboxMessage[]> {
    const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
    const response = await fetch(`${apiUrl}/dev/inbox${query}`);
    return inboxSchema.parse(await response.json());
}

/** Returns the invite or password reset code in `message`. */
export function findCode(message: InboxMessage): string | null {
    return message.body.match(CODE_PATTERN)?.[0] ?? null;
}
