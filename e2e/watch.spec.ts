import { createSmallStable } from '@dev/seed/builders';

import { showWatch } from './support/live';
import { prepareSession } from './support/recording';
import { expect, test } from './support/test';

async function prepareWatch(apiUrl, phone) {
    const stable = await createSmallStable(apiUrl);
    const watch = await showWatch(phone);
    await phone.signIn(stable.trainer);
    await prepareSession(phone, stable.horse.id);
    await expect(watch).toContainText(stable.horse.name);
    return watch;
}

test('acceptance 11: Start on the watch opens Live Session, and the watch shows heart rate, distance and pace', async ({
    apiUrl,
    page,
    phone,
}) => {
    const watch = await prepareWatch(apiUrl, phone);

    await watch.getByRole('button', { name: 'Start' }).click();
    await phone.advanceClock(45_000);

    await expect(page).toHaveURL(/\/record\/live$/);
    await expect(page.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
    await expect(
        watch.getByRole('group', { name: /^Heart rate: (19|20|21)\d bpm$/ }),
    ).toBeVisible();
    await expect(watch.getByRole('group', { name: /^Distance: [56]\d\d m$/ })).toBeVisible();
    await expect(watch.getByRole('group', { name: /^Pace: 1[123]\.\d s\/200 m$/ })).toBeVisible();
});

test('a confirmed Stop on the watch starts recovery on the phone', async ({
    apiUrl,
    page,
    phone,
}) => {
    const watch = await prepareWatch(apiUrl, phone);
    await watch.getByRole('button', { name: 'Start' }).click();
    await phone.advanceClock(69_000);

    await watch.getByRole('button', { name: 'Stop' }).click();
    await expect(watch).toContainText('Stop the work?');
    await watch.getByRole('button', { name: 'Stop' }).click();

    await expect(page.getByRole('button', { name: 'Finish without recovery' })).toBeVisible();
    await expect(watch.getByRole('group', { name: 'Recovery: 4:00 left' })).toBeVisible();
});

test('the watch asks for a horse when none is prepared', async ({ phone }) => {
    const watch = await showWatch(phone);

    await phone.launch();

    await expect(watch).toContainText('Choose a horse');
});
