import { createStore } from 'zustand/vanilla';

import { getDistanceM } from '@/metrics/geo';

import { createFakeServices } from '../fakes';
import { WALK_SPEED_MS } from '../simulator/workouts';
import { createDevStateStore } from './dev-state';
import { createScenarioRunner } from './scenario-runner';

function launch({ phase = 'draft', devState = createDevStateStore(), wallTimeMs = 0 } = {}) {
    const { clock, ...services } = createFakeServices({
        wallTimeMs,
        settings: { scenario: 'gallop1000' },
    });
    const recorderStore = createStore(() => ({ phase }));
    createScenarioRunner({ clock, ...services }, devState).followRecorder(recorderStore);
    return { clock, horse: services.horses[0], devState, recorderStore };
}

test('the horse stands until Start', () => {
    const { clock, horse } = launch();

    clock.advance(30_000);

    expect(horse.getState().distanceM).toBe(0);
});

test('the horse reaches 210 bpm in the 1000 m scenario', () => {
    const { clock, horse, recorderStore } = launch();

    recorderStore.setState({ phase: 'live' });
    clock.advance(65_000);

    expect(horse.getState().bpm).toBe(210);
});

test('the horse walks after Stop', () => {
    const { clock, horse, recorderStore } = launch();
    recorderStore.setState({ phase: 'live' });
    clock.advance(30_000);

    recorderStore.setState({ phase: 'recovering' });
    clock.advance(30_000);

    expect(horse.getState().speedMs).toBeCloseTo(WALK_SPEED_MS, 1);
});

test('the scenario continues after a relaunch', () => {
    const first = launch();
    first.recorderStore.setState({ phase: 'live' });
    first.clock.advance(30_000);

    const second = launch({ phase: 'live', devState: first.devState, wallTimeMs: 30_000 });

    expect(second.horse.getState()).toEqual(first.horse.getState());
});

test("a loaded race sets the horse's path and speed", () => {
    const { clock, horse, devState, recorderStore } = launch();
    const points = Array.from({ length: 61 }, (_, second) => ({
        timeMs: second * 1000,
        lat: 54 + second * 0.00009,
        lon: -1,
        speedMs: 10,
    }));
    devState.setState({ raceRunner: { points } });

    recorderStore.setState({ phase: 'live' });
    clock.advance(70_000);

    expect(getDistanceM(horse.getCurrentFix(), points[60])).toBeLessThan(20);
});

test('the horse stands while an event log plays', () => {
    const { clock, horse, devState, recorderStore } = launch();
    devState.setState({ logPlayback: { text: '', firstEventIndex: 0, wallShiftMs: 0 } });

    recorderStore.setState({ phase: 'live' });
    clock.advance(30_000);

    expect(horse.getState().distanceM).toBe(0);
});
