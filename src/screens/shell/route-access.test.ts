import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ROUTES_BY_ACCESS } from './route-access';

test('every route of the root stack has exactly one guard', () => {
    const routeNames = readdirSync(join(__dirname, '../../routes'), { recursive: true })
        .filter((path) => path.endsWith('.tsx'))
        .map((path) => path.replace(/\.tsx$/, '').replace(/^\(tabs\).*/, '(tabs)'))
        .filter((name) => name !== '_layout' && name !== '+not-found');

    expect(Object.values(ROUTES_BY_ACCESS).flat().sort()).toEqual([...new Set(routeNames)].sort());
});
