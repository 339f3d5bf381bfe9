import { nanoid } from 'nanoid/non-secure';

import type { Services } from '@/services';
import { createDeviceRealtime } from '@/services/realtime/device';

import type { HorseOptions } from '../simulator/horse';
import { createFakeWatchLink, type FakeWatchLink } from '../watch/fake-watch-link';
import { createFakeBilling } from './billing';
import { createFakeBluetooth, type FakeBluetooth } from './bluetooth';
import { FakeClock, type FakeClockOptions } from './clock';
import { FAKE_KITS } from './kits';
import { LiveHorse } from './live-horse';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork } from './network';
import { createOutputLog, type OutputLogStore } from './output-log';
import {
    createFakeHaptics,
    createFakeLifecycle,
    createFakeSharing,
    createFakeSpeech,
    createFakeViewCapture,
} from './outputs';
import { createKitPeripherals } from './peripherals';
import { createFakePush, type FakePush } from './push';
import { createFakeRealtime } from './realtime';
import { createSettingsStore, type FakeSettings, type SettingsStore } from './settings';
import { createFakeSecureStorage, createMemoryStorage, limitStorage } from './storage';

/** The horse of each kit in `FAKE_KITS`. The first peaks at 210 bpm in every gallop scenario. */
const HORSES: HorseOptions[] = [
    { seed: 1, profile: { maxHr: 210, restingHr: 33, fitnessFactor: 0.97, restingRmssdMs: 48 } },
    { seed: 2, profile: { maxHr: 218, restingHr: 38 } },
];
const PLACEHOLDER_API_URL = 'http://api.invalid';

type HostServices = Pick<Services, 'storage' | 'secureStorage' | 'sharing' | 'viewCapture'>;

export interface FakeServicesOptions extends FakeClockOptions, Partial<HostServices> {
    /** A real server. Without it or `fetch`, every request fails. */
    apiUrl?: string;
    /** Answers requests in place of a real server. */
    fetch?: typeof fetch;
    settings?: Partial<FakeSettings>;
}

export interface FakeServices extends Services {
    bluetooth: FakeBluetooth;
    clock: FakeClock;
    location: FakeLocation;
    push: FakePush;
    watchLink: FakeWatchLink;
    settings: SettingsStore;
    outputLog: OutputLogStore;
    /** One per kit. The phone rides on the first. Each stands until it is given a scenario. */
    horses: LiveHorse[];
}

async function refuseRequest(): Promise<never> {
    throw new TypeError('createFakeServices was given neither apiUrl nor fetch');
}

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
    const { apiUrl, storage = createMemoryStorage() } = options;
    const clock = new FakeClock(options);
    const settings = createSettingsStore(options.settings);
    const outputLog = createOutputLog();
    const horses = HORSES.map((horse) => new LiveHorse(clock, settings, horse));
    const peripherals = FAKE_KITS.flatMap((kit, index) => createKitPeripherals(kit, horses[index]));
    const sendRequest = options.fetch ?? (apiUrl ? fetch : refuseRequest);
    const network = createFakeNetwork(settings, apiUrl ?? PLACEHOLDER_API_URL, sendRequest);

    return {
        billing: createFakeBilling(settings),
        bluetooth: createFakeBluetooth(clock, settings, peripherals),
        clock,
        haptics: createFakeHaptics(outputLog),
        lifecycle: createFakeLifecycle(settings, outputLog),
        location: createFakeLocation(settings, horses[0]),
        network,
        push: createFakePush(settings, outputLog),
        random: { createId: () => nanoid() },
        realtime: apiUrl ? createDeviceRealtime(apiUrl) : createFakeRealtime(),
        secureStorage: options.secureStorage ?? createFakeSecureStorage(storage),
        sharing: createFakeSharing(outputLog, options.sharing),
        speech: createFakeSpeech(outputLog),
        storage: limitStorage(storage, () => settings.getState().isStorageFull),
        viewCapture: options.viewCapture ?? createFakeViewCapture(),
        watchLink: createFakeWatchLink(),
        settings,
        outputLog,
        horses,
    };
}
