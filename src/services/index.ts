import type { BillingService } from './billing/types';
import type { BluetoothTransport } from './bluetooth/types';
import type { Clock } from './clock/types';
import type { HapticsService } from './haptics/types';
import type { LifecycleService } from './lifecycle/types';
import type { LocationService } from './location/types';
import type { NetworkService } from './network/types';
import type { PushService } from './push/types';
import type { RandomService } from './random/types';
import type { RealtimeService } from './realtime/types';
import type { SecureStorage } from './secure-storage/types';
import type { SharingService } from './sharing/types';
import type { SpeechService } from './speech/types';
import type { KeyValueStorage } from './storage/types';
import type { ViewCaptureService } from './view-capture/types';
import type { WatchLink } from './watch-link/types';

/** Every platform dependency of the app. The entry point passes one to `registerApp`. */
export interface Services {
    billing: BillingService;
    bluetooth: BluetoothTransport;
    clock: Clock;
    haptics: HapticsService;
    lifecycle: LifecycleService;
    location: LocationService;
    network: NetworkService;
    push: PushService;
    random: RandomService;
    realtime: RealtimeService;
    secureStorage: SecureStorage;
    sharing: SharingService;
    speech: SpeechService;
    storage: KeyValueStorage;
    viewCapture: ViewCaptureService;
    watchLink: WatchLink;
}
