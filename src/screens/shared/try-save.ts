import { getErrorMessage } from '@/api/error-messages';
import { showToast } from '@/components';

/** Runs a local write. When `write` throws, shows the error and returns false. */
export function trySave(write: () => void): boolean {
    try {
        write();
        return true;
    } catch (error) {
        showToast(getErrorMessage(error));
        return false;
    }
}
