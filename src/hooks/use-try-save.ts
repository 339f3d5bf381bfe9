import { showToast } from '@/components';

import { useErrorMessage } from './use-error-message';

/** Returns a function that runs a local write. On failure, it shows the error and returns false. */
export function useTrySave(): (write: () => void) => boolean {
    const getErrorMessage = useErrorMessage();
    return (write) => {
        try {
            write();
            return true;
        } catch (error) {
            showToast(getErrorMessage(error));
            return false;
        }
    };
}
