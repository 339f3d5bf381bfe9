import type { Limb } from '@/metrics/types';

export type SensorType = 'hr' | 'motion';

/** The fields of a stable's sensor record that a connection needs. */
export interface PairedSensor {
    id: string;
    type: SensorType;
    model: string;
    serialNumber: string;
    /** `null` for a girth sensor. */
    limb: Limb | null;
}

/** A supported sensor, as far as its advertisement describes it. */
export interface AdvertisedSensor {
    deviceId: string;
    name: string | null;
    type: SensorType;
    model: string;
    /** `null` when the advertised name holds no serial number. */
    serialNumber: string | null;
}

/** What a short connection reads from a sensor. */
export interface SensorInspection {
    serialNumber: string;
    batteryPercent: number | null;
}

export interface LinkState {
    isConnected: boolean;
    batteryPercent: number | null;
}

export type BluetoothAvailability =
    'unknown' | 'unsupported' | 'permissionDenied' | 'off' | 'available';
