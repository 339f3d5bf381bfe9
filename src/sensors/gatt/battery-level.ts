/** Decodes a `2A19` value to a percentage. Returns `null` for an empty or reserved value. */
export function decodeBatteryLevel(bytes: Uint8Array): number | null {
    return bytes.length > 0 && bytes[0] <= 100 ? bytes[0] : null;
}
