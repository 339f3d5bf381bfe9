import type { PushService } from './types';

/**
 * Shows the permission prompt if the system still allows it. Android 13 and later report `denied`
 * even before the first prompt.
 */
export async function requestNotificationPermission(push: PushService): Promise<void> {
    const status = await push.getPermission();
    if (status === 'undetermined' || status === 'denied') await push.register();
}
