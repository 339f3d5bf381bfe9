import type { Phone } from '../support/phone';
import { holdStop, startSession } from '../support/recording';
import type { SceneGroup } from './scene';
import { signInAs, TYPICAL_NAMES } from './scene-stable';

/** The trainer's view of a gallop that a second phone records. */
export function createLiveGroup(name: string, names = TYPICAL_NAMES): SceneGroup {
    let riderPhone: Phone;
    return {
        name,
        setUp: async (fixtures) => {
            const stable = await signInAs('trainer', names)(fixtures);
            riderPhone = await fixtures.createPhone();
            await riderPhone.signIn(stable.rider);
            await startSession(riderPhone, stable.routeParams.horseId);
            await riderPhone.advanceClock(64_000);
            return stable;
        },
        scenes: [
            {
                name: 'board',
                route: '/live',
                settings: { clockSpeed: 0 },
                expectedText: '1 on the track',
            },
            {
                name: 'horse',
                route: '/live/[sessionId]',
                isContinuation: true,
                setUp: ({ page }) =>
                    page.getByRole('button', { name: names.horse }).first().click(),
                expectedText: 'Closing times',
            },
            {
                name: 'horse-recovering',
                route: '/live/[sessionId]',
                isContinuation: true,
                setUp: async () => {
                    await holdStop(riderPhone);
                    await riderPhone.advanceClock(70_000);
                },
                expectedText: 'Recovery left',
            },
            { name: 'board-recovering', route: '/live', expectedText: 'Recovering' },
            {
                name: 'board-offline',
                route: '/live',
                isContinuation: true,
                settings: { isAirplaneMode: true },
                expectedText: 'Riders keep recording',
            },
            {
                name: 'horse-finished',
                route: '/live/[sessionId]',
                expectedText: 'This work has finished',
            },
        ],
    };
}
