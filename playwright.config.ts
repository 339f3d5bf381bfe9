import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { FirstlotOptions } from './e2e/support/test';

const API_PORT = 8100;
const APP_PORT = 8101;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const APP_URL = `http://127.0.0.1:${APP_PORT}`;

export default defineConfig<FirstlotOptions>({
    testDir: 'e2e',
    testMatch: '**/*.spec.ts',
    fullyParallel: true,
    forbidOnly: true,
    workers: '50%',
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        apiUrl: API_URL,
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        colorScheme: 'dark',
        locale: 'en-AU',
        timezoneId: 'Australia/Sydney',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
    },
    webServer: [
        {
            command: `poetry -C server run python -m dev --port ${API_PORT} --temporary-database`,
            url: `${API_URL}/health`,
            gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
        },
        {
            command: `expo export -p web && sirv dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
            cwd: 'dev',
            env: { EXPO_PUBLIC_API_URL: API_URL },
            url: APP_URL,
            timeout: 600_000,
        },
    ],
});
