import { strFromU8, strToU8 } from 'fflate';
import noop from 'lodash/noop';

import { LIMBS, type Limb } from '@/metrics/types';
import {
    BATTERY_LEVEL,
    HEART_RATE_MEASUREMENT,
    SERIAL_NUMBER,
} from '@/sensors/gatt/characteristics';
import type { Advertisement } from '@/services/bluetooth/types';
import type { Unsubscribe } from '@/services/types';

import type { FakeKit } from './kits';
import type { LiveHorse } from './live-horse';
import type { SensorSlot } from './settings';

const MOVESENSE_ADVERTISED_UUID = '0000fdf3-0000-1000-8000-00805f9b34fb';
const GSP_WRITE_UUID = '34800001-7185-4d5d-b431-630e7050e8f0';
const GSP_NOTIFY_UUID = '34800002-7185-4d5d-b431-630e7050e8f0';
const GSP_OPCODES = { subscribe: 0x01, unsubscribe: 0x02 };
const GSP_COMMAND_RESPONSE = 0x01;
const IMU_PATH_PATTERN = /^\/Meas\/IMU6\/(13|26|52|104|208|416|833|1666)\0$/;
const BATTERY_PERCENTS: Record<SensorSlot, number> = { girth: 90, LF: 82, RF: 77, LH: 64, RH: 71 };

type Listener = (value: Uint8Array) => void;
type SensorStreams = Pick<LiveHorse, 'streamHeartRate' | 'streamMotion'>;

/** A GATT server that accepts one connection. Characteristics are keyed by their UUID. */
export interface FakePeripheral {
    slot: SensorSlot;
    serialNumber: string;
    advertisement: Advertisement;
    maxMtu: number;
    readable: Record<string, Uint8Array | undefined>;
    writable: Record<string, Listener | undefined>;
    notifying: Record<string, ((listener: Listener) => Unsubscribe) | undefined>;
}

function describeSensor(
    kit: FakeKit,
    slot: SensorSlot,
    model: string,
    serviceUuids: string[],
): Pick<FakePeripheral, 'slot' | 'serialNumber' | 'advertisement' | 'readable'> {
    const serialNumber = kit.serialNumbers[slot];
    const name = `${model} ${serialNumber}`;
    return {
        slot,
        serialNumber,
        advertisement: { deviceId: `device-${serialNumber}`, name, serviceUuids, rssi: -60 },
        readable: {
            [BATTERY_LEVEL.uuid]: Uint8Array.of(BATTERY_PERCENTS[slot]),
            [SERIAL_NUMBER.uuid]: strToU8(serialNumber),
        },
    };
}

function createPolarH10(kit: FakeKit, horse: SensorStreams): FakePeripheral {
    return {
        ...describeSensor(kit, 'girth', 'Polar H10', [HEART_RATE_MEASUREMENT.serviceUuid]),
        maxMtu: 232,
        writable: {},
        notifying: { [HEART_RATE_MEASUREMENT.uuid]: (listener) => horse.streamHeartRate(listener) },
    };
}

function createMovesense(kit: FakeKit, horse: SensorStreams, limb: Limb): FakePeripheral {
    const streams = new Map<number, Unsubscribe>();
    let notify: Listener = noop;

    /** Returns the HTTP status of the response. */
    function runCommand(opcode: number, reference: number, path: string): number {
        if (opcode === GSP_OPCODES.unsubscribe) {
            streams.get(reference)?.();
            return streams.delete(reference) ? 200 : 404;
        }
        if (opcode !== GSP_OPCODES.subscribe || reference === 0) return 400;
        if (streams.has(reference)) return 409;

        const sampleRateHz = Number(path.match(IMU_PATH_PATTERN)?.[1]);
        if (Number.isNaN(sampleRateHz)) return 404;
        const options = { sampleRateHz, reference };
        streams.set(
            reference,
            horse.streamMotion(limb, options, (payload) => notify(payload)),
        );
        return 200;
    }

    function handleCommand(command: Uint8Array): void {
        const [opcode, reference] = command;
        const status = runCommand(opcode, reference, strFromU8(command.subarray(2)));
        notify(Uint8Array.of(GSP_COMMAND_RESPONSE, reference, status & 0xff, status >> 8));
    }

    function enableNotifications(listener: Listener): Unsubscribe {
        notify = listener;
        return () => {
            notify = noop;
            streams.forEach((stopStream) => stopStream());
            streams.clear();
        };
    }

    // Like the real sensor, it advertises the heart rate service and not the GSP service.
    const serviceUuids = [MOVESENSE_ADVERTISED_UUID, HEART_RATE_MEASUREMENT.serviceUuid];
    return {
        ...describeSensor(kit, limb, 'Movesense', serviceUuids),
        maxMtu: 161,
        writable: { [GSP_WRITE_UUID]: handleCommand },
        notifying: { [GSP_NOTIFY_UUID]: enableNotifications },
    };
}

export function createKitPeripherals(kit: FakeKit, horse: SensorStreams): FakePeripheral[] {
    return [createPolarH10(kit, horse), ...LIMBS.map((limb) => createMovesense(kit, horse, limb))];
}
