import { getErrorMessage } from '@/api/error-messages';
import { showToast } from '@/components';

/** Returns a function that runs a local write. On failure, it shows the error and returns false. */
export function useTrySave(): (write: () => void) => boolean {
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
