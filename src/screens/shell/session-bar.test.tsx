import { createSessionSetup } from '@dev/replay/session-setup';
import { renderScreen } from '@dev/testing/render-screen';
import { createSyncedDevice } from '@dev/testing/test-device';
import { screen } from '@testing-library/react-native';

import { SessionBar } from './session-bar';

async function recordSession() {
    const { device } = await createSyncedDevice();
    const { clock, storage } = device.services;
    const { userId, stableId } = device.stable;
    device.runtime.recorder.prepare({ ...createSessionSetup(['girth']), userId, stableId });
    await clock.advanceAsync(2000);
    const { sessionId } = device.runtime.recorder.start();
    clock.advance(70_000);
    return { device, journal: storage.open(`journal-${sessionId}`) };
}

test('tells the rider that storage is full', async () => {
    const { device } = await recordSession();
    device.services.settings.setState({ isStorageFull: true });
    device.services.clock.advance(2000);

    renderScreen(<SessionBar />, device);

    expect(screen.getByText(/Phone storage is full/)).toBeOnTheScreen();
});

test('tells the rider that a corrupt chunk was left out', async () => {
    const { device, journal } = await recordSession();
    device.runtime.recorder.stop();
    journal.set('chunk:40', 'corrupt');
    device.relaunch();

    renderScreen(<SessionBar />, device);

    expect(screen.getByText(/could not be read back. The rest is kept/)).toBeOnTheScreen();
});
