import { renderScreen } from '@dev/testing/render-screen';
import { TestDevice } from '@dev/testing/test-device';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { requestConfirmation } from './confirmation';

function openConfirmation() {
    renderScreen(<Text>Screen content</Text>, new TestDevice({}));
    act(() => void requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' }));
}

test('a screen reader cannot reach the screen behind a confirmation', () => {
    openConfirmation();

    expect(screen.queryByText('Screen content')).toBeNull();
});

test('a screen reader reaches the screen again after the confirmation closes', () => {
    openConfirmation();

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(screen.getByText('Screen content')).toBeOnTheScreen();
});
