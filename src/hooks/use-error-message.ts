import { getErrorMessage } from '@/api/error-messages';

/** Returns a function that words any error for the user. */
export function useErrorMessage(): (error: unknown) => string {
    return getErrorMessage;
}
