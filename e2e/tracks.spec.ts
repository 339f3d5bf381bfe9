import { addRecordedSession, addTrack, createSmallStable } from '@dev/seed/builders';

import { chooseMenuAction, fetchSession, openSummary } from './support/summary';
import { expect, test } from './support/test';

test('a new track is listed with its surface, outline and length', async ({
    page,
    phone,
    apiUrl,
}) => {
    await phone.signIn((await createSmallStable(apiUrl)).trainer);
    await phone.launch('/settings/tracks');

    await phone.pressButton('Add track');
    await page.getByRole('textbox', { name: 'Name' }).fill(' Hill gallop ');
    await page.getByRole('radio', { name: 'Sand' }).click();
    await page.getByRole('radio', { name: 'Straight' }).click();
    await phone.pressButton('Decrease Length');
    await page.getByRole('switch', { name: 'Default track' }).click();
    await phone.pressButton('Save');

    const card = page.getByRole('button', { name: /^Hill gallop/ });
    await expect(card).toContainText('Sand · Straight · 1750 m');
    await expect(card).toContainText('Default');
});

test('a track name that differs only in case is refused beside the field', async ({
    page,
    phone,
    apiUrl,
}) => {
    await phone.signIn((await createSmallStable(apiUrl)).trainer);
    await phone.launch('/settings/tracks');

    await phone.pressButton('Add track');
    await page.getByRole('textbox', { name: 'Name' }).fill('course proper');
    await phone.pressButton('Save');

    await expect(page.getByRole('alert')).toHaveText('You already have a track with this name.');
});

test('using the current position without permission offers the phone settings', async ({
    page,
    phone,
    apiUrl,
}) => {
    await phone.signIn((await createSmallStable(apiUrl)).trainer);
    await phone.launch('/settings/tracks/new');
    await phone.configure({ locationPermission: 'blocked' });

    await phone.pressButton('Use where I am now');

    await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
});

test('the default track is chosen first for a new session', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await addTrack(stable, { name: 'Woodchip', surface: 'synthetic' });
    await phone.signIn(stable.trainer);
    await phone.openRoute('/settings/tracks');
    await phone.pressButton(/^Woodchip/);
    await page.getByRole('switch', { name: 'Default track' }).click();
    await phone.pressButton('Save');

    await phone.launch(`/record?horseId=${stable.horse.id}`);

    await expect(page.getByRole('button', { name: 'Track: Woodchip' })).toBeVisible();
});

test('deleting the only track shows the empty state', async ({ page, phone, apiUrl }) => {
    await phone.signIn((await createSmallStable(apiUrl)).trainer);
    await phone.launch('/settings/tracks');

    await phone.pressButton(/^Course Proper/);
    await phone.pressButton('Delete track');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete track' }).click();

    await expect(page.getByText('Add your first track')).toBeVisible();
});

test("a session's lap becomes the track's outline", async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await openSummary(
        phone,
        stable.trainer,
        await addRecordedSession(stable, { horseId: stable.horse.id }),
    );

    await chooseMenuAction(page, 'Use this lap as the track outline');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Use this lap' }).click();
    await expect(page.getByRole('status')).toHaveText('Course Proper has a new outline');
    await expect
        .poll(
            async () =>
                (await stable.api.GET('/tracks', { params: stable.params })).data[0].outline.kind,
        )
        .toBe('recorded');
});

test('a finish line tapped on the back straight shortens the effort', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    const session = await addRecordedSession(stable, { horseId: stable.horse.id });
    await openSummary(phone, stable.trainer, session);

    await chooseMenuAction(page, 'Set the finish line');
    const map = page.getByRole('img', { name: 'Map of the track with its finish line' });
    await map.click({ position: { x: 160, y: 45 } });
    await phone.pressButton('Save finish line');

    await expect
        .poll(async () => (await fetchSession(stable, session.id)).metrics.fastestEffortDistanceM)
        .toBeLessThan(session.metrics.fastestEffortDistanceM - 200);
});
