import { formatDay, formatNumber, i18n, joinFacts } from '@/locale';
import { LOW_READINESS_SCORE, type HorseStatus } from '@/metrics/horse-status';
import { MIN_HRV_BASELINE_COUNT, PEAKING_SCORE, type HrvStatus } from '@/metrics/readiness';

type Verdict = 'flagged' | 'overloaded' | 'peaking' | 'high' | 'medium' | 'low' | 'none';

/** A warning outranks the score, which can be high in spite of it. */
function getVerdict({ score, symmetryFlag, isOverloaded, isPeaking }: HorseStatus): Verdict {
    if (symmetryFlag) return 'flagged';
    if (score === null) return 'none';
    if (isPeaking) return 'peaking';
    if (isOverloaded) return 'overloaded';
    if (score < LOW_READINESS_SCORE) return 'low';
    return score >= PEAKING_SCORE ? 'high' : 'medium';
}

function listMissingComponents({ missingComponents }: HorseStatus): string {
    const [first, second] = missingComponents.map((name) =>
        i18n.t(`readiness:missingComponent.${name}`),
    );
    return second ? i18n.t('readiness:missingPair', { first, second }) : first;
}

export function describeReadiness(status: HorseStatus): { title: string; detail: string } {
    const verdict = getVerdict(status);
    const title = i18n.t(`readiness:verdict.${verdict}`);
    const detail = i18n.t(`readiness:verdictDetail.${verdict}`);
    if (!status.isScoreEstimated) return { title, detail };

    const components = listMissingComponents(status);
    return verdict === 'high' || verdict === 'medium'
        ? {
              title: i18n.t('readiness:verdict.estimate'),
              detail: i18n.t('readiness:missing', { components }),
          }
        : { title, detail: `${detail} ${i18n.t('readiness:estimateMissing', { components })}` };
}

export function formatHrv(rmssdMs: number): string {
    return i18n.t('readiness:hrvValue', { value: formatNumber(rmssdMs) });
}

/** `10% above usual`, or how many readings the usual still needs. */
function compareHrvWithUsual(todayMs: number, { meanMs, baselineCount }: HrvStatus): string {
    if (!meanMs) {
        const count = Math.max(1, MIN_HRV_BASELINE_COUNT - baselineCount);
        return i18n.t('readiness:hrv.baseline', { count });
    }
    const percent = Math.round((todayMs / meanMs - 1) * 100);
    if (percent === 0) return i18n.t('readiness:hrv.same');
    const direction = percent > 0 ? 'above' : 'below';
    return i18n.t(`readiness:hrv.${direction}`, { percent: Math.abs(percent) });
}

export function describeHrv(hrv: HrvStatus): string {
    return hrv.todayMs === null
        ? i18n.t('readiness:hrv.notTaken')
        : joinFacts(formatHrv(hrv.todayMs), compareHrvWithUsual(hrv.todayMs, hrv));
}

export function describeLoad({ acwr }: HorseStatus, isResting: boolean): string {
    if (isResting) return i18n.t('readiness:acwr.resting');
    if (acwr.state === 'building') return i18n.t('readiness:acwr.building');
    return joinFacts(formatNumber(acwr.ratio, 2), i18n.t(`horses:band.${acwr.band}`).toLowerCase());
}

export function describeRecovery({ recoverySession }: HorseStatus, today: string): string {
    return recoverySession
        ? i18n.t('readiness:recovery.value', {
              score: formatNumber(recoverySession.recoveryScore),
              day: formatDay(recoverySession.localDate, today),
          })
        : i18n.t('readiness:recovery.none');
}
