import { waitForCode } from '@dev/inbox';
import {
    createAccount,
    createSmallStable,
    createStable,
    createUniqueCredentials,
} from '@dev/seed/builders';

import { unwrapResponse } from '@/api/client';

import { fillField, submitSignIn, submitSignUp } from './support/account';
import { expect, test } from './support/test';

async function inviteRider(stable, email) {
    const body = { emails: [email], role: 'jockey' };
    await unwrapResponse(stable.api.POST('/memberships', { params: stable.params, body }));
    return waitForCode(stable.trainer.apiUrl, email);
}

test('a new trainer signs up, sets up a stable and reaches Horses', async ({ page, phone }) => {
    await phone.launch();
    await submitSignUp(phone, createUniqueCredentials('Demo Trainer'), 'I train horses');

    await fillField(phone, 'Stable name', 'Demo Stable');
    await phone.pressButton('Create stable');

    await expect(page.getByText('Add your first horse')).toBeVisible();
});

test('an invited rider joins without Stable Setup', async ({ page, phone, apiUrl }) => {
    const credentials = createUniqueCredentials('Demo Rider');
    const code = await inviteRider(await createSmallStable(apiUrl), credentials.email);
    await phone.launch();
    await submitSignUp(phone, credentials, 'I was invited');

    await fillField(phone, 'Invite code', ` ${code.toLowerCase()} `);
    await phone.pressButton('Join stable');

    await expect(page.getByText('Harbour Light')).toBeVisible();
});

test('a trainer who joins a second stable sees its horses', async ({ page, phone, apiUrl }) => {
    const { trainer } = await createStable(apiUrl);
    const code = await inviteRider(await createSmallStable(apiUrl), trainer.email);
    await phone.signIn(trainer);

    await phone.launch(`/join?code=${code}`);
    await phone.pressButton('Join stable');

    await expect(page.getByText('Harbour Light')).toBeVisible();
});

test('an e-mail address that is taken is reported at sign-up', async ({ page, phone, apiUrl }) => {
    const account = await createAccount(apiUrl);
    await phone.launch();

    await submitSignUp(phone, { ...account, email: account.email.toUpperCase() }, 'I train horses');

    await expect(page.getByText('That e-mail already has an account')).toBeVisible();
});

test('a wrong password is reported', async ({ page, phone, apiUrl }) => {
    const { email } = await createAccount(apiUrl);
    await phone.launch();

    await submitSignIn(phone, { email, password: 'wrong password' });

    await expect(page.getByText('That e-mail and password do not match.')).toBeVisible();
});

test('Retry signs in once the server is reachable', async ({ page, phone, apiUrl }) => {
    const { trainer } = await createSmallStable(apiUrl);
    await phone.launch();
    await phone.configure({ serverLink: 'unreachable' });
    await submitSignIn(phone, trainer);
    await expect(page.getByText('could not reach the server')).toBeVisible();

    await phone.configure({ serverLink: 'up' });
    await phone.pressButton('Retry');

    await expect(page.getByText('Harbour Light')).toBeVisible();
});

test('an e-mailed code resets the password', async ({ page, phone, apiUrl }) => {
    const { trainer } = await createSmallStable(apiUrl);
    await phone.launch();
    await fillField(phone, 'E-mail', trainer.email);
    await phone.pressButton('Forgot your password?');
    await phone.pressButton('Send code');

    await fillField(phone, 'Code from the e-mail', await waitForCode(apiUrl, trainer.email));
    await fillField(phone, 'New password', 'another password');
    await phone.pressButton('Set password and sign in');

    await expect(page.getByText('Harbour Light')).toBeVisible();
});
