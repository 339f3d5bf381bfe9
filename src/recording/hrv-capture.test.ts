import { createFakeServices } from '@dev/fakes';
import { FAKE_KITS } from '@dev/fakes/kits';
import { getKitSensor } from '@dev/replay/kit-sensors';

import { createSensorManager } from '@/sensors/sensor-manager';

import { createHrvCapture } from './hrv-capture';

async function startCapture(settings) {
    const services = createFakeServices({ settings });
    const girth = getKitSensor(FAKE_KITS[0], 'girth');
    const capture = createHrvCapture(services, createSensorManager(services), girth);
    await services.clock.advanceAsync(2000);
    capture.start();
    return { ...services, capture };
}

test.each([
    ['good', true],
    ['poor', false],
    ['dry', false],
])(
    'finishes after 3 minutes of %s contact with isAccepted %s',
    async (girthContact, isAccepted) => {
        const { capture, clock } = await startCapture({ girthContact });

        await clock.advanceAsync(181_000);

        expect(capture.store.getState()).toMatchObject({
            phase: 'finished',
            result: { isAccepted },
        });
    },
);

test('holds the screen awake only while capturing', async () => {
    const { clock, outputLog } = await startCapture();

    expect(outputLog.getState().keepAwakeCount).toBe(1);
    await clock.advanceAsync(181_000);
    expect(outputLog.getState().keepAwakeCount).toBe(0);
});

test('a second start discards the intervals so far', async () => {
    const { capture, clock } = await startCapture();
    await clock.advanceAsync(30_000);

    capture.start();

    expect(capture.store.getState()).toMatchObject({ elapsedS: 0, intervalsMs: [] });
});
