import { router } from 'expo-router';

/** Replaces the whole history with the first tab of the user's role. */
export function openHome(): void {
    if (router.canDismiss()) {
        router.dismissAll();
    }
    router.replace('/');
}
