import type { Page } from '@playwright/test';

import type { OutputLog } from '@dev/fakes/output-log';
import type { FakeSettings } from '@dev/fakes/settings';

interface Credentials {
    email: string;
    password: string;
}

/** One simulated phone: a browser page that runs the dev entry, and the simulator's controls. */
export class Phone {
    constructor(readonly page: Page) {}

    /** Starts the app at `path`. Whatever the phone has stored is kept. */
    async launch(path = '/'): Promise<void> {
        await this.page.goto(path);
        await this.page.waitForFunction(() => 'firstlotDev' in globalThis);
    }

    async signIn({ email, password }: Credentials): Promise<void> {
        await this.launch();
        await this.page.evaluate(
            (credentials) => firstlotDev.signIn(credentials.email, credentials.password),
            { email, password },
        );
    }

    /** Pushes a screen without a relaunch. `params` fill the brackets of `pathname`. */
    async openRoute(pathname: string, params: Record<string, string> = {}): Promise<void> {
        await this.page.evaluate((href) => firstlotDev.openRoute(href), { pathname, params });
    }

    async configure(settings: Partial<FakeSettings>): Promise<void> {
        await this.page.evaluate((values) => firstlotDev.configure(values), settings);
    }

    async advanceClock(durationMs: number): Promise<void> {
        await this.page.evaluate((value) => firstlotDev.advanceClock(value), durationMs);
    }

    async setDate(isoTime: string): Promise<void> {
        await this.page.evaluate((value) => firstlotDev.setDate(value), isoTime);
    }

    getOutputLog(): Promise<OutputLog> {
        return this.page.evaluate(() => firstlotDev.getOutputLog());
    }

    async pressButton(name: string | RegExp): Promise<void> {
        await this.page.getByRole('button', { name, exact: true }).click();
    }
}
