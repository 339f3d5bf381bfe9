import { pressButtons, type SceneGroup } from './scene';
import { signInAs } from './scene-stable';

const REPORT = '/reports/[reportId]';

export const REPORTS: SceneGroup = {
    name: 'reports',
    setUp: signInAs('trainer'),
    scenes: [
        { name: 'list', route: '/reports', expectedText: '0 of 1 opened' },
        {
            name: 'readers',
            route: REPORT,
            setUp: pressButtons(/^Opened by/),
            expectedText: 'Who has opened it',
        },
        { name: 'builder', route: '/reports/new', expectedText: 'What owners see' },
        {
            name: 'preview',
            route: '/reports/new',
            isContinuation: true,
            setUp: pressButtons('Preview'),
            expectedText: 'Preview for',
        },
    ],
};

export const OWNER: SceneGroup = {
    name: 'owner',
    setUp: signInAs('owner'),
    scenes: [
        { name: 'home', route: '/reports', expectedText: /^New$/ },
        { name: 'report', route: REPORT, expectedText: 'Prepared by' },
        {
            name: 'report-missing',
            route: REPORT,
            params: () => ({ reportId: 'withdrawn' }),
            expectedText: 'This report is not available',
        },
        { name: 'settings', route: '/settings', expectedText: 'Owner at' },
        { name: 'notifications', route: '/settings/notifications', expectedText: 'New reports' },
        {
            name: 'home-offline',
            route: '/reports',
            settings: { isAirplaneMode: true },
            expectedText: 'still open',
        },
    ],
};
