import partition from 'lodash/partition';

import { THEMES } from '@/theme/tokens';

import { createSceneStable } from './scenes/scene-stable';
import { waitForStableLayout } from './support/inspection/viewport';
import { startSession } from './support/recording';
import { listRoutes, openScreen } from './support/routes';
import { expect, test } from './support/test';

const SIGNED_OUT_ROUTES = ['/sign-in', '/sign-up', '/reset-password'];
const LIVE_SESSION_ROUTE = '/record/live';

test.use({ colorScheme: 'light' });

/** The colour of the topmost opaque element in the left gutter, below any header. */
async function getBackgroundColor(page) {
    await waitForStableLayout(page);
    return page.evaluate(() => {
        const color = document
            .elementsFromPoint(2, 0.75 * innerHeight)
            .map((element) => getComputedStyle(element).backgroundColor)
            .find((backgroundColor) => backgroundColor.startsWith('rgb('));
        const channels = color.match(/\d+/g).map((channel) => Number(channel).toString(16));
        return `#${channels.map((channel) => channel.padStart(2, '0')).join('')}`;
    });
}

test('acceptance 12: with Dark selected, every route has a dark background', async ({
    apiUrl,
    page,
    phone,
}) => {
    test.slow();
    const { trainer, routeParams } = await createSceneStable(apiUrl);
    const [signedOutRoutes, signedInRoutes] = partition(
        listRoutes().filter((route) => route !== LIVE_SESSION_ROUTE),
        (route) => SIGNED_OUT_ROUTES.includes(route),
    );
    const colors = {};
    async function readColors(routes) {
        for (const route of routes) {
            await openScreen(phone, route, routeParams);
            colors[route] = await getBackgroundColor(page);
        }
    }
    await phone.signIn(trainer);
    await page.getByRole('tab', { name: 'Settings' }).click();
    expect(await getBackgroundColor(page)).toBe(THEMES.light.colors.background);

    await page.getByRole('radio', { name: 'Dark' }).click();

    await readColors(signedInRoutes);
    await page.evaluate(() => firstlotDev.runtime.account.signOut());
    await readColors(signedOutRoutes);
    await phone.signIn(trainer);
    await startSession(phone, routeParams.horseId);
    colors[LIVE_SESSION_ROUTE] = await getBackgroundColor(page);
    expect(colors).toEqual(
        Object.fromEntries(listRoutes().map((route) => [route, THEMES.dark.colors.background])),
    );
});
