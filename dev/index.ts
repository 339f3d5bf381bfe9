import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { loadBrowserHost } from './host/browser';
import { createPhoneHost } from './host/phone';
import { startDevApp } from './start-dev-app';

// A phone must register its root component synchronously; IndexedDB can be read only asynchronously.
if (Platform.OS === 'web') {
    void loadBrowserHost().then(startDevApp);
} else {
    startDevApp(createPhoneHost());
}
