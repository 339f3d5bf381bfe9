import { parse } from 'papaparse';

import { createCsvFile } from './csv';

function createContent(cell) {
    return createCsvFile('file', [['Notes', () => cell]], [null]).content;
}

function readCell(cell) {
    return parse(createContent(cell), { delimiter: ',' }).data[1][0];
}

test.each(['=1+1', '+Keen', '-2 kg', '@home', ' =1+1', '=1+1\nsecond line', '007', '3/4', '12:30'])(
    '%j is marked as text',
    (text) => expect(readCell(text)).toBe(`'${text}`),
);

test.each(['Keen, "very"\nkeen; sound', 'Étoile 流星 🐎', '600 in 35.8', '2027-01-10 06:04:00'])(
    '%j is unchanged',
    (text) => expect(readCell(text)).toBe(text),
);

test('a negative number stays a number', () => {
    expect(createContent(-3.5).split('\r\n')[1]).toBe('-3.5');
});

test('the file starts with a byte order mark', () => {
    expect(createContent('Étoile')[0]).toBe('\ufeff');
});
