import { expect } from '@playwright/test';

import type { FakeSettings } from '@dev/fakes/settings';

import type { Phone } from './phone';

/** Longer than the one-second hold that Stop needs. */
const HOLD_DURATION_MS = 1300;
/** Enough for a scan to find the kit and for every sensor to connect. */
const CONNECTION_TIME_MS = 3000;
/** The countdown and the wait for its last sample. */
export const RECOVERY_TIME_MS = 243_000;

/** Opens Pre-session for a horse with the clock paused, and lets the sensors connect. */
export async function prepareSession(
    phone: Phone,
    horseId: string,
    settings: Partial<FakeSettings> = {},
): Promise<void> {
    await phone.configure({ scenario: 'gallop1000', clockSpeed: 0, ...settings });
    await phone.launch(`/record?horseId=${horseId}`);
    await expect(phone.page.getByRole('heading', { name: 'Sensors' })).toBeVisible();
    await phone.advanceClock(CONNECTION_TIME_MS);
}

export async function startSession(
    phone: Phone,
    horseId: string,
    settings: Partial<FakeSettings> = {},
): Promise<void> {
    await prepareSession(phone, horseId, settings);
    await phone.pressButton('Start');
    await expect(phone.page.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
}

export async function holdStop(phone: Phone): Promise<void> {
    await phone.page
        .getByRole('button', { name: 'Hold to stop' })
        .click({ delay: HOLD_DURATION_MS });
}

/** Stops a session of at least 60 s and skips its recovery, which opens the Summary. */
export async function finishSession(phone: Phone): Promise<void> {
    await holdStop(phone);
    await phone.pressButton('Finish without recovery');
    await phone.pressButton('Finish');
    await expect(phone.page).toHaveURL(/\/sessions\//);
}
