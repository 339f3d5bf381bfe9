import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { parseEventLog } from './event-log';
import { formatResult } from './format-result';
import { replayLog } from './replay-log';

async function runReplay(filePaths: string[]): Promise<void> {
    if (filePaths.length !== 1) {
        throw new Error('Usage: npm run --silent replay -- FILE');
    }
    // npm runs scripts in the repository root, and keeps the caller's directory in INIT_CWD.
    const text = await readFile(resolve(process.env.INIT_CWD ?? '.', filePaths[0]), 'utf8');
    const result = await replayLog(parseEventLog(text));
    console.log(JSON.stringify(formatResult(result)));
}

runReplay(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
});
