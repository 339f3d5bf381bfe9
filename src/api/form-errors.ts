import has from 'lodash/has';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { i18n } from '@/locale';

import { getErrorCodeMessage } from './error-messages';
import { ApiError } from './errors';

/**
 * Shows the server's field errors beside the form's fields of the same name.
 *
 * @returns `false` when no field matched, so that the caller must show `error` elsewhere.
 */
export function applyFieldErrors<Values extends FieldValues>(
    error: unknown,
    form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): boolean {
    if (!(error instanceof ApiError)) {
        return false;
    }
    // The server's own messages are for developers.
    const message =
        error.code === 'validation_failed'
            ? i18n.t('sync:errors.invalidField')
            : getErrorCodeMessage(error.code);
    const matchingErrors = error.fieldErrors.filter(({ field }) => has(form.getValues(), field));
    matchingErrors.forEach(({ field }, index) =>
        form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    return matchingErrors.length > 0;
}
