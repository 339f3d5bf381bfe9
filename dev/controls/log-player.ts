import noop from 'lodash/noop';

import type { Recorder } from '@/recording/recorder';
import type { CancelTimer } from '@/services/clock/types';

import type { FakeServices } from '../fakes';
import type { Channel } from '../fakes/live-horse';
import { parseEventLog, type LogEvent } from '../replay/event-log';
import type { DevState, DevStateStore } from './dev-state';

type Playback = NonNullable<DevState['logPlayback']>;

export interface LogPlayer {
    /** @throws EventLogError */
    play(text: string): void;
    stop(): void;
}

interface LogPlayerOptions {
    services: FakeServices;
    devState: DevStateStore;
    recorder: Pick<Recorder, 'start' | 'stop'>;
    relaunch(): void;
}

function getChannels(event: LogEvent): Channel[] {
    if (event.type === 'motion') return [event.limb];
    if (event.type === 'heart_rate') return ['girth'];
    return event.type === 'location' ? ['location'] : [];
}

/**
 * Plays an event log through the first kit and the phone's receiver. Its times are shifted to the
 * present. A log that a `relaunch` event interrupted continues when the player is created.
 */
export function createLogPlayer({
    services,
    devState,
    recorder,
    relaunch,
}: LogPlayerOptions): LogPlayer {
    const { clock } = services;
    const [horse] = services.horses;
    let cancelTimer: CancelTimer = noop;

    function applyEvent(event: LogEvent, wallShiftMs: number): void {
        switch (event.type) {
            case 'clock':
                return clock.setWallTime(event.wallTimeMs + wallShiftMs);
            case 'location':
                return horse.injectedFixes.emit({
                    ...event,
                    timestampMs: event.timestamp + wallShiftMs,
                });
            case 'heart_rate':
                return horse.injectedPayloads.emit({ slot: 'girth', payload: event.payload });
            case 'motion':
                return horse.injectedPayloads.emit({ slot: event.limb, payload: event.payload });
            case 'start':
                return void recorder.start();
            case 'stop':
                return recorder.stop();
        }
    }

    function stop(): void {
        cancelTimer();
        horse.mutedChannels = new Set();
        devState.setState({ logPlayback: null });
    }

    function playEvents(events: LogEvent[], playback: Playback): void {
        function playEvent(index: number): void {
            const event = events[index];
            if (event.type === 'relaunch') {
                devState.setState({ logPlayback: { ...playback, firstEventIndex: index + 1 } });
                return relaunch();
            }
            applyEvent(event, playback.wallShiftMs);
            scheduleEvent(index + 1);
        }

        function scheduleEvent(index: number): void {
            if (index >= events.length) return stop();
            const delayMs = events[index].t - (events[index - 1]?.t ?? 0);
            cancelTimer = clock.setTimeout(() => playEvent(index), delayMs);
        }

        horse.mutedChannels = new Set(events.flatMap(getChannels));
        devState.setState({ logPlayback: playback });
        scheduleEvent(playback.firstEventIndex);
    }

    const { logPlayback } = devState.getState();
    if (logPlayback && logPlayback.firstEventIndex > 0) {
        playEvents(parseEventLog(logPlayback.text), logPlayback);
    } else {
        stop();
    }

    return {
        stop,
        play: (text) => {
            const events = parseEventLog(text);
            const firstClock = events.find((event) => event.type === 'clock');
            const wallShiftMs = firstClock
                ? clock.getWallTimeMs() + firstClock.t - firstClock.wallTimeMs
                : 0;
            stop();
            playEvents(events, { text, firstEventIndex: 0, wallShiftMs });
        },
    };
}
