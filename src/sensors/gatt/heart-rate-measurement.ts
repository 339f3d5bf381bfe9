export interface HeartRateMeasurement {
    /** 0 when the sensor detects no beat. */
    bpm: number;
    /** `null` when the sensor does not support contact detection. */
    hasContact: boolean | null;
    energyKj: number | null;
    rrIntervalsMs: number[];
}

const FLAG_UINT16_BPM = 0x01;
const FLAG_CONTACT_DETECTED = 0x02;
const FLAG_CONTACT_SUPPORTED = 0x04;
const FLAG_ENERGY_PRESENT = 0x08;
const FLAG_RR_PRESENT = 0x10;
const RR_UNIT_MS = 1000 / 1024;

/** Above any equine heart rate; a higher reading is a sensor fault. */
const MAX_BPM = 300;

function readUint16(bytes: Uint8Array, offset: number): number {
    return bytes[offset] | (bytes[offset + 1] << 8);
}

/** Decodes a `2A37` notification. Returns `null` when `bytes` ends inside a field. */
export function decodeHeartRateMeasurement(bytes: Uint8Array): HeartRateMeasurement | null {
    const flags = bytes[0];
    const energyOffset = flags & FLAG_UINT16_BPM ? 3 : 2;
    const rrOffset = flags & FLAG_ENERGY_PRESENT ? energyOffset + 2 : energyOffset;
    const rrByteCount = flags & FLAG_RR_PRESENT ? bytes.length - rrOffset : 0;
    if (bytes.length < rrOffset || rrByteCount % 2 !== 0) {
        return null;
    }

    const rrIntervalsMs: number[] = [];
    for (let offset = rrOffset; offset < rrOffset + rrByteCount; offset += 2) {
        rrIntervalsMs.push(readUint16(bytes, offset) * RR_UNIT_MS);
    }
    return {
        bpm: flags & FLAG_UINT16_BPM ? readUint16(bytes, 1) : bytes[1],
        hasContact: flags & FLAG_CONTACT_SUPPORTED ? Boolean(flags & FLAG_CONTACT_DETECTED) : null,
        energyKj: flags & FLAG_ENERGY_PRESENT ? readUint16(bytes, energyOffset) : null,
        rrIntervalsMs,
    };
}

/** Returns the heart rate, or `null` for a gap: 0 bpm, an impossible value or reported loss of contact. */
export function getValidBpm({ bpm, hasContact }: HeartRateMeasurement): number | null {
    return bpm > 0 && bpm <= MAX_BPM && hasContact !== false ? bpm : null;
}
