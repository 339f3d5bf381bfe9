/** `npm run dev`: starts the server's dev entry, seeds an empty database and serves the app's dev entry. */
import concurrently from 'concurrently';

import { requireServerPrerequisites, SERVER_PYTHON } from './prerequisites';

const API_HOST = process.env.API_HOST ?? '127.0.0.1';
const API_PORT = 8000;
const API_ADDRESS = `127.0.0.1:${API_PORT}`;

requireServerPrerequisites();

const { result } = concurrently(
    [
        {
            name: 'server',
            command: `${SERVER_PYTHON} -m dev --host ${API_HOST} --port ${API_PORT} --reload`,
        },
        {
            name: 'seed',
            command: `wait-on --timeout 60s http-get://${API_ADDRESS}/health && tsx dev/seed/index.ts --if-empty --url http://${API_ADDRESS}`,
        },
        { name: 'app', command: 'expo start dev --dev-client --scheme firstlot' },
    ],
    { killOthersOn: ['failure'], prefixColors: 'auto' },
);

result.catch(() => {
    process.exitCode = 1;
});
