import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Check } from './check';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Runs the server's Open-Meteo parser on each file in `directory`. */
export function validateWeather(directory: string): Check[] {
    const command = ['run', 'python', '-m', 'dev.validate_weather', path.resolve(directory)];
    const output = execFileSync('poetry', command, { cwd: SERVER_DIRECTORY, encoding: 'utf8' });
    return JSON.parse(output) as Check[];
}
