import '@expo/metro-runtime';

import { i18n } from '@/locale';
import { registerApp } from '@/register-app';
import { createDeviceBilling } from '@/services/billing/device';
import { createDeviceBluetooth } from '@/services/bluetooth/device';
import { createDeviceClock } from '@/services/clock/device';
import { createDeviceHaptics } from '@/services/haptics/device';
import { createDeviceLifecycle } from '@/services/lifecycle/device';
import { createDeviceLocation } from '@/services/location/device';
import { parseApiUrl } from '@/services/network/api-url';
import { createDeviceNetwork } from '@/services/network/device';
import { createDevicePush } from '@/services/push/device';
import { createDeviceRandom } from '@/services/random/device';
import { createDeviceRealtime } from '@/services/realtime/device';
import { createDeviceSecureStorage } from '@/services/secure-storage/device';
import { createDeviceSharing } from '@/services/sharing/device';
import { createDeviceSpeech } from '@/services/speech/device';
import { createDeviceStorage } from '@/services/storage/device';
import { createDeviceViewCapture } from '@/services/view-capture/device';
import { createDeviceWatchLink } from '@/services/watch-link/device';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
const lifecycle = createDeviceLifecycle();
const storage = createDeviceStorage();

registerApp({
    billing: createDeviceBilling(),
    bluetooth: createDeviceBluetooth(storage.open('bluetooth-permission')),
    clock: createDeviceClock(lifecycle),
    haptics: createDeviceHaptics(),
    lifecycle,
    location: createDeviceLocation(),
    network: createDeviceNetwork(apiUrl),
    push: createDevicePush(i18n.t('device:notificationChannel')),
    random: createDeviceRandom(),
    realtime: createDeviceRealtime(apiUrl),
    secureStorage: createDeviceSecureStorage(),
    sharing: createDeviceSharing(),
    speech: createDeviceSpeech(),
    storage,
    viewCapture: createDeviceViewCapture(),
    watchLink: createDeviceWatchLink(),
});
