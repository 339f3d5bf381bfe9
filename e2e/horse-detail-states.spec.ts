import { addHorse, addMember, createSmallStable, setPlan } from '@dev/seed/builders';

import { createWorkedStable, getRow, openHorse, openTab } from './support/horse-detail';
import { chooseMenuAction } from './support/summary';
import { expect, test } from './support/test';

test('a rider sees no bests of a horse that is not theirs', async ({ page, phone, apiUrl }) => {
    const stable = await createWorkedStable(apiUrl);
    await openHorse(phone, await addMember(stable, 'jockey', []), stable.horse, 'Bests');

    await expect(page.getByRole('heading', { name: 'Not one of your horses' })).toBeVisible();
});

test('an archived horse keeps its export, and takes no new work', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createWorkedStable(apiUrl);
    const params = { ...stable.params, path: { id: stable.horse.id } };
    await stable.api.PATCH('/horses/{id}', { params, body: { archived: true } });
    await phone.signIn(stable.trainer);
    await phone.launch(`/horses/${stable.horse.id}`);

    await phone.pressButton('More actions');

    await expect(
        page.getByRole('dialog').getByRole('button', { name: /^(Record|Take|Log|Export|Edit)/ }),
    ).toHaveText([/^Export history/, 'Edit horse']);
});

test('a horse that is deleted on another phone is no longer shown', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await openHorse(phone, stable.trainer, stable.horse);

    await phone.configure({ isAirplaneMode: true });
    await stable.api.DELETE('/horses/{id}', {
        params: { ...stable.params, path: { id: stable.horse.id } },
    });
    await phone.configure({ isAirplaneMode: false });

    await expect(page.getByRole('heading', { name: 'Horse not found' })).toBeVisible();
});

test('work logged offline is listed at once, as waiting to sync', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl);
    await openHorse(phone, stable.trainer, stable.horse);
    await phone.configure({ isAirplaneMode: true });

    await chooseMenuAction(page, 'Log work');
    await page.getByLabel('Minutes').fill('20');
    await getRow(page, /^Log work$/)
        .last()
        .click();

    await expect(getRow(page, /^20 min .*Waiting to sync/)).toBeVisible();
});

test('no best is shown while the history is still syncing', async ({ page, phone, apiUrl }) => {
    const stable = await createWorkedStable(apiUrl);
    await page.route('**/sync?*', async (route) => {
        if (route.request().url().includes('since=')) return route.abort();
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), hasMore: true } });
    });
    await expect(phone.signIn(stable.trainer)).rejects.toThrow('/sync');
    await getRow(page, stable.horse.name).click();
    await expect(page.getByText(/^Older sessions are still on their way/)).toBeVisible();

    await openTab(page, 'Bests');

    await expect(page.getByRole('tab', { name: 'Bests', selected: true })).toBeVisible();
    await expect(getRow(page, /^600 m/)).toHaveCount(0);
});

test('a horse over the plan’s limit says that no work can be added', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl, { plan: 'small' });
    const horse = await addHorse(stable, { name: 'Tin Roof' });
    await setPlan(stable, 'free');
    await openHorse(phone, stable.trainer, horse);

    await expect(page.getByText(/so no work can be added/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Record a session' })).toHaveCount(0);
});
