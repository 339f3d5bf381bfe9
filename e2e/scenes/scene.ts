import { expect, type Page } from '@playwright/test';

import type { FakeSettings } from '@dev/fakes/settings';

import type { Phone } from '../support/phone';
import { openScreen, type RouteParams } from '../support/routes';
import type { SceneStable } from './scene-stable';

export interface SceneFixtures {
    apiUrl: string;
    page: Page;
    phone: Phone;
    createPhone(): Promise<Phone>;
}

/** One state of one screen. */
export interface Scene {
    name: string;
    /** The pathname of a file in src/routes, such as `/horses/[horseId]/edit`. */
    route: string;
    /** Visible once the screen has reached the state. */
    expectedText: string | RegExp;
    /** Override the params that the group's `setUp` returned. */
    params?(stable: SceneStable): RouteParams;
    /** Applied before the route opens. They stay for the later scenes of the group. */
    settings?: Partial<FakeSettings>;
    /** Starts from the previous scene's screen instead of opening `route`. */
    isContinuation?: boolean;
    setUp?(context: SceneFixtures & { stable: SceneStable }): Promise<unknown>;
}

/** Scenes that share one launch of the app, and therefore run in order. */
export interface SceneGroup {
    name: string;
    /** Launches the app. Returns the stable whose records the scenes show, if there is one. */
    setUp(fixtures: SceneFixtures): Promise<SceneStable | void>;
    scenes: Scene[];
}

async function dismissOverlay(page: Page): Promise<void> {
    const cancelButton = page.getByRole('alertdialog').getByRole('button').last();
    if (await cancelButton.isVisible()) await cancelButton.click();
    const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });
    if (await closeButton.isVisible()) await closeButton.click();
}

/** Brings the phone to each scene of `group` in turn, and yields the scene. */
export async function* playScenes(
    group: SceneGroup,
    fixtures: SceneFixtures,
): AsyncGenerator<Scene> {
    const { page, phone } = fixtures;
    const stable = await group.setUp(fixtures);
    for (const scene of group.scenes) {
        await dismissOverlay(page);
        if (scene.settings) await phone.configure(scene.settings);
        if (!scene.isContinuation) {
            await openScreen(phone, scene.route, {
                ...stable?.routeParams,
                ...scene.params?.(stable),
            });
        }
        await scene.setUp?.({ ...fixtures, stable });
        const text = page.getByText(scene.expectedText).filter({ visible: true }).first();
        await expect(text, `Scene "${scene.name}"`).toBeVisible();
        yield scene;
    }
}

export function pressButtons(...names: (string | RegExp)[]): Scene['setUp'] {
    return async ({ phone }) => {
        for (const name of names) await phone.pressButton(name);
    };
}

export function selectTab(name: string): Scene['setUp'] {
    return ({ page }) => page.getByRole('tab', { name }).click();
}
