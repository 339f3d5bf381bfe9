import { pressButtons, type SceneGroup } from './scene';
import { signInAs } from './scene-stable';

const SUMMARY = '/sessions/[sessionId]';

export const SESSIONS: SceneGroup = {
    name: 'sessions',
    setUp: signInAs('trainer'),
    scenes: [
        {
            name: 'summary-offline',
            route: SUMMARY,
            settings: { isAirplaneMode: true },
            expectedText: 'The rest needs signal',
        },
        {
            name: 'summary-loading',
            route: SUMMARY,
            settings: { isAirplaneMode: false, serverLink: 'stalled' },
            expectedText: 'Top speed',
        },
        {
            name: 'summary',
            route: SUMMARY,
            isContinuation: true,
            settings: { serverLink: 'up' },
            setUp: ({ page }) => page.reload(),
            expectedText: 'Left hind',
        },
        {
            name: 'menu',
            route: SUMMARY,
            isContinuation: true,
            setUp: pressButtons('More actions'),
            expectedText: 'Trim start and end',
        },
        {
            name: 'delete-confirmation',
            route: SUMMARY,
            isContinuation: true,
            setUp: pressButtons('More actions', 'Delete session'),
            expectedText: 'Delete this session?',
        },
        {
            name: 'summary-manual',
            route: SUMMARY,
            params: (stable) => ({ sessionId: stable.manualSessionId }),
            expectedText: 'Logged without sensors',
        },
        {
            name: 'summary-missing',
            route: SUMMARY,
            params: () => ({ sessionId: 'deleted' }),
            expectedText: 'Session not found',
        },
        { name: 'edit', route: '/sessions/[sessionId]/edit', expectedText: 'Edit session' },
        {
            name: 'edit-going',
            route: '/sessions/[sessionId]/edit',
            isContinuation: true,
            setUp: pressButtons(/^Going:/),
            expectedText: 'Heavy 10',
        },
        { name: 'trim', route: '/sessions/[sessionId]/trim', expectedText: 'After trimming' },
    ],
};
