import type { CapturedImage } from '../view-capture/types';

export interface TextFile {
    /** Includes the extension and contains no path separator. */
    fileName: string;
    mimeType: string;
    content: string;
}

/** Each method opens the share sheet and resolves when it closes, also when it is cancelled. */
export interface SharingService {
    shareTextFile(file: TextFile): Promise<void>;
    shareImage(image: CapturedImage, fileName: string): Promise<void>;
}
