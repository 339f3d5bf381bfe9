import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

import { formatNumber, i18n, type UnitFormat } from '@/locale';
import type { Recorder, RecorderState } from '@/recording/types';

import type { WatchSnapshot } from './messages';

function describeLostSensors({ lostSensors }: RecorderState): string | undefined {
    if (lostSensors.length === 0) return undefined;
    if (lostSensors.length > 1) return i18n.t('watch:sensorsLost', { count: lostSensors.length });
    const [{ limb }] = lostSensors;
    return limb === null ? i18n.t('watch:girthLost') : i18n.t('watch:fetlockLost', { limb });
}

function describeReadiness(recorder: Recorder): string | undefined {
    const refusal = recorder.getStartRefusal();
    if (refusal !== null) return i18n.t(`watch:refusal.${refusal}`);
    return recorder.store.getState().locationStatus === 'active'
        ? undefined
        : i18n.t('watch:noGps');
}

function describeRecorder(recorder: Recorder, format: UnitFormat): Omit<WatchSnapshot, 'sentAtMs'> {
    const state = recorder.store.getState();
    const { phase, setup, sessionId } = state;
    const horse = { horseId: setup?.horseId, horseName: setup?.horseName };
    if (phase === 'draft')
        return { phase: 'ready', ...horse, warning: describeReadiness(recorder) };
    if (phase !== 'live' && phase !== 'recovering') return { phase: 'idle' };

    const { heartRateBpm, elapsedS, recoveryRemainingS, metrics } = recorder.liveStore.getState();
    const distance = format.measureDistance(metrics?.distanceM ?? null);
    const pace = format.measurePace(metrics?.speedMs ?? null);
    return {
        phase,
        ...horse,
        sessionId: sessionId ?? undefined,
        heartRate: formatNumber(heartRateBpm),
        distance: distance.value,
        distanceUnit: distance.unit ?? format.measureDistance(0).unit,
        pace: pace.value,
        paceUnit: pace.unit ?? format.measurePace(format.sectionalLengthM).unit,
        elapsedMs: elapsedS * 1000,
        recoveryRemainingMs: recoveryRemainingS === null ? undefined : recoveryRemainingS * 1000,
        warning: describeLostSensors(state),
    };
}

/** Missing values are omitted, because a property list cannot hold null. */
export function buildWatchSnapshot(
    recorder: Recorder,
    format: UnitFormat,
    sentAtMs: number,
): WatchSnapshot {
    const snapshot = { ...describeRecorder(recorder, format), sentAtMs };
    return omitBy(snapshot, isNil) as WatchSnapshot;
}
