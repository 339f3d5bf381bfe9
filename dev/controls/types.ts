import type { Href } from 'expo-router';

import type { Runtime } from '@/runtime/create-runtime';

import type { FakeServices } from '../fakes';
import type { OutputLog } from '../fakes/output-log';
import type { FakeSettings } from '../fakes/settings';
import type { DevStateStore } from './dev-state';

/** What the simulator panel and the end-to-end tests control. See docs/development.md. */
export interface DevControls {
    services: FakeServices;
    runtime: Runtime;
    devState: DevStateStore;
    /** Settings survive a relaunch. */
    configure(settings: Partial<FakeSettings>): void;
    getOutputLog(): OutputLog;
    /** Runs the clock forward, with every timer and sensor packet on the way. */
    advanceClock(durationMs: number): Promise<void>;
    /** Steps the wall clock to an ISO 8601 time, as when the phone's time is set. */
    setDate(isoTime: string): void;
    /** Resolves when the account's stable, if it has one, has finished its first sync. */
    signIn(email: string, password: string): Promise<void>;
    /** Pushes a screen without a relaunch. */
    openRoute(href: Href): void;
    /** Makes a runner of a race file the scenario of the next session. Throws if malformed. */
    loadRace(text: string, runnerIndex?: number): void;
    /** Starts playing an event log. Throws if it is malformed. */
    playEventLog(text: string): void;
    /** Stops the event log and unloads the race. */
    clearPlayback(): void;
    killApp(): void;
}

declare global {
    var firstlotDev: DevControls;
}
