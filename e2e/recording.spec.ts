import { FAKE_KITS } from '@dev/fakes/kits';
import { addKit, addTrack, createSmallStable } from '@dev/seed/builders';

import {
    finishSession,
    holdStop,
    prepareSession,
    RECOVERY_TIME_MS,
    startSession,
} from './support/recording';
import { expect, test as baseTest } from './support/test';

const test = baseTest.extend({
    stable: async ({ phone, apiUrl }, use) => {
        const stable = await createSmallStable(apiUrl);
        await phone.signIn(stable.trainer);
        await use(stable);
    },
});

test('acceptance 3: a 1000 m gallop lists five 200 m sectionals', async ({
    page,
    phone,
    stable,
}) => {
    await startSession(phone, stable.horse.id);

    await phone.advanceClock(50_000);
    await expect(page.getByRole('group', { name: /^Stride rate: 2\.\d\d/ })).toBeVisible();
    await phone.advanceClock(20_000);
    await phone.pressButton('All splits');
    await expect(page.getByRole('dialog').getByText(/^\d+ m$/)).toHaveText([
        '1000 m',
        '800 m',
        '600 m',
        '400 m',
        '200 m',
    ]);
    await phone.pressButton('Close');
    await finishSession(phone);

    await expect(page.getByRole('list', { name: 'Sectionals' }).getByRole('listitem')).toHaveCount(
        5,
    );
});

test('acceptance 4: a fetlock sensor that is switched off shows as a dropout', async ({
    page,
    phone,
    stable,
}) => {
    await startSession(phone, stable.horse.id);
    await phone.advanceClock(30_000);

    await phone.configure({ offSensors: ['LF'] });
    await phone.advanceClock(4000);
    await expect(page.getByRole('alert')).toHaveText('Fetlock LF lost 00:04 ago');
    await phone.advanceClock(8000);
    await expect(page.getByRole('alert')).toHaveText('Fetlock LF lost 00:12 ago');
    await phone.configure({ offSensors: [] });
    await phone.advanceClock(25_000);
    await expect(page.getByRole('alert')).toBeHidden();
    await finishSession(phone);

    await expect(page.getByText('Fetlock LF dropped out')).toBeVisible();
});

test('acceptance 5: 240 s after a peak of 210 there are four recovery values and a score', async ({
    page,
    phone,
    stable,
}) => {
    await startSession(phone, stable.horse.id);
    await phone.advanceClock(69_000);

    await holdStop(phone);
    await expect(page.getByRole('timer', { name: 'Recovery: 4:00 left' })).toBeVisible();
    await phone.advanceClock(RECOVERY_TIME_MS);

    await expect(page.getByRole('group', { name: 'Peak heart rate: 210 bpm' })).toBeVisible();
    await expect(page.getByRole('group', { name: /^(30 s|[124] min): \d+$/ })).toHaveCount(4);
    await expect(page.getByRole('img', { name: /^Recovery score (\d\d?|100)$/ })).toBeVisible();
});

test('acceptance 10: a 20% load asymmetry is flagged with vet advice', async ({
    page,
    phone,
    stable,
}) => {
    await startSession(phone, stable.horse.id, { scenario: 'loadAsymmetry' });

    await phone.advanceClock(245_000);
    await finishSession(phone);

    await expect(page.getByText(/Uneven · \d+%/)).toBeVisible();
    await expect(page.getByText(/consult your vet/)).toBeVisible();
});

test('a gallop with a 20% contact asymmetry and no trot is flagged', async ({
    page,
    phone,
    stable,
}) => {
    await startSession(phone, stable.horse.id, { scenario: 'contactAsymmetry' });

    await phone.advanceClock(70_000);
    await finishSession(phone);

    await expect(page.getByText(/Uneven · \d+%/)).toBeVisible();
});

test.describe('Pre-session', () => {
    test('a repeat session takes Record, the horse and Start', async ({ page, phone, stable }) => {
        await addKit(stable, FAKE_KITS[1], ['girth']);
        await addTrack(stable, { name: 'Sand Track', surface: 'sand' });
        await phone.signIn(stable.trainer);
        await prepareSession(phone, stable.horse.id, { clockSpeed: 1 });
        await phone.pressButton(/^Choose a kit/);
        await page.getByRole('radio', { name: /^Kit 1/ }).click();
        await phone.pressButton(/^Track: /);
        await page.getByRole('radio', { name: /^Sand Track/ }).click();
        await phone.launch();

        await phone.pressButton('Record');
        await page.getByRole('radio', { name: /Harbour Light/ }).click();
        await phone.pressButton('Start');

        await expect(page.getByRole('group', { name: /^Sand Track: / })).toBeVisible();
    });

    test('a dry girth asks for a wet coat and allows Start', async ({ page, phone, stable }) => {
        await prepareSession(phone, stable.horse.id, { girthContact: 'dry' });

        await expect(page.getByText(/Wet the coat/)).toBeVisible();
        await expect(page.getByRole('button', { name: 'Start' })).toBeEnabled();
    });

    test('a GPS accuracy above 10 m gives a warning', async ({ page, phone, stable }) => {
        await prepareSession(phone, stable.horse.id, { gpsSignal: 'poor' });

        await expect(page.getByText(/Sectionals may be out/)).toBeVisible();
    });

    test('a Bluetooth denial blocks Start and links to the settings', async ({
        page,
        phone,
        stable,
    }) => {
        await prepareSession(phone, stable.horse.id, { bluetoothPermission: 'blocked' });

        await phone.pressButton('Open phone settings');

        await expect(page.getByRole('button', { name: 'Start' })).toBeDisabled();
        expect((await phone.getOutputLog()).openedUrls).toEqual(['app-settings:']);
    });
});

test.describe('Live Session', () => {
    test('a tap does not stop it', async ({ page, phone, stable }) => {
        await startSession(phone, stable.horse.id);

        await phone.pressButton('Hold to stop');
        await phone.advanceClock(2000);

        await expect(page.getByRole('timer', { name: 'Elapsed 00:02' })).toBeVisible();
        await expect(page.getByRole('alertdialog')).toBeHidden();
    });

    test('stopping under 60 s warns before it discards', async ({ page, phone, stable }) => {
        await startSession(phone, stable.horse.id);

        await holdStop(phone);
        await phone.pressButton('Keep recording');
        await holdStop(phone);
        await phone.pressButton('Discard');

        await expect(page.getByRole('status')).toHaveText('Session under a minute, not saved');
    });

    test('it minimises to a bar that opens it again', async ({ page, phone, stable }) => {
        await startSession(phone, stable.horse.id);

        await phone.pressButton('Minimise');
        await phone.advanceClock(5000);
        await phone.pressButton(/^Harbour Light Recording.*00:05/);

        await expect(page.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
    });

    test('it reopens after a relaunch, with its splits', async ({ page, phone, stable }) => {
        await startSession(phone, stable.horse.id);
        await phone.advanceClock(40_000);

        await phone.launch();

        await expect(page.getByRole('timer', { name: /^Elapsed 00:4\d/ })).toBeVisible();
        await expect(page.getByRole('group', { name: /^Last 200 m: 1\d\.\d/ })).toBeVisible();
    });

    test('a relaunch during recovery saves it and offers the Summary', async ({
        page,
        phone,
        stable,
    }) => {
        await startSession(phone, stable.horse.id);
        await phone.advanceClock(69_000);
        await holdStop(phone);
        await phone.advanceClock(70_000);

        await phone.launch();
        await phone.pressButton(/Saved after the app closed/);

        await expect(page.getByRole('group', { name: /^1 min: \d+$/ })).toBeVisible();
    });

    test('without location on Android it holds the screen awake and says why', async ({
        page,
        phone,
        stable,
    }) => {
        await startSession(phone, stable.horse.id, {
            platform: 'android',
            locationPermission: 'blocked',
        });

        await expect(page.getByText('Keep the screen on')).toBeVisible();
        expect((await phone.getOutputLog()).keepAwakeCount).toBe(1);
    });

    test('on full storage it is kept until a retry saves it', async ({ page, phone, stable }) => {
        await startSession(phone, stable.horse.id);
        await phone.configure({ isStorageFull: true });
        await phone.advanceClock(69_000);
        await expect(page.getByRole('alert')).toContainText('Phone storage is full');
        await holdStop(phone);
        await phone.advanceClock(RECOVERY_TIME_MS);

        await phone.configure({ isStorageFull: false });
        await phone.pressButton('Retry');

        await expect(page.getByRole('group', { name: 'Peak heart rate: 210 bpm' })).toBeVisible();
    });
});
