import { router } from 'expo-router';

/** Goes to the home screen when there is no history, as after a deep link or notification. */
export function goBack(): void {
    if (router.canGoBack()) {
        router.back();
    } else {
        router.replace('/');
    }
}
