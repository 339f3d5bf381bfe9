import trim from 'lodash/trim';

/** Characters that a file system or a `file:` URI reserves, white space and invisible characters. */
const UNSAFE_CHARACTERS = /[\s\p{Cc}\p{Cf}<>:"/\\|?*#%&.[\]{}^`-]+/gu;

/** Replaces each run of unsafe characters in `stem` with a hyphen. */
export function createFileName(stem: string, extension: string): string {
    return `${trim(stem.replace(UNSAFE_CHARACTERS, '-'), '-')}.${extension}`;
}
