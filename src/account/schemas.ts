import { z } from 'zod';

import { i18n } from '@/locale';

// These limits are the server's.
const MAX_NAME_LENGTH = 80;
export const MAX_HORSE_NAME_LENGTH = 40;
export const MAX_NOTES_LENGTH = 10_000;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const CODE_LENGTH = 8;

export function createNameSchema(
    requiredMessage: string,
    maxLength = MAX_NAME_LENGTH,
): z.ZodString {
    return z
        .string()
        .trim()
        .min(1, requiredMessage)
        .max(maxLength, i18n.t('auth:errors.tooLong', { count: maxLength }));
}

export const displayNameSchema = createNameSchema(i18n.t('auth:errors.nameRequired'));

/** Accepts what the server accepts, which includes addresses that are not ASCII. */
export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, i18n.t('auth:errors.emailInvalid'));

export const passwordSchema = z.string().min(1, i18n.t('auth:errors.passwordRequired'));

export const newPasswordSchema = z
    .string()
    .min(
        MIN_PASSWORD_LENGTH,
        i18n.t('auth:errors.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
    )
    .max(MAX_PASSWORD_LENGTH, i18n.t('auth:errors.tooLong', { count: MAX_PASSWORD_LENGTH }));

/** An invite or reset code. Case, spaces and dashes are ignored. */
export const codeSchema = z
    .string()
    .overwrite((code) => code.toUpperCase().replace(/[^A-Z0-9]/g, ''))
    .length(CODE_LENGTH, i18n.t('auth:errors.codeInvalid', { count: CODE_LENGTH }));
