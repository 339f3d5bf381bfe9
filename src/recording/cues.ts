import noop from 'lodash/noop';

import { formatTime, i18n } from '@/locale';
import { SECTIONAL_LENGTH_M } from '@/metrics/constants';
import { selectSectionals } from '@/metrics/sectionals';
import type { UnitSystem } from '@/metrics/types';
import type { Services } from '@/services';

import type { LiveState, Recorder, RecorderState } from './types';

const DROPOUT_PULSE_COUNT = 2;
const RECOVERY_END_PULSE_COUNT = 3;

export interface CueSettings {
    areCalloutsEnabled: boolean;
    /** Slower sectionals are not spoken. */
    calloutMinSpeedMs: number;
    units: UnitSystem;
}

/** Tells a rider who cannot see the screen about sectionals, dropouts and the end of recovery. */
export function startCues(
    { haptics, push, speech }: Pick<Services, 'haptics' | 'push' | 'speech'>,
    recorder: Pick<Recorder, 'store' | 'liveStore'>,
    getSettings: () => CueSettings,
): void {
    function speakNewSectional(state: LiveState, previousState: LiveState): void {
        const { metrics } = state;
        const previousMetrics = previousState.metrics;
        if (!metrics || !previousMetrics || metrics.distanceM === previousMetrics.distanceM) {
            return;
        }
        const { areCalloutsEnabled, calloutMinSpeedMs, units } = getSettings();
        // A late batch can complete several sectionals; only the latest is still of use.
        const sectional = selectSectionals(metrics, units)
            .slice(selectSectionals(previousMetrics, units).length)
            .at(-1);
        if (
            sectional &&
            areCalloutsEnabled &&
            recorder.store.getState().phase === 'live' &&
            !sectional.isEstimated &&
            SECTIONAL_LENGTH_M[units] / sectional.rawS >= calloutMinSpeedMs
        ) {
            speech.speak(formatTime(sectional.rawS));
        }
    }

    function signalStateChange(state: RecorderState, previousState: RecorderState): void {
        const previousIds = previousState.lostSensors.map((sensor) => sensor.sensorId);
        if (state.lostSensors.some((sensor) => !previousIds.includes(sensor.sensorId))) {
            haptics.vibrate(DROPOUT_PULSE_COUNT);
        }
        if (previousState.phase === 'recovering' && state.phase === 'complete') {
            haptics.vibrate(RECOVERY_END_PULSE_COUNT);
        }
        if (state.isStationaryPromptDue && !previousState.isStationaryPromptDue) {
            haptics.vibrate(1);
            const message = {
                id: 'stationary-session',
                title: i18n.t('recording:stationary.title'),
                body: i18n.t('recording:stationary.message'),
                route: '/record/live',
            };
            // Without the notification permission, the prompt on the screen remains.
            push.schedule(message, { kind: 'now' }).catch(noop);
        }
    }

    recorder.liveStore.subscribe(speakNewSectional);
    recorder.store.subscribe(signalStateChange);
}
