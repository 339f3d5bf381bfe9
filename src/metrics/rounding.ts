/** Rounds to `decimalPlaces`. lodash's `round` formats strings, which is too slow per sample. */
export function roundTo(value: number, decimalPlaces: number): number;
export function roundTo(value: number | null, decimalPlaces: number): number | null;
export function roundTo(value: number | null, decimalPlaces: number): number | null {
    const scale = 10 ** decimalPlaces;
    return value === null ? null : Math.round(value * scale) / scale;
}
