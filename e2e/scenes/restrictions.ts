import { setPlan } from '@dev/seed/builders';

import { submitSignIn } from '../support/account';
import type { SceneGroup } from './scene';
import { createSceneStable } from './scene-stable';

export const LAPSED_PLAN: SceneGroup = {
    name: 'lapsed-plan',
    setUp: async ({ apiUrl, phone }) => {
        const stable = await createSceneStable(apiUrl);
        await setPlan(stable, 'small', 'cancelled');
        await phone.signIn(stable.trainer);
        const { data: horses } = await stable.api.GET('/horses', { params: stable.params });
        const horseId = horses.find((horse) => horse.isReadOnly).id;
        return { ...stable, routeParams: { horseId } };
    },
    scenes: [
        { name: 'horses', route: '/', expectedText: 'so it is read-only' },
        {
            name: 'horse-read-only',
            route: '/horses/[horseId]',
            expectedText: 'no work can be added',
        },
        {
            name: 'edit-read-only',
            route: '/horses/[horseId]/edit',
            expectedText: 'cannot be edited',
        },
        { name: 'plans', route: '/settings/plans', expectedText: 'Your subscription has ended' },
        {
            name: 'active-horses',
            route: '/settings/active-horses',
            expectedText: 'keep their history',
        },
        {
            name: 'sync-refused',
            route: '/settings/sync',
            setUp: ({ page }) =>
                page.evaluate(() => {
                    const { actions } = firstlotDev.runtime.stables.store.getState().current;
                    actions.createHorse({ name: 'Ironbark' });
                }),
            expectedText: 'Needs attention',
        },
    ],
};

export const FIRST_SYNC: SceneGroup = {
    name: 'first-sync',
    setUp: async ({ apiUrl, page, phone }) => {
        const stable = await createSceneStable(apiUrl);
        // Never answered, so the first sync stays in progress until it times out.
        await page.route(`${apiUrl}/sync?*`, () => {});
        await phone.launch();
        await phone.configure({ clockSpeed: 0 });
        await submitSignIn(phone, stable.rider);
        return stable;
    },
    scenes: [
        { name: 'loading', route: '/', isContinuation: true, expectedText: 'Fetching your stable' },
        {
            name: 'error',
            route: '/',
            isContinuation: true,
            settings: { serverLink: 'unreachable' },
            setUp: ({ phone }) => phone.advanceClock(120_000),
            expectedText: 'Retry',
        },
        {
            name: 'offline',
            route: '/',
            isContinuation: true,
            settings: { isAirplaneMode: true },
            expectedText: 'No signal',
        },
        {
            name: 'unassigned-horse',
            route: '/horses/[horseId]/readiness',
            isContinuation: true,
            setUp: async ({ page, phone, stable }) => {
                await page.unrouteAll();
                await phone.configure({ isAirplaneMode: false, serverLink: 'up', clockSpeed: 1 });
                await phone.launch(`/horses/${stable.unworkedHorseId}/readiness`);
            },
            expectedText: 'Not one of your horses',
        },
    ],
};
