import type { Recorder } from '@/recording/types';

import type { LiveDependencies } from './connection';
import { createSessionPublisher, type SessionPublisher } from './session-publisher';

/** Sends each session that `recorder` runs to the stable's Live tab. Recording never waits for it. */
export function startLivePublisher(
    dependencies: LiveDependencies,
    recorder: Pick<Recorder, 'store' | 'liveStore'>,
): void {
    let active: { sessionId: string; publisher: SessionPublisher } | null = null;

    recorder.store.subscribe(({ phase, sessionId, setup }) => {
        const runningSessionId = phase === 'live' || phase === 'recovering' ? sessionId : null;
        if (active !== null && active.sessionId !== runningSessionId) {
            active.publisher.finish();
            active = null;
        }
        if (active === null && runningSessionId !== null && setup !== null) {
            const start = {
                sessionId: runningSessionId,
                horseId: setup.horseId,
                trackId: setup.trackId,
                riderName: setup.riderName,
            };
            const publisher = createSessionPublisher(dependencies, recorder, setup.stableId, start);
            active = { sessionId: runningSessionId, publisher };
        }
    });
    recorder.liveStore.subscribe(() => active?.publisher.publish());
}
