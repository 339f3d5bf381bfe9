export const device = {
    notificationChannel: 'Horse alerts and reminders',
} as const;
