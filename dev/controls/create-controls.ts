import { router } from 'expo-router';

import { parseRaceFile } from '../validate/race-file';
import type { ClockDriver } from './clock-driver';
import { createLogPlayer } from './log-player';
import type { DevControls } from './types';

interface DevControlsOptions extends Pick<DevControls, 'services' | 'runtime' | 'devState'> {
    clockDriver: ClockDriver;
    relaunch(): void;
}

export function createDevControls(options: DevControlsOptions): DevControls {
    const { services, runtime, devState, clockDriver, relaunch } = options;
    const logPlayer = createLogPlayer({ services, devState, recorder: runtime.recorder, relaunch });

    return {
        services,
        runtime,
        devState,
        configure: (settings) => services.settings.setState(settings),
        getOutputLog: () => services.outputLog.getState(),
        advanceClock: clockDriver.advance,
        setDate: (isoTime) => {
            const wallTimeMs = Date.parse(isoTime);
            if (Number.isNaN(wallTimeMs)) throw new Error(`isoTime is not ISO 8601: "${isoTime}"`);
            clockDriver.setWallTime(wallTimeMs);
        },
        signIn: async (email, password) => {
            if (runtime.account.store.getState().user !== null) await runtime.account.signOut();
            await runtime.account.signIn({ email, password });
            await runtime.stables.store.getState().current?.syncEngine.syncNow();
        },
        openRoute: (href) => router.push(href),
        loadRace: (text, runnerIndex = 0) => {
            const raceRunner = parseRaceFile(text).at(runnerIndex);
            if (!raceRunner?.points.slice(1).some((point) => point.speedMs > 0)) {
                throw new Error(`The race file has no moving runner at index ${runnerIndex}`);
            }
            devState.setState({ raceRunner });
        },
        playEventLog: logPlayer.play,
        clearPlayback: () => {
            logPlayer.stop();
            devState.setState({ raceRunner: null });
        },
        killApp: relaunch,
    };
}
