import {
    addHorse,
    addHrvReading,
    addManualSession,
    addTrack,
    createSmallStable,
} from '@dev/seed/builders';

import {
    addGallop,
    createWorkedStable,
    FAST,
    getRow,
    openHorse,
    openTab,
    SLOW,
} from './support/horse-detail';
import { chooseMenuAction } from './support/summary';
import { expect, test } from './support/test';

const SLOW_BEST = /^600 m: 4[23]\.\d/;
const FAST_BEST = /^600 m: 3[678]\.\d/;

function getHeadline(page, label) {
    return page.getByRole('group', { name: label });
}

test.describe('History', () => {
    test('groups sessions by week, with each week’s load', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        const horseId = stable.horse.id;
        await addManualSession(stable, { horseId, minutes: 20, intensity: 2 });
        await addManualSession(stable, { horseId, daysAgo: 7, minutes: 15, intensity: 1 });
        await openHorse(phone, stable.trainer, stable.horse);

        await expect(page.getByRole('heading', { name: /week$/ })).toHaveText([
            'This week',
            'Last week',
        ]);
        await expect(page.getByText(/^1 session · /)).toHaveText([
            '1 session · load 40',
            '1 session · load 15',
        ]);
    });

    test('opens a session', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        const session = await addGallop(stable, FAST);
        await openHorse(phone, stable.trainer, stable.horse);

        await getRow(page, /m gallop/).click();

        await expect(page).toHaveURL(`/sessions/${session.id}`);
    });

    test('offers to record when it is empty', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        await openHorse(phone, stable.trainer, stable.horse);

        await phone.pressButton('Record a session');

        await expect(page).toHaveURL(`/record?horseId=${stable.horse.id}`);
    });
});

test('the ring opens Readiness', async ({ page, phone, apiUrl }) => {
    const stable = await createSmallStable(apiUrl);
    await openHorse(phone, stable.trainer, stable.horse);

    await phone.pressButton(/^Readiness/);

    await expect(page).toHaveURL(`/horses/${stable.horse.id}/readiness`);
});

test.describe('Trends', () => {
    test('shows a falling closing time as better', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        const speedsMs = [17, 16, 15, 14];
        await Promise.all(
            speedsMs.map((speedMs, index) => addGallop(stable, { speedMs, daysAgo: index * 7 })),
        );
        await openHorse(phone, stable.trainer, stable.horse, 'Trends');

        await page.getByRole('radio', { name: 'Last 600 m' }).click();

        await expect(page.getByText(/^−\d\.\d s in 21 days$/)).toBeVisible();
        await expect(page.getByRole('img', { name: /^Last 600 m from .* Better$/ })).toBeVisible();
    });

    test('leaves a canter out of top speed', async ({ page, phone, apiUrl }) => {
        const stable = await createWorkedStable(apiUrl);
        await addGallop(stable, { speedMs: 9, workType: 'canter' });
        await openHorse(phone, stable.trainer, stable.horse, 'Trends');

        await expect(getHeadline(page, /^Latest of 2 gallops: 5[789]\.\d km\/h/)).toBeVisible();
    });

    test('filters by surface', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        const track = await addTrack(stable, { name: 'Inside Sand', surface: 'sand' });
        await Promise.all([
            addGallop(stable, { ...SLOW, trackId: track.id }),
            addGallop(stable, FAST),
        ]);
        await openHorse(phone, stable.trainer, stable.horse, 'Trends');

        await page.getByRole('radio', { name: 'Sand' }).click();

        await expect(getHeadline(page, /^The only gallop: 5[012]\.\d km\/h/)).toBeVisible();
    });

    test('reaches older readings with a longer period', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        await addHrvReading(stable, { horseId: stable.horse.id, daysAgo: 120, rmssdMs: 52 });
        await openHorse(phone, stable.trainer, stable.horse, 'Trends');
        await page.getByRole('radio', { name: 'HRV' }).click();

        await phone.pressButton('Show the whole year');

        await expect(getHeadline(page, 'The only reading: 52 ms')).toBeVisible();
    });

    test('marks a time without weather as unadjusted', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        await addGallop(stable, FAST);
        await page.route('**/sync?*', async (route) => {
            const response = await route.fetch();
            const json = await response.json();
            json.sessions.forEach((session) => (session.weatherStatus = 'unavailable'));
            await route.fulfill({ response, json });
        });
        await openHorse(phone, stable.trainer, stable.horse, 'Trends');
        await page.getByRole('radio', { name: 'Last 600 m' }).click();

        await page.getByRole('radio', { name: 'Weather-adjusted' }).click();

        await expect(getHeadline(page, /^The only gallop · Unadjusted/)).toBeVisible();
    });
});

test.describe('Bests', () => {
    test('open the session that set them', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        const session = await addGallop(stable, { ...FAST, daysAgo: 20 });
        await addGallop(stable, SLOW);
        await openHorse(phone, stable.trainer, stable.horse, 'Bests');

        await getRow(page, FAST_BEST).click();

        await expect(page).toHaveURL(`/sessions/${session.id}`);
    });

    test('are over furlongs in an imperial stable', async ({ page, phone, apiUrl }) => {
        const stable = await createWorkedStable(apiUrl, { units: 'imperial' });
        await openHorse(phone, stable.trainer, stable.horse, 'Bests');

        await expect(getRow(page, /^3 f: 3[678]\.\d s · 3\d\.\d mph/)).toBeVisible();
    });
});

test.describe('Compare', () => {
    test('starts with the latest two gallops, their difference and their curves', async ({
        page,
        phone,
        apiUrl,
    }) => {
        const stable = await createWorkedStable(apiUrl);
        await openHorse(phone, stable.trainer, stable.horse, 'Compare');

        await expect(
            page.getByRole('group', { name: /^Top speed: .*change \+[678]\.\d · Better/ }),
        ).toBeVisible();
        await expect(
            page.getByRole('img', { name: /^(Speed|Heart rate|Recovery) of .* against/ }),
        ).toHaveCount(3);
    });

    test('swaps sides when the other session is chosen', async ({ page, phone, apiUrl }) => {
        const stable = await createWorkedStable(apiUrl);
        await openHorse(phone, stable.trainer, stable.horse, 'Compare');

        await phone.pressButton(/^Against: /);
        await page
            .getByRole('dialog')
            .getByRole('radio', { name: /^Yesterday/ })
            .click();

        await expect(
            page.getByRole('group', { name: /^Top speed: .*change −[678]\.\d · Worse/ }),
        ).toBeVisible();
    });

    test('keeps its figures offline, and says that the curves need a signal', async ({
        page,
        phone,
        apiUrl,
    }) => {
        const stable = await createWorkedStable(apiUrl);
        await openHorse(phone, stable.trainer, stable.horse);
        await phone.configure({ isAirplaneMode: true });

        await openTab(page, 'Compare');

        await expect(page.getByRole('group', { name: /^Top speed: / })).toBeVisible();
        await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    });
});

test.describe('bests and trends are corrected', () => {
    async function expectOnlySlowGallop(page) {
        await expect(getRow(page, SLOW_BEST)).toBeVisible();
        await openTab(page, 'Trends');
        await expect(getHeadline(page, /^The only gallop: 5[012]\.\d km\/h/)).toBeVisible();
    }

    test('when a session is deleted', async ({ page, phone, apiUrl }) => {
        const stable = await createWorkedStable(apiUrl);
        await openHorse(phone, stable.trainer, stable.horse, 'Bests');
        await getRow(page, FAST_BEST).click();

        await chooseMenuAction(page, 'Delete session');
        await page
            .getByRole('alertdialog')
            .getByRole('button', { name: /^Delete/ })
            .click();

        await expectOnlySlowGallop(page);
    });

    test('when a session is moved to another horse', async ({ page, phone, apiUrl }) => {
        const stable = await createWorkedStable(apiUrl, { plan: 'small' });
        await addHorse(stable, { name: 'Tin Roof' });
        await openHorse(phone, stable.trainer, stable.horse, 'Bests');
        await getRow(page, FAST_BEST).click();

        await chooseMenuAction(page, /^Edit/);
        await phone.pressButton(/^Horse: /);
        await page.getByRole('radio', { name: 'Tin Roof' }).click();
        await phone.pressButton('Save');
        await phone.pressButton('Back');

        await expectOnlySlowGallop(page);
    });

    test('when an older session syncs late', async ({ page, phone, apiUrl }) => {
        const stable = await createSmallStable(apiUrl);
        await addGallop(stable, SLOW);
        await openHorse(phone, stable.trainer, stable.horse, 'Bests');
        await expect(getRow(page, SLOW_BEST)).toBeVisible();

        await phone.configure({ isAirplaneMode: true });
        await addGallop(stable, { ...FAST, daysAgo: 20 });
        await phone.configure({ isAirplaneMode: false });

        await expect(getRow(page, FAST_BEST)).toBeVisible();
        await openTab(page, 'Trends');
        await expect(getHeadline(page, /^Latest of 2 gallops: 5[012]\.\d km\/h/)).toBeVisible();
    });
});
