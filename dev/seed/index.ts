/** Creates the demo stable on a dev server, unless the demo trainer exists. */
import { parseArgs } from 'node:util';

import { unwrapResponse } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { parseApiUrl } from '@/services/network/api-url';

import { DEMO_ACCOUNTS } from '../demo-accounts';
import { createStable, signIn } from './builders';
import { populateDemoStable } from './demo-stable';

async function seedDemoStable(apiUrl: string): Promise<void> {
    const stable = await createStable(apiUrl, {
        trainer: DEMO_ACCOUNTS.trainer,
        plan: 'medium',
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    console.log('Creating the demo stable...');
    try {
        await populateDemoStable(stable);
    } catch (error) {
        // Without the trainer, the next run starts again instead of keeping a partial stable.
        await unwrapResponse(stable.api.DELETE('/account'));
        throw new Error('Cannot populate the demo stable', { cause: error });
    }
}

/** The demo trainer exists, with a changed password. */
function ignoreExistingAccount(error: unknown): void {
    if (!hasErrorCode(error, 'email_taken')) throw error;
}

async function countStables(apiUrl: string): Promise<number> {
    const response = await fetch(`${apiUrl}/dev/stables/count`);
    if (!response.ok) {
        throw new Error(`GET /dev/stables/count failed with status ${response.status}`);
    }
    return (await response.json()) as number;
}

async function main(): Promise<void> {
    const { values } = parseArgs({
        options: { url: { type: 'string' }, 'if-empty': { type: 'boolean' } },
    });
    if (!values.url) throw new Error('Usage: tsx dev/seed/index.ts --url URL [--if-empty]');
    const apiUrl = parseApiUrl(values.url);
    try {
        await signIn(apiUrl, DEMO_ACCOUNTS.trainer);
    } catch (error) {
        if (!hasErrorCode(error, 'invalid_credentials')) throw error;
        if (values['if-empty'] && (await countStables(apiUrl)) > 0) {
            console.log('The database already has a stable, so the demo stable is not created.');
            return;
        }
        await seedDemoStable(apiUrl).catch(ignoreExistingAccount);
    }
    const { email, password } = DEMO_ACCOUNTS.trainer;
    console.log(`The demo stable is ready. Sign in as ${email} with the password ${password}.`);
}

main().catch((error: unknown) => {
    console.error(error);
    process.exitCode = 1;
});
