import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import which from 'which';

export const SERVER_PYTHON = 'poetry -C server run python';

function exitWithMessage(message: string): never {
    console.error(message);
    process.exit(1);
}

function runServerPython(commandArguments: string): SpawnSyncReturns<string> {
    return spawnSync(`${SERVER_PYTHON} ${commandArguments}`, { shell: true, encoding: 'utf8' });
}

/** Exits with a one-line instruction when Poetry, the server's packages or PostgreSQL is missing. */
export function requireServerPrerequisites(): void {
    if (!which.sync('poetry', { nothrow: true })) {
        exitWithMessage('Poetry is missing: install it, then run `poetry -C server install`.');
    }

    const packageCheck = runServerPython('-c "import dev.app"');
    if (packageCheck.stderr.includes('ModuleNotFoundError')) {
        exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
    }

    const databaseCheck = runServerPython('-m dev.check_database');
    if (databaseCheck.status !== 0) {
        exitWithMessage(databaseCheck.stderr.trim());
    }
}
