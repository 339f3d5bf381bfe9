import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCaptureService } from './types';

const PNG_FILE = { format: 'png', result: 'tmpfile' } as const;

export function createDeviceViewCapture(): ViewCaptureService {
    return {
        capture: async (view, { widthPx, heightPx }) => {
            if (Platform.OS === 'android') {
                const options = { ...PNG_FILE, width: widthPx, height: heightPx };
                return { uri: await captureRef(view, options) };
            }
            // The default iOS method returns a blank image for a large view. This one cannot scale.
            const path = await captureRef(view, { ...PNG_FILE, useRenderInContext: true });
            return { uri: `file://${path}` };
        },
        // Expo's fetch reads the bytes, name and type of a `File` part.
        appendToForm: async (form, fieldName, image) => form.append(fieldName, new File(image.uri)),
    };
}
