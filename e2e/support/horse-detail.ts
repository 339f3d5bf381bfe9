import { expect, type Locator, type Page } from '@playwright/test';

import { addRecordedSession, createSmallStable } from '@dev/seed/builders';

import type { Phone } from './phone';

const TROT = { speedMs: 3.6, durationS: 30 };

/** Uploads a trot and 800 m at `speedMs` for the stable's horse. */
export function addGallop(stable, { speedMs, ...input }) {
    const workout = [TROT, { speedMs, distanceM: 800 }];
    return addRecordedSession(stable, { horseId: stable.horse.id, ...input }, { workout });
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name }).click();
}

/** Signs in and opens Horse Detail at `tab`. */
export async function openHorse(phone: Phone, credentials, horse, tab = 'History'): Promise<void> {
    await phone.signIn(credentials);
    await phone.page.getByRole('button', { name: horse.name }).click();
    await openTab(phone.page, tab);
}

/** A row of the visible screen; the screens below it in the stack stay mounted. */
export function getRow(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name }).filter({ visible: true });
}

export async function waitForSharedFile(phone: Phone) {
    await expect.poll(async () => (await phone.getOutputLog()).sharedFiles).toHaveLength(1);
    return (await phone.getOutputLog()).sharedFiles[0];
}

/** 14 m/s is 50.4 km/h, and 600 m in 42.9 s; 16 m/s is 57.6 km/h, and 600 m in 37.5 s. */
export const SLOW = { speedMs: 14, daysAgo: 8 };
export const FAST = { speedMs: 16, daysAgo: 1 };

export async function createWorkedStable(apiUrl, options = {}) {
    const stable = await createSmallStable(apiUrl, options);
    await Promise.all([addGallop(stable, SLOW), addGallop(stable, FAST)]);
    return stable;
}
