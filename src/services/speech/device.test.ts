import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeech } from './device';

jest.mock('expo-audio', () => ({
    setAudioModeAsync: jest.fn(async () => {}),
    setIsAudioActiveAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));
jest.mock('react-native', () => ({ Platform: {} }));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(() => {
    jest.clearAllMocks();
    Platform.OS = 'ios';
});

describe('createDeviceSpeech', () => {
    it('holds the audio session until the last queued utterance ends', async () => {
        const speech = createDeviceSpeech();
        speech.speak('twelve four');
        speech.speak('eleven nine');
        await flushPromises();
        const [first, second] = Speech.speak.mock.calls.map(([, options]) => options);

        first.onDone();
        expect(setIsAudioActiveAsync.mock.calls).toEqual([[true]]);
        second.onDone();
        expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
    });

    it('speaks on Android without changing the audio mode', async () => {
        Platform.OS = 'android';

        createDeviceSpeech().speak('twelve four');
        await flushPromises();

        expect(Speech.speak).toHaveBeenCalledTimes(1);
        expect(setAudioModeAsync).not.toHaveBeenCalled();
    });

    it('drops an utterance that is stopped while the session activates', async () => {
        const speech = createDeviceSpeech();

        speech.speak('twelve four');
        speech.stop();
        await flushPromises();

        expect(Speech.speak).not.toHaveBeenCalled();
    });
});
