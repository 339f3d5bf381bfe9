import { createFileName } from './file-name';

test.each([
    ['2027 Harbour Light', '2027-Harbour-Light.csv'],
    ['2027 ../A/B\\C: "50%" #1?', '2027-A-B-C-50-1.csv'],
    ['2027 Étoile 流星', '2027-Étoile-流星.csv'],
    ['2027 A\n\u202eB', '2027-A-B.csv'],
])('%j becomes %j', (stem, expectedName) => {
    expect(createFileName(stem, 'csv')).toBe(expectedName);
});
