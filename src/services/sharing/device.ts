import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from './types';

export function createDeviceSharing(): SharingService {
    return {
        shareTextFile: async ({ fileName, mimeType, content }) => {
            const file = new File(Paths.cache, fileName);
            file.create({ overwrite: true });
            file.write(content);
            await shareAsync(file.uri, { mimeType });
        },
        shareImage: async (image, fileName) => {
            const file = new File(Paths.cache, fileName);
            await new File(image.uri).copy(file, { overwrite: true });
            await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
        },
    };
}
