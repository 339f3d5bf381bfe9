import { buildHorse } from '@dev/in-memory-server/records';
import { renderScreen } from '@dev/testing/render-screen';
import { createFixes, createHeartRates, createRecording } from '@dev/testing/synthetic-recording';
import { createSyncedDevice, TEST_RECORDING } from '@dev/testing/test-device';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { SummaryScreen } from './summary-screen';

/** Ten minutes, of which only the first two have a heart rate. */
const INCOMPLETE_RECORDING = createRecording({
    locations: createFixes([4, 600]),
    heartRates: createHeartRates([100, 120]),
});

async function renderPendingSummary(recording, horseFields = {}) {
    const { device } = await createSyncedDevice({
        records: { horses: [buildHorse({ id: 'a', ...horseFields })] },
    });
    device.setOnline(false);
    const sessionId = device.enqueueRecording('a', recording);
    renderScreen(<SummaryScreen />, device);
    act(() => router.setParams({ sessionId }));
    await screen.findByText('Heart rate');
    return device;
}

test('a session that has not synced shows the cloud', async () => {
    await renderPendingSummary(TEST_RECORDING);

    expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
});

test('sectionals without weather are marked unadjusted', async () => {
    await renderPendingSummary(TEST_RECORDING);

    expect(screen.getByLabelText('600 m: 12.5, unadjusted')).toBeOnTheScreen();
});

test('a session without location says so instead of showing a speed', async () => {
    await renderPendingSummary({ ...TEST_RECORDING, locations: [] });

    expect(screen.getByText(/^Heart rate only/)).toBeOnTheScreen();
    expect(screen.queryByText('Top speed')).toBeNull();
});

test('a dropout is listed with its times', async () => {
    await renderPendingSummary({
        ...TEST_RECORDING,
        dropouts: [{ sensorId: 's', limb: 'LF', from: 46_000, to: 61_000 }],
    });

    expect(screen.getByText('Fetlock LF dropped out')).toBeOnTheScreen();
    expect(screen.getByText('00:46 to 01:01')).toBeOnTheScreen();
});

test('filling a heart rate gap adds its minutes at the chosen intensity', async () => {
    await renderPendingSummary(INCOMPLETE_RECORDING);
    expect(screen.getByLabelText('Load, incomplete: 2')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Fill the gap' }));
    fireEvent.press(await screen.findByText('Steady'));

    expect(await screen.findByLabelText('Load: 18')).toBeOnTheScreen();
});

test('a correction that cannot be stored is reported and changes nothing', async () => {
    const device = await renderPendingSummary(INCOMPLETE_RECORDING);
    device.services.settings.setState({ isStorageFull: true });

    fireEvent.press(screen.getByRole('button', { name: 'Fill the gap' }));
    fireEvent.press(await screen.findByText('Steady'));

    expect(await screen.findByRole('status')).toHaveTextContent(/full/);
    expect(await screen.findByText('Load is incomplete')).toBeOnTheScreen();
});

test("a read-only horse's session offers no edit", async () => {
    await renderPendingSummary(TEST_RECORDING, { isReadOnly: true });

    expect(screen.getByText(/over your plan’s limit/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add notes' })).toBeNull();
});
