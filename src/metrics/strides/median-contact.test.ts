import { getMedianContactMs } from './median-contact';

test('interpolates between contact times one sample apart', () => {
    expect(getMedianContactMs([77, 77, 77, 86.6])).toBeCloseTo(79.4);
});

test('gives an outlier no more weight than a value one sample away', () => {
    const contactsMs = Array(20).fill(80);

    expect(getMedianContactMs([...contactsMs, 900])).toBeCloseTo(80.5);
});
