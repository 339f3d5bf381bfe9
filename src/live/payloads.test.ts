import { readFileSync } from 'node:fs';

import range from 'lodash/range';

import { createLiveAnalyzer } from '@/metrics/live-analyzer';

import { buildProgress } from './payloads';

const serverLimits = JSON.parse(readFileSync('server/openapi.json', 'utf8')).components.schemas
    .LiveProgress.properties;

function buildLongProgress(length) {
    const items = range(length).map((index) => ({
        index,
        timeMs: index,
        lat: 0,
        lon: 0,
        speedMs: 0,
        gapCount: 0,
    }));
    return buildProgress({
        ...createLiveAnalyzer().getMetrics(0),
        trace: items,
        sectionals: items,
        furlongSectionals: items,
    });
}

describe.each([1, 250, 251, 600])('buildProgress with %d points and sectionals', (length) => {
    it.each(['trace', 'sectionals', 'furlongSectionals'])(
        "keeps %s within the server's limit",
        (field) => {
            expect(buildLongProgress(length)[field].length).toBeLessThanOrEqual(
                serverLimits[field].maxItems,
            );
        },
    );

    it('keeps the newest point', () => {
        expect(buildLongProgress(length).trace.at(-1).timeMs).toBe(length - 1);
    });
});
