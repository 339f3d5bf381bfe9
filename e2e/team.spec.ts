import { fetchInbox, waitForCode } from '@dev/inbox';
import { addMember, createSmallStable, createUniqueCredentials } from '@dev/seed/builders';

import { expect, test } from './support/test';

async function sendInvites(phone, emailList) {
    await phone.launch('/settings/team');
    await phone.pressButton('Invite people');
    await phone.page.getByRole('textbox', { name: 'E-mail addresses' }).fill(emailList);
    await phone.pressButton('Send invites');
}

test('each invited address gets its own code', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const emails = ['Demo Rider', 'Demo Rider'].map((name) => createUniqueCredentials(name).email);
    await phone.signIn(stable.trainer);

    await sendInvites(phone, ` ${emails[0].toUpperCase()};\n${emails[1]}`);

    await expect(page.getByText('Invited · No horses assigned')).toHaveCount(2);
    expect(await waitForCode(apiUrl, emails[0])).not.toBe(await waitForCode(apiUrl, emails[1]));
});

test('inviting a member again names them beside the field', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const rider = await addMember(stable, 'jockey', []);
    await phone.signIn(stable.trainer);

    await sendInvites(phone, rider.email);

    await expect(
        page.getByText(`${rider.email.toLowerCase()} is already in your team.`),
    ).toBeVisible();
});

test('resending an invite sends another e-mail', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const { email } = createUniqueCredentials('Demo Rider');
    await phone.signIn(stable.trainer);
    await sendInvites(phone, email);
    await waitForCode(apiUrl, email);

    await page.getByRole('button', { name: email }).click();
    await phone.pressButton('Resend invite');

    await expect.poll(() => fetchInbox(apiUrl, email)).toHaveLength(2);
});

test('a horse is assigned from the member’s screen', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const owner = await addMember(stable, 'owner', []);
    await phone.signIn(stable.trainer);
    await phone.launch(`/settings/team/${owner.membershipId}`);

    await page.getByRole('checkbox', { name: 'Harbour Light' }).click();

    await expect
        .poll(async () => (await stable.api.GET('/horses', { params: stable.params })).data)
        .toMatchObject([{ ownerIds: [owner.membershipId] }]);
});

test('a removed rider’s phone loses the stable', async ({ page, phone, createPhone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    const rider = await addMember(stable, 'jockey', [stable.horse.id]);
    const riderPhone = await createPhone();
    await riderPhone.signIn(rider);
    await expect(riderPhone.page.getByText('Harbour Light')).toBeVisible();
    await phone.signIn(stable.trainer);
    await phone.launch(`/settings/team/${rider.membershipId}`);

    await phone.pressButton('Remove access');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Remove access' }).click();
    await expect(page.getByRole('button', { name: 'Invite again' })).toBeVisible();
    await riderPhone.launch();

    await expect(riderPhone.page).toHaveURL(/setup|join/);
    await expect(riderPhone.page.getByText('Harbour Light')).toBeHidden();
});

for (const [role, expectedTabs] of [
    ['jockey', ['Horses', 'Settings']],
    ['owner', ['Reports', 'Settings']],
]) {
    test(`the tabs of the role ${role} are ${expectedTabs}`, async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);

        await phone.signIn(await addMember(stable, role, []));

        await expect(page.getByRole('tab')).toHaveText(expectedTabs);
    });
}
