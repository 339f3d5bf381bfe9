import { createSessionSetup } from '@dev/replay/session-setup';
import { renderScreen } from '@dev/testing/render-screen';
import { createSyncedDevice } from '@dev/testing/test-device';
import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { LiveHeartRate, LiveMap, LiveSectionals, LiveSpeed, LiveStrides } from './live-figures';

const FIGURES = { LiveHeartRate, LiveMap, LiveSectionals, LiveSpeed, LiveStrides };

test('a heart rate packet re-renders only the heart rate', async () => {
    const { device } = await createSyncedDevice();
    const { clock, horses } = device.services;
    device.runtime.recorder.prepare(createSessionSetup(['girth']));
    await clock.advanceAsync(2000);
    device.runtime.recorder.start();
    await clock.advanceAsync(5000);
    const onRender = jest.fn();
    const figures = Object.entries(FIGURES).map(([name, Figure]) => (
        <Profiler key={name} id={name} onRender={onRender}>
            <Figure />
        </Profiler>
    ));
    renderScreen(<>{figures}</>, device);
    onRender.mockClear();

    act(() => horses[0].injectedPayloads.emit({ slot: 'girth', payload: Uint8Array.of(0, 187) }));

    expect(screen.getByLabelText('Heart rate, bpm: 187')).toBeOnTheScreen();
    expect(onRender.mock.calls.map(([id]) => id)).toEqual(['LiveHeartRate']);
});
