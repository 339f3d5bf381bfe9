import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '@dev/in-memory-server';
import { buildHorse } from '@dev/in-memory-server/records';
import { renderScreen } from '@dev/testing/render-screen';
import { createSyncedDevice } from '@dev/testing/test-device';

import { SyncScreen } from './sync-screen';

// `renderScreen` leaves Jest's fake timers installed, and an upload waits for a timer.
beforeEach(() => jest.useRealTimers());

async function renderRefusal(route, code, makeChange) {
    const { device, server } = await createSyncedDevice({
        records: { horses: [buildHorse({ id: 'a' })] },
    });
    server.intercept = (request) =>
        request.route === route ? createErrorResponse(409, code) : undefined;
    makeChange(device);
    await device.sync();
    server.intercept = null;
    renderScreen(<SyncScreen />, device);
    return server;
}

test('a renamed horse is sent again under its new name', async () => {
    const server = await renderRefusal('POST /horses', 'duplicate_name', (device) =>
        device.stable.actions.createHorse({ name: 'Horse a' }),
    );

    fireEvent.press(screen.getByRole('button', { name: 'Rename' }));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Tin Roof');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
    expect(server.records.list('horses').map(({ name }) => name)).toContain('Tin Roof');
});

test('a refused recording cannot be discarded', async () => {
    await renderRefusal('POST /sessions', 'horse_not_found', (device) =>
        device.enqueueRecording('deleted'),
    );

    expect(screen.getByRole('button', { name: 'Move to another horse' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('a session of a refused horse says what it waits for', async () => {
    await renderRefusal('POST /horses', 'horse_limit_reached', (device) =>
        device.enqueueRecording(device.stable.actions.createHorse({ name: 'Tin Roof' })),
    );

    expect(screen.getByText(/waiting until Tin Roof is sorted out/)).toBeOnTheScreen();
});
