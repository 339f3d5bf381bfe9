import type { Unsubscribe } from '../types';

export type PlatformName = 'ios' | 'android';

export interface LifecycleService {
    readonly platform: PlatformName;
    isForeground(): boolean;
    onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
    /** Opens the app's page in the system settings. */
    openSettings(): Promise<void>;
    openUrl(url: string): Promise<void>;
    /** Keeps the screen on until the returned function is called. Holders are independent. */
    keepAwake(): Unsubscribe;
}
