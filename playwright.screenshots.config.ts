import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

/** `npm run screenshots`. `npm run screenshots -- -g NAME` captures the matching scene groups. */
export default defineConfig({ ...testConfig, testMatch: 'screenshots.ts' });
