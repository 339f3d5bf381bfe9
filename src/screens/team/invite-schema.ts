import uniq from 'lodash/uniq';
import { z } from 'zod';

import { emailSchema } from '@/account/schemas';
import { i18n } from '@/locale';

/** The server's limit. */
const MAX_EMAIL_COUNT = 50;

/** Splits a typed or pasted list. An entry may have the form `Name <address>`. */
function splitEmails(text: string): string[] {
    const emails = text
        .split(/[,;\n]/)
        .flatMap((entry) => /<(.+)>/.exec(entry)?.[1] ?? entry.split(/\s+/))
        .map((email) => email.trim().toLowerCase())
        .filter((email) => email !== '');
    return uniq(emails);
}

const emailListSchema = z
    .array(z.string())
    .min(1, i18n.t('team:form.emailsRequired'))
    .max(MAX_EMAIL_COUNT, i18n.t('team:form.tooManyEmails', { count: MAX_EMAIL_COUNT }))
    .superRefine((emails, context) => {
        const invalidEmail = emails.find((email) => !emailSchema.safeParse(email).success);
        if (invalidEmail !== undefined) {
            context.addIssue(i18n.t('team:form.emailInvalid', { email: invalidEmail }));
        }
    });

export const INVITE_ROLES = ['jockey', 'owner'] as const;

export const inviteSchema = z.object({
    role: z.enum(INVITE_ROLES),
    emails: z.string().transform(splitEmails).pipe(emailListSchema),
    horseIds: z.array(z.string()),
});
