import { createSmallStable } from '@dev/seed/builders';

import { finishSession, startSession } from './support/recording';
import { expect, test } from './support/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** A runner that goes north at 15 m/s for 70 s, in the format of a points feed. */
function createRaceFile() {
    const rows = Array.from({ length: 141 }, (_, index) => ({
        T: new Date(index * 500).toISOString(),
        I: 'runner-1',
        X: -1.46,
        Y: 54.64 + (index * 7.5) / 111_320,
        V: 15,
        P: 1050 - index * 7.5,
    }));
    return {
        name: 'race.json',
        mimeType: 'application/json',
        buffer: Buffer.from(JSON.stringify(rows)),
    };
}

test('the panel appears only in a wide window', async ({ page, phone }) => {
    const panel = page.getByRole('complementary', { name: 'Simulator' });
    await phone.launch();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await expect(panel).toBeHidden();

    await page.setViewportSize(WIDE_VIEWPORT);

    await expect(panel).toBeVisible();
});

test('a write just before the app is killed survives', async ({ page, phone }) => {
    await phone.launch();

    await Promise.all([
        page.waitForEvent('load'),
        page.evaluate(() => {
            firstlotDev.services.storage.open('test').set('key', 'value');
            firstlotDev.killApp();
        }),
    ]);
    await page.waitForFunction(() => 'firstlotDev' in globalThis);

    expect(await page.evaluate(() => firstlotDev.services.storage.open('test').get('key'))).toBe(
        'value',
    );
});

test.describe('file playback', () => {
    test.use({ viewport: WIDE_VIEWPORT });

    test('a race file plays through Live Session to a Summary', async ({ apiUrl, page, phone }) => {
        const stable = await createSmallStable(apiUrl);
        await phone.signIn(stable.trainer);
        await page.getByRole('tab', { name: 'Horse', exact: true }).click();
        await page.locator('input[type=file]').setInputFiles(createRaceFile());
        await expect(page.getByText('Runner runner-1 sets off')).toBeVisible();

        await page.setViewportSize(PHONE_VIEWPORT);
        await startSession(phone, stable.horse.id);
        await phone.advanceClock(65_000);
        await finishSession(phone);

        await expect(
            page.getByRole('group', { name: /^Top speed: 5[3-6]\.\d km\/h/ }),
        ).toBeVisible();
    });

    test('a malformed event log is refused with its line number', async ({ page, phone }) => {
        await phone.launch();
        await page.getByRole('tab', { name: 'Horse', exact: true }).click();

        await page.locator('input[type=file]').setInputFiles({
            name: 'log.jsonl',
            mimeType: 'text/plain',
            buffer: Buffer.from('{"t":0,"type":"start"}\n{"t":1,'),
        });

        await expect(page.getByText('log.jsonl: line 2: invalid JSON')).toBeVisible();
    });
});
