import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Language, Parser } from 'web-tree-sitter';

import { commandSchema, snapshotSchema } from '@/watch/messages';

const WATCH_DIRECTORY = path.join(__dirname, '../../targets/watch');
const swiftFileNames = readdirSync(WATCH_DIRECTORY).filter((name) => name.endsWith('.swift'));

let parser;

function parseFile(fileName) {
    return parser.parse(readFileSync(path.join(WATCH_DIRECTORY, fileName), 'utf8')).rootNode;
}

function getEnumCases(enumName) {
    return parseFile('Messages.swift')
        .namedChildren.find((node) => node.childForFieldName('name')?.text === enumName)
        .descendantsOfType('enum_entry')
        .map((entry) => entry.text.replace('case ', ''));
}

beforeAll(async () => {
    await Parser.init();
    const grammar = readFileSync(require.resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm'));
    parser = new Parser().setLanguage(await Language.load(grammar));
});

describe('Swift syntax', () => {
    it.each(swiftFileNames)('%s parses without errors', (fileName) => {
        expect(parseFile(fileName).toString()).not.toMatch(/\((ERROR|MISSING)/);
    });

    it('the parser reports invalid source', () => {
        expect(parser.parse('struct View { let = }').rootNode.hasError).toBe(true);
    });
});

describe('watch messages', () => {
    it.each([
        ['SnapshotKey', Object.keys(snapshotSchema.shape)],
        ['CommandKey', Object.keys(commandSchema.shape)],
        ['Phase', snapshotSchema.shape.phase.options],
        ['CommandAction', commandSchema.shape.action.options],
    ])('the Swift enum %s matches the TypeScript schema', (enumName, expectedCases) => {
        expect(getEnumCases(enumName)).toEqual(expectedCases);
    });
});

describe('HealthKit use', () => {
    it('builds no workout and queries no samples', () => {
        const identifiers = swiftFileNames
            .flatMap((fileName) =>
                parseFile(fileName).descendantsOfType(['simple_identifier', 'type_identifier']),
            )
            .map((node) => node.text);

        expect(
            identifiers.filter((name) => /WorkoutBuilder|^HK.*Query|^HKQuantity/.test(name)),
        ).toEqual([]);
    });
});
