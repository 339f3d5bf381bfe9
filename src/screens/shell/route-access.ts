/**
 * Every route of the root stack, by who may open it. The router removes a route from the history
 * when its guard turns false, and falls back to the first permitted route in this order.
 */
export const ROUTES_BY_ACCESS = {
    member: ['(tabs)', 'reports/[reportId]', 'settings/notifications'],
    signedIn: ['setup', 'join', 'settings/account', 'settings/privacy', 'settings/sync'],
    signedOut: ['(auth)/sign-in', '(auth)/sign-up', '(auth)/reset-password'],
    rider: [
        'horses/[horseId]/index',
        'horses/[horseId]/hrv',
        'horses/[horseId]/readiness',
        'log-work',
        'record/index',
        'record/live',
        'sessions/[sessionId]/index',
        'sessions/[sessionId]/edit',
        'sessions/[sessionId]/trim',
        'settings/sensors/index',
        'settings/sensors/edit',
        'settings/sensors/kit',
    ],
    trainer: [
        'horses/new',
        'horses/[horseId]/edit',
        'live/[sessionId]',
        'reports/new',
        'settings/active-horses',
        'settings/plans',
        'settings/stable',
        'settings/tracks/index',
        'settings/tracks/new',
        'settings/tracks/[trackId]/index',
        'settings/tracks/[trackId]/finish-line',
        'settings/team/index',
        'settings/team/invite',
        'settings/team/[membershipId]',
    ],
};

export type Access = keyof typeof ROUTES_BY_ACCESS;

/** Editors and the live session slide up; every other route slides in from the side. */
export function isPresentedFromBottom(routeName: string): boolean {
    return /(^|\/)(new|edit|trim|invite|log-work|active-horses)$|^record\/live$/.test(routeName);
}
