import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import pick from 'lodash/pick';

import type { Phone } from './phone';

const ROUTES_DIRECTORY = join(__dirname, '../../src/routes');
const PARAM_PATTERN = /\[(\w+)\]/g;
/** The query parameters that select the record which a route shows. */
const QUERY_PARAM_NAMES: Record<string, string[]> = {
    '/record': ['horseId'],
    '/reports/new': ['horseId'],
    '/settings/sensors/edit': ['serialNumber', 'type', 'model'],
    '/settings/sensors/kit': ['kitId'],
};

export type RouteParams = Record<string, string>;

/** The pathname of every screen file in src/routes. */
export function listRoutes(): string[] {
    return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
        .map((path) => `/${path}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

/** Opens `route` with those of `params` that it reads. Fails if a guard refuses the route. */
export async function openScreen(phone: Phone, route: string, params: RouteParams): Promise<void> {
    const pathParamNames = [...route.matchAll(PARAM_PATTERN)].map(([, name]) => name);
    await phone.openRoute(route, pick(params, pathParamNames, QUERY_PARAM_NAMES[route] ?? []));
    const expectedPathname = route.replace(PARAM_PATTERN, (_, name) => params[name]);
    await expect(phone.page).toHaveURL(
        ({ pathname }) => decodeURIComponent(pathname) === expectedPathname,
    );
}
