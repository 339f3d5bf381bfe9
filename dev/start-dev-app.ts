import { registerApp } from '@/register-app';
import { parseApiUrl } from '@/services/network/api-url';

import { startClockDriver } from './controls/clock-driver';
import { createDevControls } from './controls/create-controls';
import { createDevStateStore, persistStore } from './controls/dev-state';
import { createScenarioRunner } from './controls/scenario-runner';
import { createFakeServices } from './fakes';
import type { DevHost } from './host/types';
import { Workbench } from './panel/workbench';

const DEFAULT_API_PORT = 8000;

/** Starts the app on the fakes, and publishes their controls as `globalThis.firstlotDev`. */
export function startDevApp({ hostName, relaunch, ...hostServices }: DevHost): void {
    const defaultApiUrl = `http://${hostName}:${DEFAULT_API_PORT}`;
    const services = createFakeServices({
        ...hostServices,
        apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL || defaultApiUrl),
        timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    const devState = createDevStateStore();
    persistStore(services.settings, hostServices.storage.open('dev-settings'));
    persistStore(devState, hostServices.storage.open('dev-state'));
    services.settings.setState({ isForeground: true });

    const clockDriver = startClockDriver(services, devState);
    const scenarioRunner = createScenarioRunner(services, devState);
    const runtime = registerApp(services, Workbench);
    scenarioRunner.followRecorder(runtime.recorder.store);
    globalThis.firstlotDev = createDevControls({
        services,
        runtime,
        devState,
        clockDriver,
        relaunch,
    });
}
