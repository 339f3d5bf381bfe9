import { fillField } from '../support/account';
import { pressButtons, type SceneGroup } from './scene';
import { signInAs } from './scene-stable';

export const SETTINGS: SceneGroup = {
    name: 'settings',
    setUp: signInAs('trainer'),
    scenes: [
        { name: 'settings', route: '/settings', expectedText: 'Trainer at' },
        { name: 'account', route: '/settings/account', expectedText: 'Delete account' },
        {
            name: 'delete-account-confirmation',
            route: '/settings/account',
            isContinuation: true,
            setUp: pressButtons('Delete account'),
            expectedText: 'Delete your account?',
        },
        { name: 'stable', route: '/settings/stable', expectedText: 'Stable name' },
        {
            name: 'notifications-denied',
            route: '/settings/notifications',
            settings: { notificationPermission: 'blocked' },
            expectedText: 'Notifications are switched off',
        },
        { name: 'privacy', route: '/settings/privacy', expectedText: 'Who sees it' },
        { name: 'sync', route: '/settings/sync', expectedText: 'Everything is synced' },
        { name: 'plans', route: '/settings/plans', expectedText: 'a month' },
        { name: 'team', route: '/settings/team', expectedText: 'Riders' },
        { name: 'member', route: '/settings/team/[membershipId]', expectedText: 'Remove access' },
        { name: 'invite', route: '/settings/team/invite', expectedText: 'Invite as' },
        {
            name: 'invite-field-errors',
            route: '/settings/team/invite',
            isContinuation: true,
            setUp: async ({ phone }) => {
                await fillField(phone, 'E-mail addresses', 'rider at example.com');
                await phone.pressButton('Send invites');
            },
            expectedText: 'is not an e-mail address',
        },
        {
            name: 'team-offline',
            route: '/settings/team',
            settings: { isAirplaneMode: true },
            expectedText: 'once you are back online',
        },
    ],
};

export const SENSORS_AND_TRACKS: SceneGroup = {
    name: 'sensors-and-tracks',
    setUp: signInAs('trainer'),
    scenes: [
        { name: 'sensors', route: '/settings/sensors', expectedText: ' · 90%' },
        { name: 'edit-sensor', route: '/settings/sensors/edit', expectedText: 'Edit sensor' },
        { name: 'edit-kit', route: '/settings/sensors/kit', expectedText: 'Edit kit' },
        { name: 'tracks', route: '/settings/tracks', expectedText: 'Course Proper' },
        { name: 'edit-track', route: '/settings/tracks/[trackId]', expectedText: 'Edit track' },
        {
            name: 'finish-line',
            route: '/settings/tracks/[trackId]/finish-line',
            expectedText: 'Along the track',
        },
        {
            name: 'finish-line-empty',
            route: '/settings/tracks/[trackId]/finish-line',
            params: ({ trackId }) => ({ trackId }),
            expectedText: 'Record a session here first',
        },
        { name: 'new-track', route: '/settings/tracks/new', expectedText: 'New track' },
        {
            name: 'new-track-errors',
            route: '/settings/tracks/new',
            isContinuation: true,
            settings: { locationPermission: 'blocked' },
            setUp: pressButtons('Use where I am now', 'Save'),
            expectedText: 'Give the track a name.',
        },
    ],
};
