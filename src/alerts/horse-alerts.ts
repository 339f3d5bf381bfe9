import type { Horse } from '@/api/types';
import { formatNumber, i18n } from '@/locale';
import { getAcwr } from '@/metrics/acwr';
import { findSymmetryFlag } from '@/metrics/readiness';
import type { WorkloadRow } from '@/metrics/types';
import type { PushMessage } from '@/services/push/types';

export interface HorseAlert {
    kind: 'acwr' | 'symmetry';
    /** `message.id` identifies the condition: one horse's red ratio, or one flagged session. */
    message: PushMessage;
}

/** The alert conditions that hold for `horse` today. `workload` is oldest first. */
export function findHorseAlerts(
    { id, name, isResting }: Pick<Horse, 'id' | 'name' | 'isResting'>,
    workload: readonly WorkloadRow[],
    today: string,
): HorseAlert[] {
    const alerts: HorseAlert[] = [];
    const acwr = getAcwr(workload, today);
    if (!isResting && acwr.state === 'ready' && acwr.band === 'veryHigh') {
        alerts.push({
            kind: 'acwr',
            message: {
                id: `acwr:${id}`,
                title: i18n.t('alerts:acwr.title', { name }),
                body: i18n.t('alerts:acwr.body', { ratio: formatNumber(acwr.ratio, 2) }),
                route: `/horses/${id}/readiness`,
            },
        });
    }
    const flag = findSymmetryFlag(workload);
    if (flag) {
        alerts.push({
            kind: 'symmetry',
            message: {
                id: `symmetry:${id}:${flag.sessionId}`,
                title: i18n.t('alerts:symmetry.title', { name }),
                body: i18n.t('alerts:symmetry.body', { percent: formatNumber(flag.indexPercent) }),
                route: `/sessions/${flag.sessionId}`,
            },
        });
    }
    return alerts;
}
