import { addHorse, createSmallStable, setPlan } from '@dev/seed/builders';

import { expect, test } from './support/test';

async function openPlans(phone, stable) {
    await phone.signIn(stable.trainer);
    await phone.launch('/settings/plans');
}

async function purchasePlan(phone, planName) {
    await phone.page.getByRole('radio', { name: planName }).click();
    await phone.pressButton(`Change to ${planName}`);
}

test('acceptance 2: on the free plan with one horse, + opens Plans', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl, { plan: 'free' });
    await phone.signIn(stable.trainer);

    await phone.pressButton('Add horse');

    await expect(page.getByRole('heading', { name: 'Plans' })).toBeVisible();
    await expect(page.getByText('1 horse · limit 1')).toBeVisible();
});

test('a purchase raises the horse limit', async ({ page, phone, apiUrl }) => {
    await openPlans(phone, await createSmallStable(apiUrl, { plan: 'free' }));

    await purchasePlan(phone, 'Small');

    await expect(page.getByText('1 horse · limit 10')).toBeVisible();
});

test('a declined payment keeps the plan and says so', async ({ page, phone, apiUrl }) => {
    await openPlans(phone, await createSmallStable(apiUrl, { plan: 'free' }));
    await phone.configure({ billingOutcome: 'refusal' });

    await purchasePlan(phone, 'Small');

    await expect(page.getByRole('alert')).toContainText('declined the payment');
    await expect(page.getByText('1 horse · limit 1', { exact: true })).toBeVisible();
});

test('a purchase that the server missed can be restored', async ({ page, phone, apiUrl }) => {
    await openPlans(phone, await createSmallStable(apiUrl, { plan: 'free' }));
    await page.getByRole('radio', { name: 'Hobby' }).click();
    await phone.configure({ serverLink: 'unreachable' });
    await phone.pressButton('Change to Hobby');
    await expect(page.getByRole('alert')).toContainText('could not be confirmed');

    await phone.configure({ serverLink: 'up' });
    await phone.pressButton('Restore purchases');

    await expect(page.getByText('1 horse · limit 3')).toBeVisible();
});

test('an overdue payment keeps the plan and shows a notice', async ({ page, phone, apiUrl }) => {
    await openPlans(phone, await createSmallStable(apiUrl, { plan: 'free' }));
    await phone.configure({ billingOutcome: 'past_due' });

    await purchasePlan(phone, 'Small');

    await expect(page.getByText('Your last payment failed')).toBeVisible();
    await expect(page.getByText('1 horse · limit 10')).toBeVisible();
});

test('without a store, Plans says that purchase is unavailable', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl, { plan: 'free' });
    await phone.signIn(stable.trainer);
    await phone.configure({ billingOutcome: 'unavailable' });

    await phone.launch('/settings/plans');

    await expect(page.getByText('Plans cannot be bought in the app')).toBeVisible();
});

test('after a cancellation the trainer chooses the active horse', async ({
    page,
    phone,
    apiUrl,
}) => {
    const stable = await createSmallStable(apiUrl, { plan: 'small' });
    await addHorse(stable, { name: 'Tin Roof' });
    await setPlan(stable, 'small', 'cancelled');
    await openPlans(phone, stable);

    await phone.pressButton('Choose active horses');
    await page.getByRole('checkbox', { name: 'Harbour Light' }).click();
    await page.getByRole('checkbox', { name: 'Tin Roof' }).click();
    await phone.pressButton('Save');
    await expect(page.getByRole('heading', { name: 'Active horses' })).toBeHidden();

    const { data: horses } = await stable.api.GET('/horses', { params: stable.params });
    expect(horses.filter((horse) => !horse.isReadOnly).map(({ name }) => name)).toEqual([
        'Tin Roof',
    ]);
});
