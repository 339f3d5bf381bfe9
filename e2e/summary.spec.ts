import type { Locator, Page } from '@playwright/test';

import {
    addHorse,
    addManualSession,
    addMember,
    addRecordedSession,
    createSmallStable,
} from '@dev/seed/builders';

import { chooseMenuAction, fetchSession, openSummary } from './support/summary';
import { expect, test } from './support/test';

const TROT = { speedMs: 3.6, distanceM: 700 };
const createGallop = (speedMs) => ({ speedMs, distanceM: 800 });

function getSectionals(page: Page): Locator {
    return page.getByRole('list', { name: 'Sectionals' }).getByRole('listitem');
}

test('the summary leads with the fastest effort and its closing time', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    const session = await addRecordedSession(stable, { horseId: stable.horse.id });
    const last600 = session.metrics.closingTimes.find((time) => time.distanceM === 600);
    await openSummary(phone, stable.trainer, session);

    await expect(page.getByRole('heading', { name: /^12\d0 m gallop$/ })).toBeVisible();
    const expectedS = (Math.round(last600.rawS * 10) / 10).toFixed(1);
    await expect(page.getByRole('group', { name: `Last 600 m: ${expectedS} s` })).toBeVisible();
});

test('slow sectionals are collapsed until they are opened', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const session = await addRecordedSession(
        stable,
        { horseId: stable.horse.id },
        { workout: [TROT, createGallop(16)] },
    );
    await openSummary(phone, stable.trainer, session);
    await expect(getSectionals(page)).toHaveCount(4);

    await phone.pressButton(/^3 slower sectionals/);

    await expect(getSectionals(page)).toHaveCount(7);
});

test('an imperial stable gets furlong sectionals', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { units: 'imperial' });
    await openSummary(
        phone,
        stable.trainer,
        await addRecordedSession(stable, { horseId: stable.horse.id }),
    );

    await expect(getSectionals(page).nth(4)).toHaveAccessibleName(/^5 f: /);
});

test('a session that beats an earlier one is marked as a best', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const horseId = stable.horse.id;
    await addRecordedSession(
        stable,
        { horseId, daysAgo: 3 },
        { workout: [TROT, createGallop(14)] },
    );
    await openSummary(
        phone,
        stable.trainer,
        await addRecordedSession(stable, { horseId }, { workout: [TROT, createGallop(16)] }),
    );

    await expect(page.getByText('Best 400 m')).toBeVisible();
});

test('a mild asymmetry is flagged on its third session in a row', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    const simulation = {
        workout: [{ speedMs: 3.6, durationS: 70 }],
        motion: { sampleRateHz: 104 },
        profile: { asymmetry: { limb: 'LF', measure: 'contact', percent: 12.5 } },
    };
    const sessions = await Promise.all(
        [2, 1, 0].map((daysAgo) =>
            addRecordedSession(stable, { horseId: stable.horse.id, daysAgo }, simulation),
        ),
    );
    await openSummary(phone, stable.trainer, sessions[2]);

    await expect(page.getByText(/three uneven sessions in a row/)).toBeVisible();
});

test('offline, a session that is not cached keeps its figures and says what is missing', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    const horseId = stable.horse.id;
    const session = await addRecordedSession(stable, { horseId, daysAgo: 1 });
    await openSummary(
        phone,
        stable.trainer,
        await addManualSession(stable, { horseId, minutes: 20, intensity: 2 }),
    );
    await phone.configure({ isAirplaneMode: true });

    await phone.launch(`/sessions/${session.id}`);

    await expect(page.getByText('The rest needs signal')).toBeVisible();
    await expect(
        page.getByRole('img', { name: `Recovery score ${session.metrics.recoveryScore}` }),
    ).toBeVisible();
});

test('a session is moved to another horse', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'small' });
    const horse = await addHorse(stable, { name: 'Tin Roof' });
    const session = await addRecordedSession(stable, { horseId: stable.horse.id });
    await openSummary(phone, stable.trainer, session);

    await chooseMenuAction(page, /^Edit session/);
    await phone.pressButton('Horse: Harbour Light');
    await page.getByRole('radio', { name: 'Tin Roof' }).click();
    await phone.pressButton('Save');

    await expect(page.getByRole('heading', { name: 'Tin Roof' })).toBeVisible();
    await expect.poll(async () => (await fetchSession(stable, session.id)).horseId).toBe(horse.id);
});

test('notes typed in the editor are not discarded without a question', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await openSummary(
        phone,
        stable.trainer,
        await addRecordedSession(stable, { horseId: stable.horse.id }),
    );
    await phone.pressButton('Add notes');
    await page.getByRole('textbox', { name: 'Notes' }).fill('Keen early');

    await phone.pressButton('Close');
    await phone.pressButton('Keep editing');

    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Keen early');
});

test('a trim that cuts off the gallop removes its speed and bests', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    const session = await addRecordedSession(
        stable,
        { horseId: stable.horse.id },
        { workout: [TROT, createGallop(16)] },
    );
    await openSummary(phone, stable.trainer, session);

    await chooseMenuAction(page, 'Trim start and end');
    await page.getByRole('slider', { name: 'End' }).click();
    await phone.pressButton('Save trim');

    await expect(page.getByRole('group', { name: /^Top speed: 1\d\.\d km\/h$/ })).toBeVisible();
    await expect
        .poll(async () =>
            (await fetchSession(stable, session.id)).metrics.bests.filter((best) => best.rawS < 40),
        )
        .toEqual([]);
});

test('a deleted session is removed from the server', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const session = await addRecordedSession(stable, { horseId: stable.horse.id });
    await openSummary(phone, stable.trainer, session);

    await chooseMenuAction(page, 'Delete session');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Delete session' }).click();

    await expect.poll(() => fetchSession(stable, session.id)).toBeUndefined();
});

test("a rider cannot correct another rider's session", async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const rider = await addMember(stable, 'jockey', [stable.horse.id]);
    const session = await addRecordedSession(stable, { horseId: stable.horse.id });
    await phone.signIn(rider);

    await phone.launch(`/sessions/${session.id}/edit`);

    await expect(page.getByText('This session cannot be changed')).toBeVisible();
});
