import { unwrapResponse } from '@/api/client';
import { fetchInbox } from '@dev/inbox';
import {
    addHorse,
    addManualSession,
    addMember,
    addReport,
    createSmallStable,
    createUniqueCredentials,
} from '@dev/seed/builders';

import {
    createOwnedStable,
    getReportRows,
    getSectionCard,
    getSectionSwitch,
    openBuilder,
    publishReport,
    SECTION_NAMES,
    selectSections,
    SESSION_NOTE,
    startSync,
} from './support/reports';
import { expect, test } from './support/test';

function addOwnerReport(stable) {
    return addReport(stable, { horseId: stable.horse.id, ownerIds: [stable.owner.membershipId] });
}

function listReports({ api, params }) {
    return unwrapResponse(api.GET('/reports', { params }));
}

/** Reads each body before the page gets it, so that a navigation cannot discard one. */
async function recordResponseBodies(page, apiUrl) {
    const bodies = [];
    await page.route(`${apiUrl}/**`, async (route) => {
        const response = await route.fetch();
        bodies.push(await response.text());
        await route.fulfill({ response });
    });
    return bodies;
}

test('acceptance 9: an owner sees only the published section, and no other horse', async ({
    page,
    phone,
    createPhone,
    apiUrl,
}) => {
    const stable = await createOwnedStable(apiUrl);
    const otherHorse = await addHorse(stable, { name: 'Copper Canyon' });
    const horseIds = [stable.horse.id, otherHorse.id];
    const coOwner = await addMember(stable, 'owner', horseIds, createUniqueCredentials('Co-owner'));
    await addReport(stable, { horseId: otherHorse.id, ownerIds: [coOwner.membershipId] });
    await phone.signIn(stable.trainer);
    await openBuilder(phone);
    await phone.pressButton(/^Horse:/);
    await page.getByRole('radio', { name: 'Harbour Light' }).click();
    await selectSections(page, ['Personal bests']);
    await publishReport(phone);

    const ownerPhone = await createPhone();
    const ownerPage = ownerPhone.page;
    const bodies = await recordResponseBodies(ownerPage, apiUrl);
    await ownerPhone.signIn(stable.owner);
    await expect(getReportRows(ownerPage)).toHaveCount(1);
    await expect(ownerPage.getByText(otherHorse.name)).toHaveCount(0);
    const receiptResponse = ownerPage.waitForResponse(/read-receipt/);
    await getReportRows(ownerPage).click();

    await expect(ownerPage.getByRole('group', { name: /^600 m: \d\d\.\d/ })).toBeVisible();
    for (const name of SECTION_NAMES) {
        await expect(getSectionCard(ownerPage, name)).toHaveCount(
            name === 'Personal bests' ? 1 : 0,
        );
    }
    await receiptResponse;
    await ownerPage.unrouteAll({ behavior: 'wait' });
    const receivedText = bodies.join('\n');
    expect(new Set(receivedText.match(/"kind":"\w+"/g))).toEqual(new Set(['"kind":"bests"']));
    expect(receivedText).not.toMatch(/"(lat|lon|riderName|metrics|heartRates|points|ownerIds)"/);
    for (const hiddenText of [
        otherHorse.id,
        otherHorse.name,
        coOwner.membershipId,
        coOwner.email,
        coOwner.displayName,
        SESSION_NOTE,
    ]) {
        expect(receivedText).not.toContain(hiddenText);
    }
});

test.describe('trainer', () => {
    let stable;

    test.beforeEach(async ({ phone, apiUrl }) => {
        stable = await createOwnedStable(apiUrl);
        await phone.signIn(stable.trainer);
    });

    test('symmetry and notes are off by default', async ({ page, phone }) => {
        await openBuilder(phone);

        await expect(page.getByRole('switch', { checked: false })).toHaveText([
            /^Stride symmetry/,
            /^Notes/,
        ]);
    });

    test('a section without data says so before publishing', async ({ page, phone }) => {
        await openBuilder(phone);

        await expect(getSectionSwitch(page, 'Stride symmetry')).toContainText('No data');
    });

    test('the server accepts every section', async ({ page, phone }) => {
        await openBuilder(phone);
        await selectSections(page, SECTION_NAMES);

        await publishReport(phone);

        expect((await listReports(stable))[0].sections).toHaveLength(SECTION_NAMES.length);
    });

    test('the next report starts from the last choices', async ({ page, phone }) => {
        await openBuilder(phone);
        await page.getByRole('radio', { name: '90 days' }).click();
        await selectSections(page, ['Notes']);
        await publishReport(phone);

        await phone.launch('/reports/new');

        await expect(page.getByRole('radio', { name: '90 days' })).toBeChecked();
        await expect(page.getByRole('switch', { checked: true })).toHaveText([/^Notes/]);
    });

    test('publishing stops when the sync changes the preview', async ({ page, phone }) => {
        await openBuilder(phone);
        await phone.pressButton('Preview');
        await addManualSession(stable, { horseId: stable.horse.id, minutes: 20, intensity: 2 });

        await phone.pressButton('Publish');

        await expect(page.getByRole('alert')).toContainText('The latest sync changed this report');
        expect(await listReports(stable)).toEqual([]);
    });

    test('publishing is unavailable offline', async ({ page, phone }) => {
        await openBuilder(phone);
        await phone.pressButton('Preview');

        await phone.configure({ isAirplaneMode: true });

        await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
    });

    test('the shared image is stored for the owner', async ({ phone, apiUrl }) => {
        const report = await addOwnerReport(stable);
        await phone.launch(`/reports/${report.id}`);

        await phone.pressButton('Share as image');

        await expect.poll(async () => (await listReports(stable))[0].hasImage).toBe(true);
        const response = await fetch(`${apiUrl}/reports/${report.id}/image?stableId=${stable.id}`, {
            headers: { Authorization: `Bearer ${stable.owner.token}` },
        });
        const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
        const [sharedFile] = (await phone.getOutputLog()).sharedFiles;
        expect(sharedFile.content === `data:image/png;base64,${base64}`).toBe(true);
    });

    test('a withdrawn report leaves the owner’s phone', async ({ page, phone, createPhone }) => {
        await addOwnerReport(stable);
        const ownerPhone = await createPhone();
        await ownerPhone.signIn(stable.owner);
        await getReportRows(ownerPhone.page).click();
        await phone.launch('/reports');
        await getReportRows(page).click();

        await phone.pressButton(/^Opened by/);
        await phone.pressButton('Withdraw report');
        await phone.pressButton('Withdraw');
        await expect(page.getByText('Show owners the progress')).toBeVisible();
        await startSync(ownerPhone);

        await expect(ownerPhone.page.getByText('This report is not available')).toBeVisible();
    });
});

test.describe('owner', () => {
    let stable;

    test.beforeEach(async ({ apiUrl }) => {
        stable = await createOwnedStable(apiUrl);
    });

    test('a new report sends an e-mail and a notification', async ({ page, phone, apiUrl }) => {
        await phone.signIn(stable.owner);
        await expect(page.getByText('No reports yet')).toBeVisible();
        const report = await addOwnerReport(stable);

        await phone.pressButton('Check for reports');

        await expect
            .poll(async () => (await phone.getOutputLog()).notifications)
            .toMatchObject([
                { title: 'New report on Harbour Light', route: `/reports/${report.id}` },
            ]);
        await expect
            .poll(async () => (await fetchInbox(apiUrl, stable.owner.email))[0].subject)
            .toBe('New training report on Harbour Light');
    });

    test('home lists the reports of every stable', async ({ page, phone, apiUrl }) => {
        const otherStable = await createSmallStable(apiUrl, { name: 'Second Stable' });
        const horseId = otherStable.horse.id;
        const { membershipId } = await addMember(otherStable, 'owner', [horseId], stable.owner);
        await addReport(otherStable, { horseId, ownerIds: [membershipId] });
        await addOwnerReport(stable);

        await phone.signIn(stable.owner);

        await expect(page.getByRole('group', { name: 'Harbour Light' })).toHaveText([
            /Demo Stable/,
            /Second Stable/,
        ]);
    });

    test('a report opens offline and loses its unread mark', async ({ page, phone }) => {
        await addOwnerReport(stable);
        await phone.signIn(stable.owner);
        await phone.configure({ isAirplaneMode: true });
        await phone.launch();
        await expect(getReportRows(page)).toContainText('New');

        await getReportRows(page).click();
        await expect(getSectionCard(page, 'Personal bests')).toBeVisible();
        await phone.pressButton('Back');

        await expect(getReportRows(page)).not.toContainText('New');
    });

    test('the trainer learns later of a report opened offline', async ({
        page,
        phone,
        createPhone,
    }) => {
        await addOwnerReport(stable);
        await phone.signIn(stable.owner);
        await phone.configure({ isAirplaneMode: true });
        await getReportRows(page).click();
        await expect(getSectionCard(page, 'Personal bests')).toBeVisible();
        await phone.launch();

        const receiptResponse = page.waitForResponse(/read-receipt/);
        await phone.configure({ isAirplaneMode: false });
        await receiptResponse;

        const trainerPhone = await createPhone();
        await trainerPhone.signIn(stable.trainer);
        await trainerPhone.page.getByRole('tab', { name: 'Reports' }).click();
        await expect(getReportRows(trainerPhone.page)).toContainText('1 of 1 opened');
    });

    test('revocation removes the reports from the phone', async ({ page, phone }) => {
        await addOwnerReport(stable);
        await phone.signIn(stable.owner);
        await expect(getReportRows(page)).toHaveCount(1);
        const params = { ...stable.params, path: { id: stable.owner.membershipId } };
        await unwrapResponse(stable.api.POST('/memberships/{id}/revoke', { params }));

        await startSync(phone);

        await expect(getReportRows(page)).toHaveCount(0);
        const storedReports = await page.evaluate(() =>
            firstlotDev.runtime.stables.store
                .getState()
                .contexts.flatMap(({ repository }) => repository.list('reports')),
        );
        expect(storedReports).toEqual([]);
    });
});
