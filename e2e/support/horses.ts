import type { Locator, Page } from '@playwright/test';

import { HRV_DURATION_MS } from '@/metrics/hrv';

import type { Phone } from './phone';
import { expect } from './test';

/** Three steady weeks and a doubled one, which give an ACWR of 1.60. */
export const DOUBLED_WEEK_LOADS = [...Array(21).fill(20), ...Array(7).fill(40)];

export function getHorseCard(page: Page, name: string): Locator {
    return page.getByRole('button', { name }).filter({ visible: true });
}

/** Runs a whole reading on the open Morning reading screen. */
export async function takeHrvReading(phone: Phone): Promise<void> {
    await phone.pressButton('Start reading');
    await expect(phone.page.getByRole('button', { name: 'Cancel reading' })).toBeVisible();
    await phone.advanceClock(HRV_DURATION_MS + 1000);
}
