import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';

import { createUnitFormat } from '@/locale';
import type { UnitSystem } from '@/metrics/types';
import type { Recorder } from '@/recording/types';
import type { SensorManager } from '@/sensors/sensor-manager';
import type { Services } from '@/services';

import { createCommandHandler } from './commands';
import { commandSchema, type WatchSnapshot } from './messages';
import { buildWatchSnapshot } from './snapshot';

/** A change of one of these also replaces the context, which reaches a watch app that is closed. */
const CONTEXT_KEYS = ['phase', 'horseId', 'horseName', 'sessionId', 'warning'] as const;

interface WatchBridgeOptions {
    services: Pick<Services, 'clock' | 'watchLink'>;
    recorder: Recorder;
    sensorManager: SensorManager;
    getUnitSystem: () => UnitSystem;
}

/** Mirrors the recorder on the watch and carries out the watch's commands, without the server. */
export function startWatchBridge({
    services: { clock, watchLink },
    recorder,
    sensorManager,
    getUnitSystem,
}: WatchBridgeOptions): void {
    const handleCommand = createCommandHandler(recorder, clock);
    const getUnitFormat = memoize(createUnitFormat);
    let lastContext: Partial<WatchSnapshot> | null = null;

    function getSnapshot(): WatchSnapshot {
        return buildWatchSnapshot(recorder, getUnitFormat(getUnitSystem()), clock.getWallTimeMs());
    }

    function sendStateChange(): void {
        const snapshot = getSnapshot();
        const context = pick(snapshot, CONTEXT_KEYS);
        if (isEqual(context, lastContext)) return;
        lastContext = context;
        watchLink.updateContext(snapshot);
        watchLink.sendMessage(snapshot);
    }

    recorder.store.subscribe(sendStateChange);
    sensorManager.store.subscribe(sendStateChange);
    recorder.liveStore.subscribe((state, previousState) => {
        if (state.elapsedS !== previousState.elapsedS) watchLink.sendMessage(getSnapshot());
    });
    watchLink.onMessage((message, reply) => {
        const { data: command } = commandSchema.safeParse(message);
        const refusal = command ? handleCommand(command) : null;
        reply(refusal === null ? getSnapshot() : { ...getSnapshot(), refusal });
    });
    sendStateChange();
}
