import noop from 'lodash/noop';
import { nanoid } from 'nanoid/non-secure';

import { createRecorder, type Recorder } from '@/recording/recorder';
import type { SessionOutbox } from '@/recording/types';
import { createDeviceDirectory } from '@/sensors/device-directory';
import { createSensorManager, type SensorManager } from '@/sensors/sensor-manager';
import type { Services } from '@/services';
import { createEmitter } from '@/services/emitter';
import type { LocationFix, LocationService } from '@/services/location/types';
import type { KeyValueStorage } from '@/services/storage/types';
import type { Unsubscribe } from '@/services/types';

import { createFakeBluetooth } from '../fakes/bluetooth';
import { FakeClock, type FakeClockOptions } from '../fakes/clock';
import { FAKE_KITS } from '../fakes/kits';
import { createOutputLog } from '../fakes/output-log';
import { createFakeLifecycle } from '../fakes/outputs';
import { createKitPeripherals } from '../fakes/peripherals';
import { createSettingsStore, type SensorSlot } from '../fakes/settings';

/** A phone whose sensors and receiver deliver only what is sent to them. */
export interface ReplayPhone {
    services: Pick<Services, 'bluetooth' | 'lifecycle' | 'location' | 'random' | 'storage'> & {
        clock: FakeClock;
    };
    sendNotification(slot: SensorSlot, payload: Uint8Array): void;
    sendFixes(fixes: LocationFix[]): void;
}

/** One run of the recorder on a `ReplayPhone`. */
export interface ReplayProcess extends ReplayPhone {
    sensorManager: SensorManager;
    recorder: Recorder;
}

function createLocationService(onFixes: LocationService['onFixes']): LocationService {
    const getPermission: LocationService['getPermission'] = async () => ({
        status: 'granted',
        isPrecise: true,
    });
    return {
        getPermission,
        requestPermission: getPermission,
        start: async () => noop(),
        stop: async () => noop(),
        onFixes,
        getCurrentFix: () => Promise.reject(new Error('A replay has no current fix')),
    };
}

export function createReplayPhone(
    storage: KeyValueStorage,
    clockOptions: FakeClockOptions,
): ReplayPhone {
    const clock = new FakeClock(clockOptions);
    const settings = createSettingsStore();
    const fixBatches = createEmitter<LocationFix[]>();
    const notifications = createEmitter<{ slot: SensorSlot; payload: Uint8Array }>();

    function streamSlot(slot: SensorSlot, listener: (payload: Uint8Array) => void): Unsubscribe {
        return notifications.subscribe((notification) => {
            if (notification.slot === slot) {
                listener(notification.payload);
            }
        });
    }

    const peripherals = createKitPeripherals(FAKE_KITS[0], {
        streamHeartRate: (listener) => streamSlot('girth', listener),
        streamMotion: (limb, _options, listener) => streamSlot(limb, listener),
    });
    // With known device ids, the sensors connect without the delay of a scan.
    const directory = createDeviceDirectory(storage);
    for (const { serialNumber, advertisement } of peripherals) {
        directory.saveDeviceId(serialNumber, advertisement.deviceId);
    }

    const services = {
        bluetooth: createFakeBluetooth(clock, settings, peripherals),
        clock,
        lifecycle: createFakeLifecycle(settings, createOutputLog()),
        location: createLocationService(fixBatches.subscribe),
        random: { createId: () => nanoid() },
        storage,
    };

    return {
        services,
        sendNotification: (slot, payload) => notifications.emit({ slot, payload }),
        sendFixes: fixBatches.emit,
    };
}

export function launchReplayProcess(
    storage: KeyValueStorage,
    outbox: SessionOutbox,
    clockOptions: FakeClockOptions,
): ReplayProcess {
    const phone = createReplayPhone(storage, clockOptions);
    const { services } = phone;
    const sensorManager = createSensorManager(services);
    const recorder = createRecorder({
        services,
        sensorManager,
        outbox,
        requiresGirthSensor: false,
    });
    return { ...phone, sensorManager, recorder };
}
