/** `npm run check:export`: exports the iOS and Android bundles and fails when one holds development code. */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|bench)\/|\.test\.tsx?$/;
const APP_SOURCE = /^\/?src\//;

function readSources(platform: string): string[] {
    const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    return readdirSync(bundleDirectory)
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap((fileName) => {
            const sourceMap = readFileSync(path.join(bundleDirectory, fileName), 'utf8');
            return (JSON.parse(sourceMap) as { sources: string[] }).sources;
        });
}

function checkBundle(platform: string): void {
    const sources = readSources(platform);
    const appSourceCount = sources.filter((source) => APP_SOURCE.test(source)).length;
    if (appSourceCount === 0) {
        throw new Error(`The ${platform} source map lists no path that matches ${APP_SOURCE}.`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
    if (developmentSources.length > 0) {
        throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
    }
    console.log(`${platform}: ${appSourceCount} modules from src/, none from dev/.`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Hermes' compiler has no build for Linux on Arm.
const bytecodeArguments =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync('expo', ['export', ...platformArguments, ...bytecodeArguments, '--source-maps'], {
    stdio: 'inherit',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
});
PLATFORMS.forEach(checkBundle);
