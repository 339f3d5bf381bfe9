import { addMember, createSmallStable, createStable, addHorse } from '@dev/seed/builders';

import { startSession } from './support/recording';
import { expect, test } from './support/test';

async function openSensors(phone, stable, settings = {}) {
    await phone.signIn(stable.trainer);
    await phone.configure(settings);
    await phone.launch('/settings/sensors');
}

test('nearby sensors are listed by type with their battery', async ({ page, phone, apiUrl }) => {
    await openSensors(phone, await createStable(apiUrl));

    await expect(page.getByText('Girth heart rate')).toBeVisible();
    await expect(page.getByText(/^\w{8} · 90%$/)).toHaveCount(2);
    await expect(page.getByText(/^\d{12} · \d+%$/)).toHaveCount(8);
});

test('a kit paired on one phone connects on another', async ({
    page,
    phone,
    createPhone,
    apiUrl,
}) => {
    const stable = await createStable(apiUrl);
    const horse = await addHorse(stable, { name: 'Harbour Light' });
    const rider = await addMember(stable, 'jockey', [horse.id]);
    await openSensors(phone, stable);
    await phone.pressButton('Pair Polar H10 8C4CAD2D');
    await phone.pressButton('Pair');
    await phone.pressButton('Pair Movesense 234530000102');
    await page.getByRole('radio', { name: 'RF' }).click();
    await phone.pressButton('Pair');
    await expect(page.getByRole('button', { name: /^RF Movesense 0102/ })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Waiting to sync' })).toHaveCount(0);

    const riderPhone = await createPhone();
    await riderPhone.signIn(rider);
    await startSession(riderPhone, horse.id);

    expect(
        await riderPhone.page.evaluate(() =>
            firstlotDev.services.bluetooth.getConnectedSerialNumbers().sort(),
        ),
    ).toEqual(['234530000102', '8C4CAD2D']);
});

test('a sensor needs a name', async ({ page, phone, apiUrl }) => {
    await openSensors(phone, await createStable(apiUrl));
    await phone.pressButton('Pair Polar H10 8C4CAD2D');

    await page.getByRole('textbox', { name: 'Name' }).fill('  ');
    await phone.pressButton('Pair');

    await expect(page.getByText('Give it a name.')).toBeVisible();
});

test('moving a sensor to an occupied leg swaps the two', async ({ page, phone, apiUrl }) => {
    await openSensors(phone, await createSmallStable(apiUrl));
    await phone.pressButton(/^LF /);

    await page.getByRole('textbox', { name: 'Name' }).fill('Red guard');
    await page.getByRole('radio', { name: 'RF' }).click();
    await phone.pressButton('Save');

    await expect(page.getByRole('button', { name: /^RF Red guard/ })).toBeVisible();
    await expect(page.getByRole('button', { name: /^(LF|RF) / })).toHaveText([/^LF/, /^RF/]);
});

test('a forgotten sensor can be paired again', async ({ page, phone, apiUrl }) => {
    await openSensors(phone, await createSmallStable(apiUrl));
    await phone.pressButton(/^LF /);

    await phone.pressButton('Forget sensor');
    await phone.pressButton('Forget');

    await expect(page.getByRole('button', { name: 'Pair Movesense 234530000101' })).toBeVisible();
});

test('a kit can be renamed', async ({ page, phone, apiUrl }) => {
    await openSensors(phone, await createSmallStable(apiUrl));
    await phone.pressButton('Edit Kit 1');

    await page.getByRole('textbox', { name: 'Name' }).fill('Blue kit');
    await phone.pressButton('Save');

    await expect(page.getByRole('heading', { name: 'Blue kit' })).toBeVisible();
});

test('a deleted kit leaves its sensors paired', async ({ page, phone, apiUrl }) => {
    await openSensors(phone, await createSmallStable(apiUrl));
    await phone.pressButton('Edit Kit 1');

    await phone.pressButton('Delete kit');
    await phone.pressButton('Delete');

    await expect(page.getByRole('heading', { name: 'Not in a kit' })).toBeVisible();
    await expect(page.getByRole('button', { name: /^[LR][FH] / })).toHaveCount(4);
});

for (const [title, settings] of [
    ['Bluetooth is not allowed', { bluetoothPermission: 'blocked' }],
    ['Bluetooth is off', { isBluetoothOn: false }],
    ['Location is not allowed', { locationPermission: 'blocked' }],
]) {
    test(`"${title}" is explained, with a link to the settings`, async ({
        page,
        phone,
        apiUrl,
    }) => {
        await openSensors(phone, await createStable(apiUrl), settings);

        await expect(page.getByText(title)).toBeVisible();
        await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
    });
}
