import { addMember, createSmallStable } from '@dev/seed/builders';

import { expect, test } from './support/test';

const TABS_BY_ROLE = {
    trainer: ['Horses', 'Live', 'Reports', 'Settings'],
    jockey: ['Horses', 'Settings'],
    owner: ['Reports', 'Settings'],
};

for (const [role, expectedTabs] of Object.entries(TABS_BY_ROLE)) {
    test(`the ${role} role has its own tabs`, async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        await phone.signIn(
            role === 'trainer' ? stable.trainer : await addMember(stable, role, [stable.horse.id]),
        );

        await expect(page.getByRole('tab')).toHaveText(expectedTabs);
    });
}

test('a link opened while signed out leads to sign-in', async ({ page, phone }) => {
    await phone.launch('/settings/tracks');

    await expect(page).toHaveURL(/\/sign-in$/);
});

test("a rider who opens a trainer's screen lands on the tabs", async ({ page, phone, apiUrl }) => {
    await phone.signIn(await addMember(await createSmallStable(apiUrl), 'jockey', []));

    await phone.launch('/settings/tracks');

    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('an unknown link offers the way home', async ({ page, phone }) => {
    await phone.launch('/no-such-page');

    await phone.pressButton('Go to the home screen');

    await expect(page).toHaveURL(/\/sign-in$/);
});

test('Back without history takes an owner to the tabs', async ({ page, phone, apiUrl }) => {
    await phone.signIn(await addMember(await createSmallStable(apiUrl), 'owner', []));
    await phone.launch('/settings/account');

    await phone.pressButton(/^(Back|Close)$/);

    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
