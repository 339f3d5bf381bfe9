import { createSessionSetup } from '@dev/replay/session-setup';
import { renderScreen } from '@dev/testing/render-screen';
import { createSyncedDevice } from '@dev/testing/test-device';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MIN_SESSION_DURATION_MS } from '@/recording/constants';

import { CrashScreen } from './crash-screen';

async function renderDuringRecording(elapsedMs) {
    const { device } = await createSyncedDevice();
    const { recorder } = device.runtime;
    recorder.prepare(createSessionSetup(['girth']));
    await device.services.clock.advanceAsync(2000);
    recorder.start();
    await device.services.clock.advanceAsync(elapsedMs);
    renderScreen(<CrashScreen error={new Error('Render failed')} retry={jest.fn()} />, device);
    return recorder;
}

test('says that the session is still recording', async () => {
    await renderDuringRecording(1000);

    expect(screen.getByText(/still recording/)).toBeOnTheScreen();
});

test('Stop ends the work and starts the recovery', async () => {
    const recorder = await renderDuringRecording(MIN_SESSION_DURATION_MS + 1000);

    fireEvent(screen.getByRole('button', { name: 'Hold to stop' }), 'pressIn');
    act(() => jest.advanceTimersByTime(1000));

    expect(recorder.store.getState().phase).toBe('recovering');
});

test('hides Stop while stopping would discard the session', async () => {
    await renderDuringRecording(1000);

    expect(screen.queryByRole('button', { name: 'Hold to stop' })).toBeNull();
});
