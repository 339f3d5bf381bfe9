export interface SpeechService {
    /** Queues `text`. It is audible with the screen locked, and lowers other audio on iOS. */
    speak(text: string): void;
    /** Stops the current utterance and empties the queue. */
    stop(): void;
}
