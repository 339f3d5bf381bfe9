import { THEMES } from '@/theme/tokens';

import { SCENE_GROUPS } from './scenes';
import { playScenes } from './scenes/scene';
import {
    findContrastViolations,
    findUnlabelledDrawings,
    findWcagViolations,
} from './support/inspection/axe';
import { findClippedTexts, findSmallTargets, scaleText } from './support/inspection/layout';
import { setColorScheme, showWholeScreen, SMALL_PHONE } from './support/inspection/viewport';
import { listRoutes } from './support/routes';
import { expect, test } from './support/test';

const LARGE_TEXT_SCALE = 1.3;

async function findFaults(page) {
    await showWholeScreen(page, SMALL_PHONE);
    const faults = [
        ...(await findWcagViolations(page)),
        ...(await findUnlabelledDrawings(page)),
        ...(await findSmallTargets(page, THEMES.dark.size.target)),
        ...(await findClippedTexts(page)),
    ];

    await setColorScheme(page, 'light');
    faults.push(...(await findContrastViolations(page)).map((fault) => `Light theme: ${fault}`));
    await setColorScheme(page, 'dark');

    const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
    faults.push(...(await findClippedTexts(page)).map((fault) => `Large text: ${fault}`));
    await restoreText();
    return faults;
}

test('every route has a scene', () => {
    const sceneRoutes = SCENE_GROUPS.flatMap(({ scenes }) => scenes.map(({ route }) => route));

    expect(new Set(sceneRoutes)).toEqual(new Set(listRoutes()));
});

for (const group of SCENE_GROUPS) {
    test(`the ${group.name} scenes are accessible on a small phone`, async ({
        apiUrl,
        page,
        phone,
        createPhone,
    }) => {
        test.slow();
        for await (const scene of playScenes(group, { apiUrl, page, phone, createPhone })) {
            expect.soft(await findFaults(page), `Scene "${scene.name}"`).toEqual([]);
        }
    });
}
