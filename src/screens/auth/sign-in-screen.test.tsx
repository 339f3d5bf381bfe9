import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createInMemoryServer } from '@dev/in-memory-server';
import { renderScreen } from '@dev/testing/render-screen';
import { TestDevice } from '@dev/testing/test-device';

import { SignInScreen } from './sign-in-screen';

function submitSignIn(email, intercept = null) {
    const server = createInMemoryServer();
    server.intercept = intercept;
    renderScreen(<SignInScreen />, new TestDevice({ fetch: server.fetch }));
    fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    return server;
}

test('ignores the case of the e-mail address and the spaces around it', async () => {
    const server = submitSignIn(' Trainer@Example.com ');

    await waitFor(() =>
        expect(server.requests[0].body).toEqual({
            email: 'trainer@example.com',
            password: 'secret',
        }),
    );
});

test('shows a field error of the server beside the field', async () => {
    submitSignIn('trainer@example.test', () =>
        createErrorResponse(422, 'validation_failed', 'email'),
    );

    expect(await screen.findByText(/That was not accepted/)).toBeOnTheScreen();
});

test('offers Retry and keeps the input after a server error', async () => {
    submitSignIn('trainer@example.com', () => createErrorResponse(503, 'service_unavailable'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});
