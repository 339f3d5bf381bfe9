import { createAccount, createStable } from '@dev/seed/builders';

import { fillField, submitSignIn } from '../support/account';
import { pressButtons, type SceneGroup } from './scene';

const UNKNOWN_ACCOUNT = { email: 'nobody@example.com', password: 'not-the-password' };

export const SIGNED_OUT: SceneGroup = {
    name: 'signed-out',
    setUp: async ({ page, phone }) => {
        await phone.launch();
        await page.waitForURL('/sign-in');
    },
    scenes: [
        {
            name: 'sign-in',
            route: '/sign-in',
            isContinuation: true,
            expectedText: 'Every gallop timed',
        },
        {
            name: 'sign-in-field-errors',
            route: '/sign-in',
            isContinuation: true,
            setUp: pressButtons('Sign in'),
            expectedText: 'Enter your password.',
        },
        {
            name: 'sign-in-refused',
            route: '/sign-in',
            isContinuation: true,
            setUp: ({ phone }) => submitSignIn(phone, UNKNOWN_ACCOUNT),
            expectedText: 'do not match',
        },
        { name: 'sign-up', route: '/sign-up', expectedText: 'Create your account' },
        {
            name: 'sign-up-field-errors',
            route: '/sign-up',
            isContinuation: true,
            setUp: pressButtons('Create account'),
            expectedText: 'Enter your name.',
        },
        { name: 'reset-password', route: '/reset-password', expectedText: 'Reset your password' },
        {
            name: 'reset-password-code',
            route: '/reset-password',
            isContinuation: true,
            setUp: async ({ phone }) => {
                await fillField(phone, 'E-mail', UNKNOWN_ACCOUNT.email);
                await phone.pressButton('Send code');
            },
            expectedText: 'Check your e-mail',
        },
        { name: 'not-found', route: '/+not-found', expectedText: 'Nothing here' },
    ],
};

export const ONBOARDING: SceneGroup = {
    name: 'onboarding',
    setUp: async ({ apiUrl, phone }) => phone.signIn(await createAccount(apiUrl)),
    scenes: [
        {
            name: 'setup',
            route: '/setup',
            isContinuation: true,
            expectedText: 'Set up your stable',
        },
        {
            name: 'setup-field-errors',
            route: '/setup',
            isContinuation: true,
            setUp: pressButtons('Create stable'),
            expectedText: 'Enter your stable’s name.',
        },
        { name: 'join', route: '/join', expectedText: 'Join a stable' },
        {
            name: 'join-offline',
            route: '/join',
            isContinuation: true,
            settings: { isAirplaneMode: true },
            setUp: async ({ phone }) => {
                await fillField(phone, 'Invite code', 'ABCD2345');
                await phone.pressButton('Join stable');
            },
            expectedText: 'could not reach the server',
        },
    ],
};

export const EMPTY_STABLE: SceneGroup = {
    name: 'empty-stable',
    setUp: async ({ apiUrl, phone }) => phone.signIn((await createStable(apiUrl)).trainer),
    scenes: [
        { name: 'horses', route: '/', expectedText: 'Add your first horse' },
        { name: 'live', route: '/live', expectedText: 'No horses on the track' },
        { name: 'reports', route: '/reports', expectedText: 'Show owners the progress' },
        { name: 'new-report', route: '/reports/new', expectedText: 'No horses to report on' },
        { name: 'pre-session', route: '/record', expectedText: 'No horses to record' },
        { name: 'log-work', route: '/log-work', expectedText: 'No horses in work' },
        { name: 'team', route: '/settings/team', expectedText: 'Bring in your team' },
        { name: 'sensors', route: '/settings/sensors', expectedText: ' · 90%' },
        {
            name: 'pair-sensor',
            route: '/settings/sensors/edit',
            isContinuation: true,
            setUp: pressButtons('Pair Polar H10 8C4CAD2D'),
            expectedText: 'Pair sensor',
        },
    ],
};
