import * as Notifications from 'expo-notifications';

import { toPermissionStatus } from '../permissions';
import type { PushMessage, PushService, PushTrigger } from './types';

const CHANNEL_ID = 'alerts';

function toNativeTrigger(trigger: PushTrigger): Notifications.NotificationTriggerInput {
    const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
    switch (trigger.kind) {
        case 'now':
            return { channelId: CHANNEL_ID };
        case 'date':
            return { type: DATE, date: trigger.wallTimeMs, channelId: CHANNEL_ID };
        case 'daily':
            return {
                type: DAILY,
                hour: trigger.hour,
                minute: trigger.minute,
                channelId: CHANNEL_ID,
            };
    }
}

function toMessage(response: Notifications.NotificationResponse): PushMessage {
    const { identifier, content } = response.notification.request;
    const route = content.data?.route;
    return {
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        route: typeof route === 'string' ? route : '/',
    };
}

/** Local notifications. `channelName` is shown in Android's notification settings. */
export function createDevicePush(channelName: string): PushService {
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });
    // Android 13 shows its permission prompt only once a channel exists. iOS ignores the call.
    const channelCreation = Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
    });

    return {
        getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
        register: async () => {
            await channelCreation;
            return toPermissionStatus(await Notifications.requestPermissionsAsync());
        },
        onMessage: (listener) => {
            const handleResponse = (response: Notifications.NotificationResponse): void => {
                Notifications.clearLastNotificationResponse();
                listener(toMessage(response));
            };
            const launchResponse = Notifications.getLastNotificationResponse();
            if (launchResponse) handleResponse(launchResponse);
            const subscription =
                Notifications.addNotificationResponseReceivedListener(handleResponse);
            return () => subscription.remove();
        },
        schedule: async ({ id, title, body, route }, trigger) => {
            await channelCreation;
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, data: { route }, sound: true },
                trigger: toNativeTrigger(trigger),
            });
        },
        cancel: (messageId) => Notifications.cancelScheduledNotificationAsync(messageId),
    };
}
