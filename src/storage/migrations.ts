import type { KeyValueStorage } from '@/services/storage/types';

import { readJson, writeJson, writeJsonIfPossible } from './json';

/** Converts the stored data by one version. It runs again after a crash, so it must be idempotent. */
export type Migration = (storage: KeyValueStorage) => void;

/** The migration at index `n` converts format version `n + 1` to `n + 2`. Append only. */
const MIGRATIONS: Migration[] = [];

const STORE_NAME = 'format';
const VERSION_KEY = 'version';

/** Brings the stored data to the current format. Call it before anything else reads `storage`. */
export function migrateStorage(storage: KeyValueStorage, migrations = MIGRATIONS): void {
    const store = storage.open(STORE_NAME);
    const currentVersion = migrations.length + 1;
    const storedVersion = readJson<number>(store, VERSION_KEY);

    if (storedVersion === null) {
        writeJsonIfPossible(store, VERSION_KEY, currentVersion);
        return;
    }
    if (storedVersion > currentVersion) {
        throw new Error(
            `Storage format version ${storedVersion} is newer than this app's version ${currentVersion}`,
        );
    }
    for (let version = storedVersion; version < currentVersion; version += 1) {
        migrations[version - 1](storage);
        writeJson(store, VERSION_KEY, version + 1);
    }
}
