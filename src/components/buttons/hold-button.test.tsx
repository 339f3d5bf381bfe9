import { renderScreen } from '@dev/testing/render-screen';
import { TestDevice } from '@dev/testing/test-device';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { HoldButton } from './hold-button';

function renderHoldButton() {
    const onHold = jest.fn();
    renderScreen(<HoldButton label="Hold to stop" onHold={onHold} />, new TestDevice({}));
    return { onHold, button: screen.getByRole('button', { name: 'Hold to stop' }) };
}

test.each([
    [900, 0],
    [3000, 1],
])('a press of %d ms calls onHold %d times', (durationMs, callCount) => {
    const { onHold, button } = renderHoldButton();

    fireEvent(button, 'pressIn');
    act(() => jest.advanceTimersByTime(durationMs));
    fireEvent(button, 'pressOut');
    act(() => jest.advanceTimersByTime(2000));

    expect(onHold).toHaveBeenCalledTimes(callCount);
});

test("a screen reader's activate action needs no hold", () => {
    const { onHold, button } = renderHoldButton();

    fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

    expect(onHold).toHaveBeenCalledTimes(1);
});

test("VoiceOver's double tap needs no hold", () => {
    const { onHold, button } = renderHoldButton();

    fireEvent(button, 'accessibilityTap');

    expect(onHold).toHaveBeenCalledTimes(1);
});
