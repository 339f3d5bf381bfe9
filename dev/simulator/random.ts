import { xoroshiro128plus } from 'pure-rand';

const { cos, log, sqrt, PI } = Math;

/** The first outputs of adjacent seeds are correlated, so they are discarded. */
const WARM_UP_DRAW_COUNT = 32;
const UINT32_RANGE = 2 ** 32;

export interface Random {
    drawUniform(min: number, max: number): number;
    drawNormal(mean: number, standardDeviation: number): number;
    drawBoolean(probability: number): boolean;
    /** Creates an independent generator, so that one consumer's draws do not affect another's. */
    fork(): Random;
}

export function createRandom(seed: number): Random {
    const generator = xoroshiro128plus(seed);
    for (let index = 0; index < WARM_UP_DRAW_COUNT; index++) {
        generator.unsafeNext();
    }
    const drawUnit = (): number => (generator.unsafeNext() >>> 0) / UINT32_RANGE;

    return {
        drawUniform: (min, max) => min + (max - min) * drawUnit(),
        // Box-Muller transform.
        drawNormal: (mean, standardDeviation) =>
            mean + standardDeviation * sqrt(-2 * log(1 - drawUnit())) * cos(2 * PI * drawUnit()),
        drawBoolean: (probability) => drawUnit() < probability,
        fork: () => createRandom(generator.unsafeNext()),
    };
}
