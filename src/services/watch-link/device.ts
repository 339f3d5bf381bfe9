import noop from 'lodash/noop';
import { Platform } from 'react-native';
import {
    sendMessage,
    updateApplicationContext,
    watchEvents,
} from 'react-native-watch-connectivity';

import type { WatchLink } from './types';

export function createDeviceWatchLink(): WatchLink {
    // The library has no Android implementation, and package.json excludes it from autolinking.
    if (Platform.OS !== 'ios')
        return { sendMessage: noop, updateContext: noop, onMessage: () => noop };

    return {
        // An unreachable watch is the usual case, so the error is dropped with the message.
        sendMessage: (payload) => sendMessage(payload, noop, noop),
        updateContext: updateApplicationContext,
        onMessage: (listener) =>
            watchEvents.on('message', (message, reply) => listener(message, reply ?? noop)),
    };
}
