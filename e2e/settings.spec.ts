import { createSmallStable } from '@dev/seed/builders';

import { expect, test } from './support/test';

let stable;

test.beforeEach(async ({ page, phone, apiUrl }) => {
    stable = await createSmallStable(apiUrl, { name: 'Hill Farm' });
    await phone.signIn(stable.trainer);
    await page.getByRole('tab', { name: 'Settings' }).click();
});

test('the choice of units survives a relaunch', async ({ page, phone }) => {
    await page.getByRole('radio', { name: 'Furlongs, mph' }).click();

    await phone.launch('/settings');

    await expect(page.getByText('22.4 mph')).toBeVisible();
});

test('the call-out threshold moves in steps', async ({ page, phone }) => {
    await phone.pressButton('Increase Faster than');

    await expect(page.getByText('37.8 km/h')).toBeVisible();
});

test('a renamed stable shows its new name', async ({ page, phone }) => {
    await phone.pressButton('Stable details');
    await page.getByRole('textbox', { name: 'Stable name' }).fill(' Valley Farm ');
    await phone.pressButton('Save');

    await expect(page.getByText('Trainer at Valley Farm')).toBeVisible();
});

test('blocked notifications lead to the phone’s settings', async ({ page, phone }) => {
    await phone.configure({ notificationPermission: 'blocked' });

    await phone.pressButton('Notifications');

    await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

test('a deleted account cannot sign in again', async ({ page, phone, request, apiUrl }) => {
    await phone.pressButton(/Trainer at Hill Farm/);
    await phone.pressButton('Delete account');
    const confirmation = page.getByRole('alertdialog');
    await expect(confirmation).toContainText('This deletes Hill Farm');
    await confirmation.getByRole('button', { name: 'Delete account' }).click();
    await expect(page).toHaveURL(/sign-in/);

    const { email, password } = stable.trainer;
    const response = await request.post(`${apiUrl}/auth/login`, { data: { email, password } });
    expect(response.status()).toBe(401);
});
