import { spawnSync } from 'node:child_process';
import which from 'which';

export const SERVER_PYTHON = 'poetry -C server run python';

function exitWithMessage(message: string): never {
    console.error(message);
    process.exit(1);
}

/** Exits with a one-line instruction when Poetry, the server's packages or PostgreSQL is missing. */
export function requireServerPrerequisites(): void {
    if (!which.sync('poetry', { nothrow: true })) {
        exitWithMessage('Poetry is missing: install it, then run `poetry -C server install`.');
    }

    const packageCheck = spawnSync(`${SERVER_PYTHON} -c "import firstlot, fastapi"`, {
        shell: true,
    });
    if (packageCheck.status !== 0) {
        exitWithMessage("The server's packages are missing: run `poetry -C server install`.");
    }

    const databaseCheck = spawnSync(`${SERVER_PYTHON} -m dev.check_database`, {
        shell: true,
        encoding: 'utf8',
    });
    if (databaseCheck.status !== 0) {
        exitWithMessage(databaseCheck.stderr.trim());
    }
}
