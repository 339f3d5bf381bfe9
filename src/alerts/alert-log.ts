import union from 'lodash/union';

import type { HorseAlert } from './horse-alerts';

const MAX_SYMMETRY_ID_COUNT = 500;

/** The message ids of the alerts that the user already knows about. */
export type AlertLog = Record<HorseAlert['kind'], string[]>;

/** Without a log, every condition predates this phone's data and none is new. */
export function selectNewAlerts(alerts: readonly HorseAlert[], log: AlertLog | null): HorseAlert[] {
    return log ? alerts.filter(({ kind, message }) => !log[kind].includes(message.id)) : [];
}

/**
 * A ratio that leaves the red is removed from the log, so that its return is a new alert. A flagged session is
 * kept, because it becomes the latest again when a later one is deleted.
 */
export function updateAlertLog(alerts: readonly HorseAlert[], log: AlertLog | null): AlertLog {
    const getIds = (kind: HorseAlert['kind']): string[] =>
        alerts.filter((alert) => alert.kind === kind).map(({ message }) => message.id);
    const currentIds = getIds('symmetry');
    return {
        acwr: getIds('acwr'),
        symmetry: union((log?.symmetry ?? []).slice(-MAX_SYMMETRY_ID_COUNT), currentIds),
    };
}
