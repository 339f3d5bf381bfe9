import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
/** These concern the browser's page and keyboard, which a phone app does not have. */
const BROWSER_RULES = [
    'document-title',
    'html-has-lang',
    'meta-viewport',
    'scrollable-region-focusable',
];

async function describeViolations(builder: AxeBuilder): Promise<string[]> {
    // Legacy mode runs in the page itself instead of opening a second one, which takes longer.
    const { violations } = await builder.setLegacyMode().analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
    );
}

/** Missing roles, labels and text alternatives, and low contrast. */
export function findWcagViolations(page: Page): Promise<string[]> {
    const builder = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
    return describeViolations(builder.withTags(WCAG_TAGS).disableRules(BROWSER_RULES));
}

export function findContrastViolations(page: Page): Promise<string[]> {
    const builder = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
    return describeViolations(builder.withRules('color-contrast'));
}

/** Describes each drawing that neither has a text alternative nor is marked as decorative. */
export function findUnlabelledDrawings(page: Page): Promise<string[]> {
    return page
        .locator('svg')
        .filter({ visible: true })
        .evaluateAll((drawings) =>
            drawings
                .filter((drawing) => !drawing.closest('[aria-label], [aria-hidden=true]'))
                .map((drawing) => `No text alternative: ${drawing.outerHTML.slice(0, 200)}`),
        );
}
