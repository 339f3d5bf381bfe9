import {
    addDailyLoads,
    addHorse,
    addHrvReading,
    addManualSession,
    createSmallStable,
} from '@dev/seed/builders';

import { DOUBLED_WEEK_LOADS, getHorseCard, takeHrvReading } from './support/horses';
import { expect, test } from './support/test';

const ACWR_CARD = { name: 'This week against the last four (ACWR)' };
const DARK_THEME_RED = 'rgb(248, 113, 113)';

test('acceptance 7: under 14 days of sessions is building baseline', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await addDailyLoads(stable, stable.horse.id, Array(13).fill(20));
    await phone.signIn(stable.trainer);

    await phone.launch(`/horses/${stable.horse.id}/readiness`);

    await expect(page.getByRole('group', ACWR_CARD)).toContainText('Building baseline');
    await expect(page.getByRole('group', ACWR_CARD)).toContainText('Day 13 of 14');
});

test('acceptance 8: a doubled last week shows ACWR above 1.5 in red', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await addDailyLoads(stable, stable.horse.id, DOUBLED_WEEK_LOADS);
    await phone.signIn(stable.trainer);

    await phone.launch(`/horses/${stable.horse.id}/readiness`);

    const card = page.getByRole('group', ACWR_CARD);
    await expect(card).toContainText('1.60');
    await expect(card.getByText('Too high')).toHaveCSS('color', DARK_THEME_RED);
});

test('a late session, and its deletion, correct the ratio', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const horseId = stable.horse.id;
    await addDailyLoads(stable, horseId, Array(28).fill(20));
    await phone.signIn(stable.trainer);
    const card = getHorseCard(page, 'Harbour Light');
    await expect(card).toContainText('Load 1.00');

    const { id } = await addManualSession(stable, {
        horseId,
        daysAgo: 3,
        minutes: 35,
        intensity: 4,
    });
    await phone.launch();
    await expect(card).toContainText('Load 1.60');

    await stable.api.DELETE('/sessions/{id}', { params: { ...stable.params, path: { id } } });
    await phone.launch();
    await expect(card).toContainText('Load 1.00');
});

test('a ratio that turns red sends an alert that opens Readiness', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await addDailyLoads(stable, stable.horse.id, Array(14).fill(10));
    await phone.signIn(stable.trainer);
    await expect(getHorseCard(page, 'Harbour Light')).toContainText('Load 1.00');
    await phone.advanceClock(2000);

    await phone.pressButton('Log work');
    await page.getByLabel('Minutes').fill('120');
    await phone.pressButton('Log work');
    await expect.poll(async () => (await phone.getOutputLog()).notifications).toHaveLength(1);
    await page.evaluate(
        (id) => firstlotDev.services.push.tapNotification(`acwr:${id}`),
        stable.horse.id,
    );

    await expect(page.getByRole('group', ACWR_CARD)).toContainText('Too high');
});

test('a morning reading is compared with the horse’s usual', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    for (const daysAgo of [1, 2, 3]) {
        await addHrvReading(stable, { horseId: stable.horse.id, daysAgo, rmssdMs: 25 });
    }
    await phone.signIn(stable.trainer);

    await phone.pressButton('Morning HRV');
    await takeHrvReading(phone);

    await expect(page.getByText('Reading saved')).toBeVisible();
    await expect(page.getByText(/above\susual/)).toBeVisible();
});

test('a morning reading leads straight to the next horse', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'hobby' });
    await addHorse(stable, { name: 'Ironbark' });
    await phone.signIn(stable.trainer);
    await phone.pressButton('Morning HRV');
    await page.getByRole('radio', { name: 'Harbour Light' }).click();
    await takeHrvReading(phone);

    await phone.pressButton('Next: Ironbark');
    await expect(page.getByRole('heading', { name: 'Ironbark' })).toBeVisible();
    await takeHrvReading(phone);

    await expect(page.getByText('That was the last horse this morning.')).toBeVisible();
});

test('a rejected reading says what to do and is not saved', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await phone.signIn(stable.trainer);
    await phone.configure({ girthContact: 'poor' });

    await phone.pressButton('Morning HRV');
    await takeHrvReading(phone);

    await expect(page.getByText(/Too many beats were misread. Wet the coat/)).toBeVisible();
    await phone.launch(`/horses/${stable.horse.id}/readiness`);
    await expect(page.getByText('Not taken today')).toBeVisible();
});

test('a reading that cannot be stored is kept for a retry', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await phone.signIn(stable.trainer);
    await phone.pressButton('Morning HRV');
    await phone.configure({ isStorageFull: true });
    await takeHrvReading(phone);
    await expect(page.getByText('The reading is not saved yet.')).toBeVisible();

    await phone.configure({ isStorageFull: false });
    await phone.pressButton('Retry');

    await expect(page.getByText('Reading saved')).toBeVisible();
});
