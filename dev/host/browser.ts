import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '@/services/sharing/types';
import type { ViewCaptureService } from '@/services/view-capture/types';

import { createFakeViewCapture } from '../fakes/outputs';
import { createFakeSecureStorage } from '../fakes/storage';
import { loadBrowserStorage } from './browser-storage';
import type { DevHost } from './types';

function downloadFile(url: string, fileName: string): void {
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
}

const sharing: SharingService = {
    shareTextFile: async ({ fileName, mimeType, content }) =>
        downloadFile(URL.createObjectURL(new Blob([content], { type: mimeType })), fileName),
    shareImage: async (image, fileName) => downloadFile(image.uri, fileName),
};

/** The browser captures an SVG without its web fonts, and would set its labels in a serif. */
function addFallbackFont(): void {
    document.querySelectorAll<SVGElement>('svg text').forEach((label) => {
        label.style.fontFamily = `${label.getAttribute('font-family')}, sans-serif`;
    });
}

const viewCapture: ViewCaptureService = {
    ...createFakeViewCapture(),
    capture: async (view, { widthPx, heightPx }) => {
        addFallbackFont();
        return {
            uri: await captureRef(view, { result: 'data-uri', width: widthPx, height: heightPx }),
        };
    },
};

export async function loadBrowserHost(): Promise<DevHost> {
    const storage = await loadBrowserStorage();
    return {
        storage,
        secureStorage: createFakeSecureStorage(storage),
        sharing,
        viewCapture,
        hostName: window.location.hostname,
        relaunch: () => window.location.reload(),
    };
}
