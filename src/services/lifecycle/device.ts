import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';
import { AppState, Linking, Platform } from 'react-native';

import type { LifecycleService } from './types';

export function createDeviceLifecycle(): LifecycleService {
    return {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        // iOS is `inactive` behind a permission prompt, which still counts as the foreground.
        isForeground: () => AppState.currentState !== 'background',
        onForegroundChange: (listener) => {
            const subscription = AppState.addEventListener('change', (state) => {
                if (state !== 'inactive') listener(state === 'active');
            });
            return () => subscription.remove();
        },
        openSettings: () => Linking.openSettings(),
        openUrl: (url) => Linking.openURL(url),
        keepAwake: () => {
            const tag = uniqueId('firstlot-');
            // Both calls reject on Android when there is no activity, and so no screen to keep on.
            activateKeepAwakeAsync(tag).catch(noop);
            return () => void deactivateKeepAwake(tag).catch(noop);
        },
    };
}
