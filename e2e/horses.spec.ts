import {
    addDailyLoads,
    addHorse,
    addManualSession,
    addMember,
    createSmallStable,
    createStable,
    setPlan,
} from '@dev/seed/builders';

import { DOUBLED_WEEK_LOADS, getHorseCard } from './support/horses';
import { expect, test } from './support/test';

test('acceptance 1: a new trainer adds the first horse', async ({ page, phone, apiUrl }) => {
    const stable = await createStable(apiUrl);
    await phone.signIn(stable.trainer);
    await expect(page.getByText('Add your first horse')).toBeVisible();

    await phone.pressButton('Add horse');
    await page.getByLabel('Name').fill('Ironbark');
    await page.getByRole('radio', { name: 'Gelding' }).click();
    await phone.pressButton('Save');

    await expect(getHorseCard(page, 'Ironbark')).toContainText('Gelding');
});

test('a duplicate name is refused beside the field', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'hobby' });
    await phone.signIn(stable.trainer);
    await expect(getHorseCard(page, 'Harbour Light')).toBeVisible();

    await phone.pressButton('Add horse');
    await page.getByLabel('Name').fill(' harbour light ');
    await phone.pressButton('Save');

    await expect(page.getByText('You already have a horse with this name.')).toBeVisible();
});

test('a new horse is assigned to its owner', async ({ page, phone, apiUrl }) => {
    const stable = await createStable(apiUrl);
    const owner = await addMember(stable, 'owner');
    await phone.signIn(stable.trainer);

    await phone.pressButton('Add horse');
    await page.getByLabel('Name').fill('Ironbark');
    await phone.pressButton('Owners: None');
    await page.getByRole('checkbox', { name: 'Demo Owner' }).click();
    await phone.pressButton('Done');
    await phone.pressButton('Save');

    await expect(getHorseCard(page, 'Ironbark')).toBeVisible();
    const { data } = await stable.api.GET('/sync', { params: stable.params });
    expect(data.horses.map(({ ownerIds }) => ownerIds)).toEqual([[owner.membershipId]]);
});

test('saving again after a failed assignment creates no second horse', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createStable(apiUrl, { plan: 'hobby' });
    await addMember(stable, 'owner');
    await phone.signIn(stable.trainer);
    await phone.pressButton('Add horse');
    await page.getByLabel('Name').fill('Ironbark');
    await phone.pressButton('Owners: None');
    await page.getByRole('checkbox', { name: 'Demo Owner' }).click();
    await phone.pressButton('Done');
    await phone.configure({ serverLink: 'unreachable' });
    await phone.pressButton('Save');
    await expect(page.getByText('The horse is saved, but its owners')).toBeVisible();

    await phone.configure({ serverLink: 'up' });
    await phone.pressButton('Save');

    await expect(page.getByRole('radio', { name: 'All 1' })).toBeVisible();
});

test('deleting a horse names what is lost', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await addManualSession(stable, { horseId: stable.horse.id, minutes: 10, intensity: 1 });
    await phone.signIn(stable.trainer);
    await expect(getHorseCard(page, 'Harbour Light')).toContainText('day 1 of 14');
    await phone.launch(`/horses/${stable.horse.id}/edit`);

    await phone.pressButton('Delete horse');
    const confirmation = page.getByRole('alertdialog');
    await expect(confirmation).toContainText('Its 1 session');
    await confirmation.getByRole('button', { name: 'Delete horse' }).click();

    await expect(page.getByText('Add your first horse')).toBeVisible();
});

test('an archived horse moves to its own filter', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await phone.signIn(stable.trainer);
    await phone.launch(`/horses/${stable.horse.id}/edit`);

    await phone.pressButton(/^Archive horse/);
    await expect(page.getByText('Every horse is archived')).toBeVisible();
    await page.getByRole('radio', { name: 'Archived 1' }).click();

    await expect(getHorseCard(page, 'Harbour Light')).toContainText('Archived');
});

test('search narrows the list', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'hobby' });
    await addHorse(stable, { name: 'Ironbark' });
    await phone.signIn(stable.trainer);

    await phone.pressButton('Search horses');
    await page.getByRole('searchbox').fill('IRON');

    await expect(getHorseCard(page, 'Ironbark')).toBeVisible();
    await expect(getHorseCard(page, 'Harbour Light')).toBeHidden();
});

test('a failed payment is shown above the list', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await setPlan(stable, 'hobby', 'past_due');

    await phone.signIn(stable.trainer);

    await expect(page.getByText('Your last payment did not go through')).toBeVisible();
});

test('a rider sees the load of assigned horses only', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'hobby' });
    await addHorse(stable, { name: 'Ironbark' });
    await addDailyLoads(stable, stable.horse.id, DOUBLED_WEEK_LOADS);

    await phone.signIn(await addMember(stable, 'jockey', [stable.horse.id]));

    await expect(getHorseCard(page, 'Harbour Light')).toContainText('Load 1.60');
    await expect(getHorseCard(page, 'Ironbark')).not.toContainText(/Load|baseline/);
});

test('work is logged offline for several horses at once', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl, { plan: 'hobby' });
    await addHorse(stable, { name: 'Ironbark' });
    await phone.signIn(stable.trainer);
    await expect(getHorseCard(page, 'Ironbark')).toContainText('Building baseline');
    await phone.configure({ isAirplaneMode: true });

    await phone.pressButton('Log work');
    await phone.pressButton('Horses: Choose');
    await phone.pressButton('Choose all in work');
    await phone.pressButton('Done');
    await page.getByLabel('Minutes').fill('12,5');
    await phone.pressButton('Log work');
    await expect(getHorseCard(page, 'Ironbark')).toContainText(/day 1 of 14/i);
    await phone.configure({ isAirplaneMode: false });

    await expect
        .poll(async () => {
            const { data } = await stable.api.GET('/sync', { params: stable.params });
            return data.sessions.map(({ metrics }) => metrics.durationMs);
        })
        .toEqual([750_000, 750_000]);
});
