import { expect, type Page } from '@playwright/test';

import type { Phone } from './phone';

export async function openSummary(
    phone: Phone,
    credentials,
    session: { id: string },
): Promise<void> {
    await phone.signIn(credentials);
    await phone.launch(`/sessions/${session.id}`);
    await expect(phone.page.getByRole('group', { name: /^Load/ })).toBeVisible();
}

export async function chooseMenuAction(page: Page, name: string | RegExp): Promise<void> {
    await page.getByRole('button', { name: 'More actions' }).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** The session as the server stores it, or `undefined` when it does not exist. */
export async function fetchSession(stable, id: string) {
    const { data } = await stable.api.GET('/sessions/{id}', {
        params: { ...stable.params, path: { id } },
    });
    return data;
}
