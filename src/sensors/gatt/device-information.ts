const FIRST_PRINTABLE_ASCII = 0x20;
const LAST_PRINTABLE_ASCII = 0x7e;

/**
 * Decodes a Device Information string, such as `2A24` or `2A25`, up to its NUL padding.
 * Returns `null` when it is blank or is not printable ASCII, as some sensors send raw bytes.
 */
export function decodeDeviceInformation(bytes: Uint8Array): string | null {
    const terminatorIndex = bytes.indexOf(0);
    const characters = terminatorIndex === -1 ? bytes : bytes.subarray(0, terminatorIndex);
    if (characters.some((code) => code < FIRST_PRINTABLE_ASCII || code > LAST_PRINTABLE_ASCII)) {
        return null;
    }
    return String.fromCharCode(...characters).trim() || null;
}
