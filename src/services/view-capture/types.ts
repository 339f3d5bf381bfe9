import type { View } from 'react-native';

/** A PNG image in temporary storage. */
export interface CapturedImage {
    uri: string;
}

export interface ViewCaptureService {
    /** Captures `view`, which needs `collapsable={false}`, at `size`, or on iOS at screen density. */
    capture(view: View, size: { widthPx: number; heightPx: number }): Promise<CapturedImage>;
    /** Adds `image` to a multipart body as the file field `fieldName`. */
    appendToForm(form: FormData, fieldName: string, image: CapturedImage): Promise<void>;
}
