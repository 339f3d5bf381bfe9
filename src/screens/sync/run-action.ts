import { getErrorMessage } from '@/api/error-messages';
import { showToast } from '@/components';

/** Runs an outbox action, and tells the user when it could not be stored. */
export function runAction(action: () => void): void {
    try {
        action();
    } catch (error) {
        showToast(getErrorMessage(error));
    }
}
