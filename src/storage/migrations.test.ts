import { createMemoryStorage } from '@dev/fakes/storage';

import { migrateStorage } from './migrations';

function createStorageOfVersion1() {
    const storage = createMemoryStorage();
    migrateStorage(storage, []);
    return storage;
}

test('a new installation runs no migration', () => {
    const migration = jest.fn();

    migrateStorage(createMemoryStorage(), [migration]);

    expect(migration).not.toHaveBeenCalled();
});

test('runs each outstanding migration once, in order', () => {
    const storage = createStorageOfVersion1();
    const calls = [];
    const migrations = [() => calls.push('first'), () => calls.push('second')];

    migrateStorage(storage, migrations);
    migrateStorage(storage, migrations);

    expect(calls).toEqual(['first', 'second']);
});

test('resumes at the migration that failed', () => {
    const storage = createStorageOfVersion1();
    const first = jest.fn();
    const second = jest.fn().mockImplementationOnce(() => {
        throw new Error('killed');
    });
    expect(() => migrateStorage(storage, [first, second])).toThrow('killed');

    migrateStorage(storage, [first, second]);

    expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 2]);
});

test('refuses data of a newer format', () => {
    const storage = createMemoryStorage();
    migrateStorage(storage, [jest.fn()]);

    expect(() => migrateStorage(storage, [])).toThrow('version 2 is newer');
});
