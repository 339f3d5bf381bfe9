import { createEmitter } from '@/services/emitter';
import type { PushMessage, PushService } from '@/services/push/types';

import { appendToLog, type OutputLogStore } from './output-log';
import { answerPermissionRequest, type SettingsStore } from './settings';

export interface FakePush extends PushService {
    /** Delivers a scheduled notification now. */
    fireScheduled(messageId: string): void;
    /** Taps the latest delivered notification with this id. */
    tapNotification(messageId: string): void;
}

/** Scheduled notifications are logged, and delivered only by `fireScheduled`. */
export function createFakePush(settings: SettingsStore, log: OutputLogStore): FakePush {
    const taps = createEmitter<PushMessage>();

    function deliver(message: PushMessage): void {
        if (settings.getState().notificationPermission === 'granted') {
            appendToLog(log, 'notifications', message);
        }
    }

    function cancel(messageId: string): void {
        log.setState(({ scheduledNotifications }) => ({
            scheduledNotifications: scheduledNotifications.filter(
                ({ message }) => message.id !== messageId,
            ),
        }));
    }

    return {
        getPermission: async () => settings.getState().notificationPermission,
        register: async () => answerPermissionRequest(settings, 'notificationPermission'),
        onMessage: taps.subscribe,
        schedule: async (message, trigger) => {
            cancel(message.id);
            if (trigger.kind === 'now') deliver(message);
            else appendToLog(log, 'scheduledNotifications', { message, trigger });
        },
        cancel: async (messageId) => cancel(messageId),
        fireScheduled: (messageId) => {
            const { scheduledNotifications } = log.getState();
            const scheduled = scheduledNotifications.find(
                ({ message }) => message.id === messageId,
            );
            if (!scheduled) throw new Error(`No scheduled notification has id "${messageId}"`);
            if (scheduled.trigger.kind !== 'daily') cancel(messageId);
            deliver(scheduled.message);
        },
        tapNotification: (messageId) => {
            const message = log.getState().notifications.findLast(({ id }) => id === messageId);
            if (!message) throw new Error(`No delivered notification has id "${messageId}"`);
            taps.emit(message);
        },
    };
}
