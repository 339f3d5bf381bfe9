const PADDING_FACTOR = 1.25;

/** An axis domain centred on `values`. It spans at least `minSpan`, so that noise does not fill it. */
export function getValueDomain(values: number[], minSpan: number): [number, number] {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const span = Math.max((max - min) * PADDING_FACTOR, minSpan);
    return [Math.max(0, (min + max - span) / 2), (min + max + span) / 2];
}
