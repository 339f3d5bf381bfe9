import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import type { SpeechService } from './types';

const LANGUAGE = 'en';

/** On iOS, only a playback session is audible when the phone is locked or silenced. */
async function activateAudioSession(): Promise<void> {
    // Android needs no session, and setting its audio mode turns the speakerphone on.
    if (Platform.OS !== 'ios') return;
    await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
    });
    await setIsAudioActiveAsync(true);
}

export function createDeviceSpeech(): SpeechService {
    let sessionActivation: Promise<void> | null = null;
    const pendingUtterances = new Set<symbol>();

    /** Other apps' audio stays lowered until the session is deactivated. */
    function releaseAudioSession(): void {
        if (sessionActivation === null || pendingUtterances.size > 0) return;
        sessionActivation = null;
        setIsAudioActiveAsync(false).catch(noop);
    }

    return {
        speak: (text) => {
            const utterance = Symbol(text);
            const finishUtterance = (): void => {
                pendingUtterances.delete(utterance);
                releaseAudioSession();
            };

            pendingUtterances.add(utterance);
            // Activation fails during a phone call, when the system silences speech anyway.
            sessionActivation ??= activateAudioSession().catch(noop);
            void sessionActivation.then(() => {
                if (!pendingUtterances.has(utterance)) return;
                Speech.speak(text, {
                    language: LANGUAGE,
                    useApplicationAudioSession: true,
                    onDone: finishUtterance,
                    onStopped: finishUtterance,
                    onError: finishUtterance,
                });
            });
        },
        stop: () => {
            pendingUtterances.clear();
            void Speech.stop().then(releaseAudioSession);
        },
    };
}
