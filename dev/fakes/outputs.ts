import noop from 'lodash/noop';
import once from 'lodash/once';

import type { HapticsService } from '@/services/haptics/types';
import type { LifecycleService } from '@/services/lifecycle/types';
import type { SharingService } from '@/services/sharing/types';
import type { SpeechService } from '@/services/speech/types';
import type { ViewCaptureService } from '@/services/view-capture/types';

import { appendToLog, type OutputLogStore } from './output-log';
import { subscribeToSetting, type SettingsStore } from './settings';

const ONE_PIXEL_PNG_URI =
    'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export function createFakeSpeech(log: OutputLogStore): SpeechService {
    return { speak: (text) => appendToLog(log, 'spokenTexts', text), stop: noop };
}

export function createFakeHaptics(log: OutputLogStore): HapticsService {
    return {
        play: (feedback) => appendToLog(log, 'hapticFeedbacks', feedback),
        vibrate: (pulseCount) => appendToLog(log, 'vibrations', pulseCount),
    };
}

/** Logs each shared file, then passes it to `shareSheet` if there is one. */
export function createFakeSharing(
    log: OutputLogStore,
    shareSheet?: SharingService,
): SharingService {
    return {
        shareTextFile: async (file) => {
            appendToLog(log, 'sharedFiles', file);
            await shareSheet?.shareTextFile(file);
        },
        shareImage: async (image, fileName) => {
            appendToLog(log, 'sharedFiles', {
                fileName,
                mimeType: 'image/png',
                content: image.uri,
            });
            await shareSheet?.shareImage(image, fileName);
        },
    };
}

/** Captures every view as one pixel. Its images are data URIs. */
export function createFakeViewCapture(): ViewCaptureService {
    return {
        capture: async () => ({ uri: ONE_PIXEL_PNG_URI }),
        appendToForm: async (form, fieldName, image) => {
            const response = await fetch(image.uri);
            form.append(fieldName, await response.blob(), 'capture.png');
        },
    };
}

export function createFakeLifecycle(
    settings: SettingsStore,
    log: OutputLogStore,
): LifecycleService {
    const addKeepAwakeHolders = (count: number): void =>
        log.setState(({ keepAwakeCount }) => ({ keepAwakeCount: keepAwakeCount + count }));

    return {
        get platform() {
            return settings.getState().platform;
        },
        isForeground: () => settings.getState().isForeground,
        onForegroundChange: (listener) =>
            subscribeToSetting(settings, (state) => state.isForeground, listener),
        openSettings: async () => appendToLog(log, 'openedUrls', 'app-settings:'),
        openUrl: async (url) => appendToLog(log, 'openedUrls', url),
        keepAwake: () => {
            addKeepAwakeHolders(1);
            return once(() => addKeepAwakeHolders(-1));
        },
    };
}
