import { createSmallStable } from '@dev/seed/builders';

import { THEMES } from '@/theme/tokens';

import { findSmallTargets } from './support/inspection/layout';
import { getScrollRange, SMALL_PHONE, waitForStableLayout } from './support/inspection/viewport';
import { holdStop, startSession } from './support/recording';
import { expect, test } from './support/test';

test.use({ viewport: SMALL_PHONE });

test.beforeEach(async ({ apiUrl, phone }) => {
    const stable = await createSmallStable(apiUrl);
    await phone.signIn(stable.trainer);
    await startSession(phone, stable.horse.id);
    await phone.advanceClock(65_000);
});

async function expectRiderLayout(page) {
    await waitForStableLayout(page);
    expect(await getScrollRange(page)).toBe(0);
    expect(await findSmallTargets(page, THEMES.dark.size.riderTarget)).toEqual([]);
}

test('Live Session fits a small phone, with 64-point controls', async ({ page }) => {
    await expectRiderLayout(page);
});

test('Recovery fits a small phone, with 64-point controls', async ({ page, phone }) => {
    await holdStop(phone);
    await expect(page.getByText('keep walking')).toBeVisible();

    await expectRiderLayout(page);
});
