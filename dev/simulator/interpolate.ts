/** Points `[x, y]` in increasing order of `x`. */
export type Curve = readonly (readonly [number, number])[];

/** Interpolates `curve` linearly, and holds its end values outside its range. */
export function interpolateCurve(curve: Curve, x: number): number {
    let upperIndex = 0;
    while (upperIndex < curve.length && curve[upperIndex][0] <= x) upperIndex += 1;
    if (upperIndex === 0) return curve[0][1];
    if (upperIndex === curve.length) return curve[upperIndex - 1][1];

    const lower = curve[upperIndex - 1];
    const upper = curve[upperIndex];
    return lower[1] + ((upper[1] - lower[1]) * (x - lower[0])) / (upper[0] - lower[0]);
}
