import type { Page } from '@playwright/test';

import { getMaxFontScale, THEMES, type TextVariant } from '@/theme/tokens';

import { waitForStableLayout } from './viewport';

const CONTROL_SELECTOR = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider']
    .map((role) => `[role=${role}]`)
    .join();

/** Describes each control that is smaller than `minSize` in either direction. */
export function findSmallTargets(page: Page, minSize: number): Promise<string[]> {
    return page
        .locator(`${CONTROL_SELECTOR}, input, textarea`)
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], size) =>
                controls
                    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < size)
                    .map(
                        ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
                            `"${ariaLabel ?? textContent}" is ${offsetWidth}x${offsetHeight}`,
                    ),
            minSize,
        );
}

/** Describes each text that is truncated, overflows its surface or breaks inside a short word. */
export function findClippedTexts(page: Page): Promise<string[]> {
    return page.evaluate(() => {
        const TOLERANCE_PX = 2;
        const SHORT_WORD_PATTERN = /(?<=^|\s)[\w.:]{2,12}(?=\s|$)/g;

        function isTruncated(element: Element): boolean {
            const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
            const overflowPx = Math.max(scrollWidth - clientWidth, scrollHeight - clientHeight);
            return getComputedStyle(element).overflowX !== 'visible' && overflowPx > TOLERANCE_PX;
        }

        /** The surface is the nearest filled ancestor. A scroll view lifts its own axis's limit. */
        function overflowsSurface(element: Element): boolean {
            const box = element.getBoundingClientRect();
            let canScrollHorizontally = false;
            let canScrollVertically = false;
            for (let parent = element.parentElement; parent; parent = parent.parentElement) {
                const { backgroundColor, overflowX, overflowY } = getComputedStyle(parent);
                canScrollHorizontally ||= overflowX === 'auto';
                canScrollVertically ||= overflowY === 'auto';
                if (backgroundColor === 'rgba(0, 0, 0, 0)') continue;
                const { left, right, top, bottom } = parent.getBoundingClientRect();
                const overflowsPx = [0];
                if (!canScrollHorizontally) overflowsPx.push(left - box.left, box.right - right);
                if (!canScrollVertically) overflowsPx.push(top - box.top, box.bottom - bottom);
                return Math.max(...overflowsPx) > TOLERANCE_PX;
            }
            return false;
        }

        function breaksShortWord(node: Node): boolean {
            return [...node.textContent.matchAll(SHORT_WORD_PATTERN)].some((match) => {
                const range = new Range();
                range.setStart(node, match.index);
                range.setEnd(node, match.index + match[0].length);
                return range.getClientRects().length > 1;
            });
        }

        function isOutsideWindow(element: Element): boolean {
            const isInChipStrip = element.closest('[role=radiogroup]') !== null;
            return !isInChipStrip && element.getBoundingClientRect().right > innerWidth;
        }

        const faults: string[] = [];
        const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
        for (let node = walker.nextNode(); node; node = walker.nextNode()) {
            const element = node.parentElement;
            if (!element.checkVisibility() || element.matches('textarea')) continue;
            if (isTruncated(element)) faults.push(`"${node.textContent}" is truncated`);
            if (overflowsSurface(element) || isOutsideWindow(element))
                faults.push(`"${node.textContent}" overflows`);
            if (breaksShortWord(node)) faults.push(`"${node.textContent}" breaks inside a word`);
        }
        return faults;
    });
}

/**
 * Emulates the phone's text size setting, which the browser lacks, with the limit of each text
 * variant. Returns a function that restores the normal size.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
    const rules = Object.entries(THEMES.dark.typography).map(([variant, typeStyle]) => {
        const factor = Math.min(scale, getMaxFontScale(variant as TextVariant));
        return `[data-type-style="${typeStyle.fontSize}/${typeStyle.letterSpacing}"] {
            font-size: ${typeStyle.fontSize * factor}px !important;
            line-height: ${typeStyle.lineHeight * factor}px !important;
        }`;
    });
    await page.locator('[dir], input, textarea').evaluateAll((elements: HTMLElement[]) => {
        for (const element of elements) {
            const { fontSize, letterSpacing } = getComputedStyle(element);
            element.dataset.typeStyle = `${parseFloat(fontSize)}/${parseFloat(letterSpacing) || 0}`;
        }
    });
    const styleTag = await page.addStyleTag({ content: rules.join('\n') });
    await waitForStableLayout(page);
    return () => styleTag.evaluate((element: Element) => element.remove());
}
