import type { MotionBlock } from '@/metrics/strides';
import type { Advertisement, BluetoothConnection } from '@/services/bluetooth/types';
import type { Unsubscribe } from '@/services/types';

export interface MotionListener {
    /** The phone's monotonic clock, on which blocks are timed. */
    getTimeMs(): number;
    onBlock(block: MotionBlock): void;
}

/** Everything specific to one model of fetlock sensor. */
export interface MotionDriver {
    model: string;
    /** A scan filtered by these services finds the sensor. */
    advertisedServiceUuids: string[];
    /** The MTU to request when connecting. */
    requestedMtu: number;
    matchesAdvertisement(advertisement: Advertisement): boolean;
    getSerialNumber(advertisement: Advertisement): string | null;
    /**
     * Resolves once the sensor streams, with the function that stops listening. Rejects when the
     * connection or the sensor cannot stream. The caller applies the timeout.
     */
    startStream(connection: BluetoothConnection, listener: MotionListener): Promise<Unsubscribe>;
}
