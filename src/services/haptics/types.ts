export type HapticFeedback = 'selection' | 'impact' | 'success' | 'warning' | 'error';

export interface HapticsService {
    /** Plays subtle feedback for a touch. */
    play(feedback: HapticFeedback): void;
    /** Runs the vibration motor `pulseCount` times, strongly enough to be felt in a pocket. */
    vibrate(pulseCount: number): void;
}
