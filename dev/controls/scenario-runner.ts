import type { StoreApi } from 'zustand/vanilla';

import type { RecorderPhase, RecorderState } from '@/recording/types';

import type { FakeServices } from '../fakes';
import { HOME_COURSE, type Course } from '../simulator/course';
import { SCENARIOS, type Scenario } from '../simulator/scenarios';
import { COOL_DOWN_WALK, type Workout } from '../simulator/workouts';
import type { DevStateStore } from './dev-state';
import { createRaceScenario } from './race-scenario';

/** Longer than every scenario. It bounds the simulation that a relaunch has to repeat. */
const MAX_RESUMED_MS = 3_600_000;

export interface ScenarioRunner {
    /** The horses stand until Start, then run the scenario, and walk after Stop. */
    followRecorder(recorderStore: StoreApi<RecorderState>): void;
}

/** Call before the app starts, so that a resumed session finds the horses already under way. */
export function createScenarioRunner(
    { clock, horses, settings }: FakeServices,
    devState: DevStateStore,
): ScenarioRunner {
    function getScenario(): Omit<Scenario, 'label'> & { course: Course } {
        const { raceRunner, logPlayback } = devState.getState();
        // The horse stands during an event log, so that no simulated stride mixes with its data.
        if (logPlayback) return { workout: [], course: HOME_COURSE };
        return raceRunner
            ? createRaceScenario(raceRunner)
            : { ...SCENARIOS[settings.getState().scenario], course: HOME_COURSE };
    }

    function returnToStart(): void {
        const { course } = getScenario();
        horses.forEach((horse) => horse.setCourse(course));
    }

    function startScenario(elapsedMs: number): void {
        const scenario = getScenario();
        horses.forEach((horse) => horse.startScenario(scenario, elapsedMs));
        devState.setState({ scenarioStartWallTimeMs: clock.getWallTimeMs() - elapsedMs });
    }

    function endScenario(workout: Workout): void {
        horses.forEach((horse) => horse.startScenario({ workout }));
        devState.setState({ scenarioStartWallTimeMs: null });
    }

    function handlePhase(phase: RecorderPhase): void {
        if (phase === 'live') startScenario(0);
        else endScenario(phase === 'recovering' ? COOL_DOWN_WALK : []);
        if (phase === 'draft') returnToStart();
    }

    devState.subscribe((state, previousState) => {
        const isLive = state.scenarioStartWallTimeMs !== null;
        if (state.raceRunner !== previousState.raceRunner && !isLive) returnToStart();
    });

    returnToStart();
    const { scenarioStartWallTimeMs } = devState.getState();
    if (scenarioStartWallTimeMs !== null) {
        const elapsedMs = Math.max(0, clock.getWallTimeMs() - scenarioStartWallTimeMs);
        startScenario(Math.min(elapsedMs, MAX_RESUMED_MS));
    }

    return {
        followRecorder: (recorderStore) => {
            if (recorderStore.getState().phase !== 'live') endScenario([]);
            recorderStore.subscribe(({ phase }, previousState) => {
                if (phase !== previousState.phase) handlePhase(phase);
            });
        },
    };
}
