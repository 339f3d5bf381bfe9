import type { Services } from '@/services';

/** What the dev entry takes from the browser or phone that it runs on. */
export interface DevHost extends Pick<
    Services,
    'storage' | 'secureStorage' | 'sharing' | 'viewCapture'
> {
    /** The machine that serves the bundle, and so also the dev server. */
    hostName: string;
    /** Ends the process without warning the app, and launches it again. */
    relaunch(): void;
}
