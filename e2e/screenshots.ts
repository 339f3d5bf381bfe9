import { join } from 'node:path';

import { SCENE_GROUPS } from './scenes';
import { playScenes } from './scenes/scene';
import {
    LARGE_PHONE,
    setColorScheme,
    showWholeScreen,
    SMALL_PHONE,
} from './support/inspection/viewport';
import { test } from './support/test';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');
const DEVICES = [
    { size: SMALL_PHONE, insets: { top: 24, bottom: 0 } },
    { size: LARGE_PHONE, insets: { top: 59, bottom: 34 } },
];

for (const group of SCENE_GROUPS) {
    test(group.name, async ({ apiUrl, page, phone, createPhone }) => {
        test.slow();
        const devTools = await page.context().newCDPSession(page);
        for await (const scene of playScenes(group, { apiUrl, page, phone, createPhone })) {
            for (const { size, insets } of DEVICES) {
                await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
                await showWholeScreen(page, size);
                for (const colorScheme of ['light', 'dark'] as const) {
                    await setColorScheme(page, colorScheme);
                    const fileName = `${scene.name}-${colorScheme}-${size.width}.png`;
                    await page.screenshot({ path: join(OUTPUT_DIRECTORY, group.name, fileName) });
                }
            }
        }
    });
}
