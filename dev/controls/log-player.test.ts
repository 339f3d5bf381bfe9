import { createFakeServices } from '../fakes';
import { createDevStateStore } from './dev-state';
import { createLogPlayer } from './log-player';

const LOG_START_MS = Date.parse('2020-01-01T00:00:00Z');

function formatLog(...events) {
    const clockEvent = { t: 0, type: 'clock', wallTime: new Date(LOG_START_MS).toISOString() };
    return [clockEvent, ...events].map((event) => JSON.stringify(event)).join('\n');
}

function launch(devState = createDevStateStore()) {
    const services = createFakeServices({ wallTimeMs: 0 });
    const recorder = { start: jest.fn(), stop: jest.fn() };
    const relaunch = jest.fn();
    const player = createLogPlayer({ services, devState, recorder, relaunch });
    return { services, devState, recorder, relaunch, player };
}

test("the log's fixes replace the simulated ones, shifted to the present", async () => {
    const { services, player } = launch();
    const fixes = [];
    services.location.onFixes((batch) => fixes.push(...batch));
    await services.location.start();

    player.play(
        formatLog({
            t: 3000,
            type: 'location',
            timestamp: LOG_START_MS + 2900,
            lat: 54,
            lon: -1,
            accuracyM: 5,
        }),
    );
    services.clock.advance(3000);

    expect(fixes).toMatchObject([{ timestampMs: 2900, lat: 54 }]);
});

test('a log continues after its relaunch event', () => {
    const first = launch();
    first.player.play(
        formatLog(
            { t: 0, type: 'start' },
            { t: 1000, type: 'relaunch' },
            { t: 2000, type: 'stop' },
        ),
    );
    first.services.clock.advance(1000);
    expect(first.relaunch).toHaveBeenCalledTimes(1);

    const second = launch(first.devState);
    second.services.clock.advance(1000);

    expect(second.recorder.start).not.toHaveBeenCalled();
    expect(second.recorder.stop).toHaveBeenCalledTimes(1);
});
