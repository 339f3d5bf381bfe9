import { File } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureService } from './types';

export function createDeviceViewCapture(): ViewCaptureService {
    return {
        capture: async (view, { widthPx, heightPx }) => {
            // The library takes points and returns a path on iOS; pixels and a URI on Android.
            const isIos = Platform.OS === 'ios';
            const pixelsPerUnit = isIos ? PixelRatio.get() : 1;
            const location = await captureRef(view, {
                format: 'png',
                result: 'tmpfile',
                width: widthPx / pixelsPerUnit,
                height: heightPx / pixelsPerUnit,
            });
            return { uri: isIos ? `file://${location}` : location };
        },
        // Expo's fetch reads the bytes, name and type of a `File` part.
        appendToForm: async (form, fieldName, image) => form.append(fieldName, new File(image.uri)),
    };
}
