import { test as baseTest, expect, type BrowserContext } from '@playwright/test';

import { Phone } from './phone';

export interface FirstlotOptions {
    apiUrl: string;
}

interface FirstlotFixtures {
    /** The phone that owns the test's `page`. */
    phone: Phone;
    /** Creates another phone, with storage of its own. */
    createPhone(): Promise<Phone>;
    /** Fails the test when the app throws an uncaught error. */
    uncaughtErrors: Error[];
}

export const test = baseTest.extend<FirstlotOptions & FirstlotFixtures>({
    apiUrl: ['', { option: true }],

    uncaughtErrors: [
        async ({ page }, use) => {
            const errors: Error[] = [];
            page.on('pageerror', (error) => errors.push(error));
            await use(errors);
            expect(errors).toEqual([]);
        },
        { auto: true },
    ],

    phone: async ({ page }, use) => {
        await use(new Phone(page));
    },

    createPhone: async ({ browser, uncaughtErrors }, use) => {
        const contexts: BrowserContext[] = [];
        await use(async () => {
            const context = await browser.newContext();
            contexts.push(context);
            const page = await context.newPage();
            page.on('pageerror', (error) => uncaughtErrors.push(error));
            return new Phone(page);
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

export { expect };
