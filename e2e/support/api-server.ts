import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = join(__dirname, '../../server');

/** Runs the real server, on a database of its own, for the tests of the calling Jest file. */
export function setUpApiServer(environment: Record<string, string> = {}): { url: string } {
    const server = { url: '' };
    let child: ChildProcess;
    let exited: Promise<unknown>;

    beforeAll(async () => {
        child = spawn(
            'poetry',
            ['run', 'python', '-m', 'dev', '--port', '0', '--temporary-database'],
            {
                cwd: SERVER_DIRECTORY,
                env: { ...process.env, ...environment },
                stdio: ['ignore', 'pipe', 'inherit'],
            },
        );
        exited = once(child, 'exit');
        for await (const line of createInterface({ input: child.stdout })) {
            server.url = line.replace('Listening on ', '');
            child.stdout.resume();
            await fetch(`${server.url}/health`);
            return;
        }
        throw new Error('The server exited before it listened');
    });

    afterAll(async () => {
        // SIGTERM lets the server drop its database.
        child.kill('SIGTERM');
        await exited;
    });

    return server;
}
