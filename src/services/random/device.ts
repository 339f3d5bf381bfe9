import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

import type { RandomService } from './types';

const ID_LENGTH = 21;

export function createDeviceRandom(): RandomService {
    // Hermes has no `crypto.getRandomValues`, which is nanoid's default source.
    const generateId = customRandom(urlAlphabet, ID_LENGTH, (byteCount) =>
        getRandomValues(new Uint8Array(byteCount)),
    );
    return { createId: () => generateId() };
}
