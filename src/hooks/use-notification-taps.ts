import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/runtime/runtime-provider';

/** Opens the route of each notification that the user taps. */
export function useNotificationTaps(): void {
    const { push } = useServices();
    useEffect(() => push.onMessage(({ route }) => router.navigate(route)), [push]);
}
