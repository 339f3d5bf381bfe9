import { i18n } from '@/locale';
import { StorageWriteError } from '@/storage/json';

import { ApiError } from './errors';
import type { ErrorCode } from './types';

/** Words any error for the user. */
export function getErrorMessage(error: unknown): string {
    if (error instanceof StorageWriteError) {
        return i18n.t('sync:errors.storageFull');
    }
    if (!(error instanceof ApiError)) {
        return i18n.t('sync:errors.unknown');
    }
    if (error.kind === 'network' || error.kind === 'timeout') {
        return i18n.t(`sync:errors.${error.kind}`);
    }
    return error.kind === 'server' && error.code !== 'rate_limited'
        ? i18n.t('sync:errors.server')
        : getErrorCodeMessage(error.code);
}

export function getErrorCodeMessage(code: ErrorCode | null): string {
    return i18n.t(`sync:errorCodes.${code}`, { defaultValue: i18n.t('sync:errors.unknown') });
}
