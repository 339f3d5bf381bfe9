import type { Page, ViewportSize } from '@playwright/test';

export const SMALL_PHONE = { width: 360, height: 640 };
export const LARGE_PHONE = { width: 430, height: 932 };

const MAX_VIEWPORT_HEIGHT = 4000;
const STABLE_FRAME_COUNT = 4;

/** Waits until no text has moved for a few frames, which covers layout passes and animations. */
export async function waitForStableLayout(page: Page): Promise<void> {
    await page.evaluate(async (stableFrameCount) => {
        await document.fonts.ready;
        let previousLayout = '';
        for (let frameCount = 0; frameCount < stableFrameCount;) {
            await new Promise(requestAnimationFrame);
            const layout = [...document.querySelectorAll('[dir], text')]
                .map((element) => element.getBoundingClientRect())
                .map(({ x, y }) => `${x},${y}`)
                .join();
            frameCount = layout === previousLayout ? frameCount + 1 : 0;
            previousLayout = layout;
        }
    }, STABLE_FRAME_COUNT);
}

/** How far the screen, or the open sheet, can scroll. */
export function getScrollRange(page: Page): Promise<number> {
    return page.evaluate(() => {
        const root = document.querySelector('[aria-modal=true]') ?? document;
        const ranges = [...root.querySelectorAll('div')]
            .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
            .map((element) => element.scrollHeight - element.clientHeight);
        return Math.max(0, ...ranges);
    });
}

async function resizeViewport(page: Page, size: ViewportSize): Promise<void> {
    await page.setViewportSize(size);
    await waitForStableLayout(page);
}

/** Sets the viewport to `size`, and then lengthens it until nothing is scrolled out of view. */
export async function showWholeScreen(page: Page, size: ViewportSize): Promise<void> {
    await resizeViewport(page, size);
    const scrollRange = await getScrollRange(page);
    if (scrollRange === 0) return;
    const height = Math.min(size.height + scrollRange, MAX_VIEWPORT_HEIGHT);
    await resizeViewport(page, { ...size, height });
}

export async function setColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
}
