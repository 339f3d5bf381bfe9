import { expect, type Locator } from '@playwright/test';

import { addMember, createSmallStable } from '@dev/seed/builders';

import type { Phone } from './phone';
import { startSession } from './recording';

/** Wide enough for the dev entry to show the watch face beside the phone. */
const WIDE_VIEWPORT = { width: 1280, height: 900 };

/** Opens the Live tab on `trainerPhone`, and starts a session on `riderPhone` with its clock paused. */
export async function startLiveSession(apiUrl: string, trainerPhone: Phone, riderPhone: Phone) {
    const stable = await createSmallStable(apiUrl);
    const rider = await addMember(stable, 'jockey');
    await Promise.all([trainerPhone.signIn(stable.trainer), riderPhone.signIn(rider)]);
    await Promise.all([trainerPhone.launch('/live'), startSession(riderPhone, stable.horse.id)]);

    const card = trainerPhone.page.getByRole('button', { name: stable.horse.name });
    await expect(card).toBeVisible();
    return { stable, card };
}

export async function showWatch(phone: Phone): Promise<Locator> {
    await phone.page.setViewportSize(WIDE_VIEWPORT);
    return phone.page.getByRole('region', { name: 'Watch' });
}
