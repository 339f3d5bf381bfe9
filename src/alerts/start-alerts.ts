import isEqual from 'lodash/isEqual';

import { getLocalDate, i18n } from '@/locale';
import type { Services } from '@/services';
import type { CancelTimer } from '@/services/clock/types';
import { requestNotificationPermission } from '@/services/push/request-permission';
import type { PushMessage } from '@/services/push/types';
import type { Unsubscribe } from '@/services/types';
import type { PreferencesStore } from '@/stores/preferences';
import { observeSyncedStables } from '@/sync/observe-stables';
import type { StableContext } from '@/sync/stable-context';
import type { StableManager } from '@/sync/stable-manager';

import { selectNewAlerts, updateAlertLog, type AlertLog } from './alert-log';
import { findHorseAlerts } from './horse-alerts';
import { collectNewReportMessages } from './report-alerts';

const ALERT_LOG_KEY = 'alertLog';
const REMINDER_ID = 'morning-reading';
/** Changes come in bursts, such as one entry for each horse of a string. */
const CHECK_DELAY_MS = 1000;

interface AlertDependencies {
    services: Pick<Services, 'clock' | 'lifecycle' | 'push'>;
    stables: Pick<StableManager, 'store'>;
    preferences: PreferencesStore;
}

/** A notification that cannot be shown loses nothing: the lists show the same condition. */
function ignoreFailure(): void {}

async function sendMessages(
    { lifecycle, push }: AlertDependencies['services'],
    messages: PushMessage[],
): Promise<void> {
    if (messages.length === 0) return;
    // The first alert is the moment at which the permission request makes sense to the user.
    if (lifecycle.isForeground()) await requestNotificationPermission(push);
    await Promise.all(messages.map((message) => push.schedule(message, { kind: 'now' })));
}

function startReportAlerts({ services, stables }: AlertDependencies): void {
    observeSyncedStables(stables, (context) => {
        sendMessages(services, collectNewReportMessages(context)).catch(ignoreFailure);
    });
}

function startHorseAlerts({ services, stables, preferences }: AlertDependencies): void {
    const { clock, lifecycle } = services;
    let cancelCheck: CancelTimer | null = null;
    let unsubscribeRepository: Unsubscribe | undefined;

    function checkHorses({ repository, choices }: StableContext): void {
        if (!repository.getServerRecords().getMetadata().isHistoryComplete) return;
        const today = getLocalDate(clock);
        const alerts = repository
            .list('horses')
            .filter((horse) => horse.isHistoryVisible && !horse.archived)
            .flatMap((horse) =>
                findHorseAlerts(horse, repository.getRecentHistory(horse.id).workload, today),
            );

        const log = (choices.getState()[ALERT_LOG_KEY] as AlertLog | undefined) ?? null;
        const nextLog = updateAlertLog(alerts, log);
        if (!isEqual(nextLog, log)) choices.setState({ [ALERT_LOG_KEY]: nextLog });

        const { isAcwrAlertEnabled, isSymmetryAlertEnabled } = preferences.getState();
        const enabledAlerts = selectNewAlerts(alerts, log).filter(({ kind }) =>
            kind === 'acwr' ? isAcwrAlertEnabled : isSymmetryAlertEnabled,
        );
        const messages = enabledAlerts.map(({ message }) => message);
        sendMessages(services, messages).catch(ignoreFailure);
    }

    function scheduleCheck(): void {
        cancelCheck ??= clock.setTimeout(() => {
            cancelCheck = null;
            const { current } = stables.store.getState();
            if (current) checkHorses(current);
        }, CHECK_DELAY_MS);
    }

    function observeOpenStable(): void {
        unsubscribeRepository?.();
        unsubscribeRepository = stables.store
            .getState()
            .current?.repository.subscribe(scheduleCheck);
        scheduleCheck();
    }

    stables.store.subscribe(observeOpenStable);
    lifecycle.onForegroundChange(scheduleCheck);
    observeOpenStable();
}

function startReminder({ services: { push }, stables, preferences }: AlertDependencies): void {
    let scheduledTime: { hour: number; minute: number } | null | undefined;

    function updateReminder(): void {
        const { isReminderEnabled, reminderTime } = preferences.getState();
        const time = isReminderEnabled && stables.store.getState().current ? reminderTime : null;
        if (isEqual(time, scheduledTime)) return;
        scheduledTime = time;
        const message = {
            id: REMINDER_ID,
            title: i18n.t('alerts:reminder.title'),
            body: i18n.t('alerts:reminder.body'),
            route: '/',
        };
        const update = time
            ? push.schedule(message, { kind: 'daily', ...time })
            : push.cancel(REMINDER_ID);
        update.catch(ignoreFailure);
    }

    preferences.subscribe(updateReminder);
    stables.store.subscribe(updateReminder);
    updateReminder();
}

/** Notifies once for each new red ACWR, symmetry flag and report, and schedules the daily reminder. */
export function startAlerts(dependencies: AlertDependencies): void {
    startHorseAlerts(dependencies);
    startReportAlerts(dependencies);
    startReminder(dependencies);
}
