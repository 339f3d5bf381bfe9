import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Screen, SliderRow, SwitchRow } from '@/components';
import { usePermissions } from '@/hooks/use-permissions';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';
import { formatTimeOfDay } from '@/locale';

import { NotificationPermissionNotice } from './notification-permission-notice';

/** Minutes after midnight. */
const REMINDER_RANGE = { min: 3 * 60, max: 10 * 60, step: 15 };

function AlertSettings(): ReactElement {
    const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
    const setPreferences = useSetPreferences();

    return (
        <RowGroup label={t('alerts')} hint={t('alertsHint')}>
            <SwitchRow
                title={t('acwr')}
                subtitle={t('acwrDetail')}
                value={usePreference('isAcwrAlertEnabled')}
                onChange={(value) => setPreferences({ isAcwrAlertEnabled: value })}
            />
            <SwitchRow
                title={t('symmetry')}
                subtitle={t('symmetryDetail')}
                value={usePreference('isSymmetryAlertEnabled')}
                onChange={(value) => setPreferences({ isSymmetryAlertEnabled: value })}
            />
        </RowGroup>
    );
}

function ReminderSettings(): ReactElement {
    const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
    const isReminderEnabled = usePreference('isReminderEnabled');
    const { hour, minute } = usePreference('reminderTime');
    const setPreferences = useSetPreferences();

    function setReminderTime(minuteOfDay: number): void {
        setPreferences({
            reminderTime: { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 },
        });
    }

    return (
        <RowGroup label={t('morning')}>
            <SwitchRow
                title={t('reminder')}
                subtitle={t('reminderDetail')}
                value={isReminderEnabled}
                onChange={(value) => setPreferences({ isReminderEnabled: value })}
            />
            {isReminderEnabled && (
                <SliderRow
                    {...REMINDER_RANGE}
                    label={t('reminderTime')}
                    value={hour * 60 + minute}
                    formatValue={(minuteOfDay) => formatTimeOfDay(0, minuteOfDay)}
                    onChange={setReminderTime}
                />
            )}
        </RowGroup>
    );
}

export function NotificationsScreen(): ReactElement {
    const { t } = useTranslation('settings');
    const { canRecord } = usePermissions();

    return (
        <Screen title={t('rows.notifications')} gap={5}>
            <NotificationPermissionNotice />
            {canRecord ? (
                <>
                    <AlertSettings />
                    <ReminderSettings />
                </>
            ) : (
                <RowGroup>
                    <Row
                        title={t('notifications.reports')}
                        subtitle={t('notifications.reportsDetail')}
                    />
                </RowGroup>
            )}
        </Screen>
    );
}
