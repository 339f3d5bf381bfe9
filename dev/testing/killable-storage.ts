import type { KeyValueStorage } from '@/services/storage/types';

import { createMemoryStorage } from '../fakes/storage';

/** Storage that behaves as if the process died between two writes. */
export interface KillableStorage extends KeyValueStorage {
    /** Lets `writeCount` more writes through. Every later write throws and changes nothing. */
    killAfter(writeCount: number): void;
    /** Allows writes again, and returns whether any was stopped. */
    restore(): boolean;
}

export function createKillableStorage(): KillableStorage {
    const storage = createMemoryStorage();
    let remainingWriteCount = Infinity;

    function guardWrite<Arguments extends unknown[]>(
        write: (...args: Arguments) => void,
    ): (...args: Arguments) => void {
        return (...args) => {
            remainingWriteCount -= 1;
            if (remainingWriteCount < 0) throw new Error('The process was killed');
            write(...args);
        };
    }

    return {
        open(name) {
            const store = storage.open(name);
            return { ...store, set: guardWrite(store.set), remove: guardWrite(store.remove) };
        },
        delete: guardWrite(storage.delete),
        killAfter(writeCount) {
            remainingWriteCount = writeCount;
        },
        restore() {
            const wasKilled = remainingWriteCount < 0;
            remainingWriteCount = Infinity;
            return wasKilled;
        },
    };
}
