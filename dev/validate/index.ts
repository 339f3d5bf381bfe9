import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Check } from './check';
import { validateRaces } from './races';
import { validateRrIntervals } from './rr-intervals';
import { validateRealStrides } from './strides-real';
import { validateSimulatedStrides } from './strides-simulated';
import { validateWeather } from './weather';

interface DataSet {
    directoryName: string;
    /** Recognises the data set's files when the argument is the data set's own directory. */
    filePattern: RegExp;
    validate(directory: string): Check[];
}

const DATA_SETS: DataSet[] = [
    { directoryName: 'tpd_race_gps', filePattern: /^Race/, validate: validateRaces },
    { directoryName: 'horse_polar_rr', filePattern: /^HR_/, validate: validateRrIntervals },
    {
        directoryName: 'horse_limb_strides',
        filePattern: /-results\.csv$/,
        validate: validateRealStrides,
    },
    { directoryName: 'open_meteo', filePattern: /^(forecast|archive)_/, validate: validateWeather },
];

function findDirectory(root: string, { directoryName, filePattern }: DataSet): string | null {
    if (existsSync(path.join(root, directoryName))) {
        return path.join(root, directoryName);
    }
    return readdirSync(root).some((name) => filePattern.test(name)) ? root : null;
}

function printChecks(title: string, checks: Check[]): void {
    const nameWidth = Math.max(...checks.map(({ name }) => name.length));
    const measuredWidth = Math.max(...checks.map(({ measured }) => measured.length));
    console.log(`\n${title}`);
    for (const { name, measured, target, isPassed } of checks) {
        const status = isPassed ? (target ? 'pass' : '') : 'FAIL';
        const cells = [status.padEnd(4), name.padEnd(nameWidth), measured.padEnd(measuredWidth)];
        console.log(`  ${[...cells, target].join('  ')}`.trimEnd());
    }
}

function runDataSet(dataSet: DataSet, directory: string): Check[] {
    try {
        return dataSet.validate(directory);
    } catch (error) {
        const measured = String(error).replace(/\s+/g, ' ').slice(0, 200);
        return [{ name: 'Input files', measured, target: 'readable', isPassed: false }];
    }
}

/** Returns the exit code: 1 for a missed criterion, 2 for a wrong argument. */
async function runValidation(directoryArgument: string | undefined): Promise<number> {
    // npm runs scripts in the repository root, and keeps the caller's directory in INIT_CWD.
    const root = directoryArgument && path.resolve(process.env.INIT_CWD ?? '.', directoryArgument);
    if (!root || !statSync(root, { throwIfNoEntry: false })?.isDirectory()) {
        console.error('Usage: npm run validate -- DIRECTORY (an existing directory of data sets)');
        return 2;
    }
    const checks: Check[] = [];
    for (const dataSet of DATA_SETS) {
        const directory = findDirectory(root, dataSet);
        if (directory) {
            const results = runDataSet(dataSet, directory);
            printChecks(dataSet.directoryName, results);
            checks.push(...results);
        } else {
            console.log(`\n${dataSet.directoryName}\n  skipped: not in ${root}`);
        }
    }
    if (checks.length === 0) {
        console.error(`\n${root} holds none of the data sets.`);
        return 2;
    }
    const simulated = await validateSimulatedStrides();
    printChecks('simulated strides', simulated);
    const failureCount = [...checks, ...simulated].filter(({ isPassed }) => !isPassed).length;
    console.log(failureCount > 0 ? `\nCriteria missed: ${failureCount}` : '\nAll criteria met.');
    return failureCount > 0 ? 1 : 0;
}

void runValidation(process.argv[2]).then((exitCode) => {
    process.exitCode = exitCode;
});
