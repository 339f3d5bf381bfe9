import { addHorse, addMember, createSmallStable } from '@dev/seed/builders';

import { unwrapResponse } from '@/api/client';

import { submitSignIn } from './support/account';
import { finishSession, holdStop, RECOVERY_TIME_MS, startSession } from './support/recording';
import { expect, test } from './support/test';

const GALLOP_TIME_MS = 69_000;

/** Ends on the session's Summary, in airplane mode, and returns the session's id. */
async function recordOffline(phone, account, horseId) {
    await phone.signIn(account);
    await startSession(phone, horseId, { isAirplaneMode: true });
    await phone.advanceClock(GALLOP_TIME_MS);
    await finishSession(phone);
    return phone.page.url().split('/').at(-1);
}

function reconnect(phone) {
    return phone.configure({ isAirplaneMode: false, clockSpeed: 1 });
}

async function revokeToken({ page }, apiUrl) {
    const token = await page.evaluate(() => firstlotDev.runtime.account.getToken());
    const headers = { Authorization: `Bearer ${token}` };
    await fetch(`${apiUrl}/auth/logout`, { method: 'POST', headers });
}

/** Waits until the server has the session, and checks its horse. */
async function expectUpload({ api, params }, id, horseId) {
    const getSession = () => api.GET('/sessions/{id}', { params: { ...params, path: { id } } });
    await expect.poll(async () => (await getSession()).data?.horseId).toBe(horseId);
}

test('acceptance 6: a session recorded in airplane mode syncs and gets adjusted sectionals', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await recordOffline(phone, stable.trainer, stable.horse.id);
    await expect(page.getByLabel('Waiting to sync').last()).toBeVisible();
    await expect(page.getByLabel(/^1,?000 m: .*, unadjusted$/)).toBeVisible();

    await reconnect(phone);

    await expect(page.getByLabel(/^1,?000 m: .*, adjusted \d/)).toBeVisible();
    await expect(page.getByLabel('Waiting to sync')).toHaveCount(0);
});

test("a rider's session reaches the trainer's phone", async ({ phone, createPhone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const id = await recordOffline(phone, await addMember(stable, 'jockey'), stable.horse.id);
    await reconnect(phone);
    await expectUpload(stable, id, stable.horse.id);

    const trainerPhone = await createPhone();
    await trainerPhone.signIn(stable.trainer);
    await trainerPhone.launch(`/sessions/${id}`);

    await expect(trainerPhone.page.getByLabel(/^1,?000 m: /)).toBeVisible();
});

test('a 401 returns to Sign-in and keeps the outbox', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const id = await recordOffline(phone, stable.trainer, stable.horse.id);
    await revokeToken(phone, apiUrl);

    await reconnect(phone);
    await expect(page.getByText('Please sign in again')).toBeVisible();
    await submitSignIn(phone, stable.trainer);

    await expectUpload(stable, id, stable.horse.id);
});

test('a 401 does not interrupt a recording', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await phone.signIn(stable.trainer);
    await startSession(phone, stable.horse.id);
    await revokeToken(phone, apiUrl);

    await phone.advanceClock(GALLOP_TIME_MS);
    await page.waitForFunction(() => !firstlotDev.runtime.account.store.getState().isAuthenticated);

    await expect(page.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
});

test('a rider revoked during a recording finishes and uploads it', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    const rider = await addMember(stable, 'jockey');
    await phone.signIn(rider);
    await startSession(phone, stable.horse.id);
    const id = await page.evaluate(() => firstlotDev.runtime.recorder.store.getState().sessionId);
    const params = { ...stable.params, path: { id: rider.membershipId } };
    await unwrapResponse(stable.api.POST('/memberships/{id}/revoke', { params }));
    await phone.advanceClock(GALLOP_TIME_MS);
    await page.waitForFunction(
        () => firstlotDev.runtime.account.store.getState().stableId === null,
    );

    await holdStop(phone);
    await phone.advanceClock(RECOVERY_TIME_MS);

    await expectUpload(stable, id, stable.horse.id);
});

test('a session whose horse was deleted is moved to another', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'hobby' });
    const otherHorse = await addHorse(stable, { name: 'Tin Roof' });
    const id = await recordOffline(phone, stable.trainer, stable.horse.id);
    const params = { ...stable.params, path: { id: stable.horse.id } };
    await unwrapResponse(stable.api.DELETE('/horses/{id}', { params }));
    await phone.launch();
    await reconnect(phone);

    await phone.pressButton('Sync: 1 change needs you');
    await phone.pressButton('Move to another horse');
    await page.getByRole('radio', { name: 'Tin Roof' }).click();

    await expect(page.getByText('Everything is synced')).toBeVisible();
    await expectUpload(stable, id, otherHorse.id);
});

test('signing out with an unsynced session warns first', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await recordOffline(phone, stable.trainer, stable.horse.id);
    await phone.launch('/settings');

    await phone.pressButton('Sign out');

    await expect(page.getByRole('alertdialog')).toContainText('unsynced');
});
