export interface InboxMessage {
    to: string;
    subject: string;
    text: string;
    /** The invite or password reset code in `text`. */
    code: string | null;
}

const POLL_INTERVAL_MS = 50;
const MAX_POLL_COUNT = 200;

/** Lists the e-mails that the dev server has sent, newest first, to everyone or to `recipient`. */
export async function fetchInbox(apiUrl: string, recipient?: string): Promise<InboxMessage[]> {
    const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
    const response = await fetch(`${apiUrl}/dev/inbox${query}`);
    if (!response.ok) throw new Error(`GET /dev/inbox failed with status ${response.status}`);
    return response.json();
}

/** Returns the newest code once `recipient` has more than `knownCount` messages. */
export async function waitForCode(
    apiUrl: string,
    recipient: string,
    knownCount = 0,
): Promise<string> {
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
        const messages = await fetchInbox(apiUrl, recipient);
        if (messages.length > knownCount && messages[0].code) return messages[0].code;
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    throw new Error(`No code was sent to ${recipient}`);
}
