import { expect, type Locator, type Page } from '@playwright/test';

import {
    addMember,
    addRecordedSession,
    createSmallStable,
    type SeedMember,
} from '@dev/seed/builders';

import type { Phone } from './phone';

export const SECTION_NAMES = [
    'Speed gains',
    'Personal bests',
    'Recovery curves',
    'Sectionals',
    'Work done',
    'Stride symmetry',
    'Notes',
];
export const SESSION_NOTE = 'Hung in on the turn';

/** A stable whose horse has one gallop and one owner. */
export async function createOwnedStable(
    apiUrl: string,
): Promise<Awaited<ReturnType<typeof createSmallStable>> & { owner: SeedMember }> {
    const stable = await createSmallStable(apiUrl, { plan: 'small' });
    const horseId = stable.horse.id;
    await addRecordedSession(stable, { horseId, daysAgo: 2, notes: SESSION_NOTE });
    return { ...stable, owner: await addMember(stable, 'owner', [horseId]) };
}

export function getSectionSwitch(page: Page, name: string): Locator {
    return page.getByRole('switch', { name: new RegExp(`^${name}`) });
}

export function getSectionCard(page: Page, name: string): Locator {
    return page.getByRole('group', { name, exact: true });
}

export function getReportRows(page: Page): Locator {
    return page.getByRole('button', { name: /Sent \d/ });
}

export async function openBuilder({ page }: Phone): Promise<void> {
    await page.getByRole('tab', { name: 'Reports' }).click();
    await page.getByRole('button', { name: 'New report' }).click();
}

export async function selectSections(page: Page, names: string[]): Promise<void> {
    for (const name of SECTION_NAMES) {
        await getSectionSwitch(page, name).setChecked(names.includes(name));
    }
}

export async function publishReport(phone: Phone): Promise<void> {
    await phone.pressButton('Preview');
    await phone.pressButton('Publish');
    await expect(phone.page.getByRole('button', { name: /^Opened by/ })).toBeVisible();
}

/** Returning to the foreground starts a sync of every stable. */
export async function startSync(phone: Phone): Promise<void> {
    await phone.configure({ isForeground: false });
    await phone.configure({ isForeground: true });
}
