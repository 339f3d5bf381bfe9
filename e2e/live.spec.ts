import { startLiveSession } from './support/live';
import { finishSession, holdStop } from './support/recording';
import { expect, test } from './support/test';

/** In the `gallop1000` scenario, the horse has passed 400 m at the first time and 1000 m at the second. */
const TWO_SPLITS_TIME_MS = 36_000;
const FIVE_SPLITS_TIME_MS = 72_000;

test("the trainer sees a rider's splits arrive, and the current state after reconnecting", async ({
    apiUrl,
    page,
    phone,
    createPhone,
}) => {
    const riderPhone = await createPhone();
    const { card } = await startLiveSession(apiUrl, phone, riderPhone);
    const splits = page.getByRole('group', { name: /^At \d+ m: / });
    await card.click();

    await riderPhone.advanceClock(TWO_SPLITS_TIME_MS);
    await expect(splits).toHaveCount(2);

    await phone.configure({ isAirplaneMode: true });
    await expect(page.getByText('No signal').last()).toBeVisible();
    await riderPhone.advanceClock(FIVE_SPLITS_TIME_MS - TWO_SPLITS_TIME_MS);
    await expect(splits).toHaveCount(2);

    await phone.configure({ isAirplaneMode: false });
    await expect(splits).toHaveCount(5);
    const latestSplit = (await splits.first().getAttribute('aria-label')).split(': ')[1];
    await expect(
        riderPhone.page.getByRole('group', { name: `Last 200 m: ${latestSplit}` }),
    ).toBeVisible();
    await expect(page.getByRole('group', { name: /^Last 600 m: 3\d\.\d$/ })).toBeVisible();
});

test("a card shows the rider's sensor dropout", async ({ apiUrl, phone, createPhone }) => {
    const riderPhone = await createPhone();
    const { card } = await startLiveSession(apiUrl, phone, riderPhone);

    await riderPhone.configure({ offSensors: ['LF'] });
    await riderPhone.advanceClock(5000);

    await expect(card).toContainText('Fetlock LF lost');
});

test('a card without updates shows its age and then expires', async ({
    apiUrl,
    page,
    phone,
    createPhone,
}) => {
    const riderPhone = await createPhone();
    const { card } = await startLiveSession(apiUrl, phone, riderPhone);
    await riderPhone.configure({ isAirplaneMode: true });

    await phone.advanceClock(120_000);
    await expect(card).toContainText('Last heard 2 min ago');

    await phone.advanceClock(180_000);
    await expect(page.getByText('No horses on the track')).toBeVisible();
});

test('a stopped horse is shown recovering', async ({ apiUrl, phone, createPhone }) => {
    const riderPhone = await createPhone();
    const { card } = await startLiveSession(apiUrl, phone, riderPhone);
    await riderPhone.advanceClock(FIVE_SPLITS_TIME_MS);

    await holdStop(riderPhone);
    await riderPhone.advanceClock(60_000);

    await expect(card).toContainText(/Recovering · \d:\d\d left/);
});

test('a finished session moves to Earlier today', async ({ apiUrl, page, phone, createPhone }) => {
    const riderPhone = await createPhone();
    const { card } = await startLiveSession(apiUrl, phone, riderPhone);
    await riderPhone.advanceClock(FIVE_SPLITS_TIME_MS);

    await finishSession(riderPhone);
    await riderPhone.configure({ clockSpeed: 1 });

    await expect(page.getByRole('heading', { name: 'Earlier today' })).toBeVisible({
        timeout: 15_000,
    });
    await expect(card).toContainText(/last\s600\sin\s3\d\.\d/);
});
