import { type ApiClient, unwrapResponse } from './client';
import type { Report } from './types';

export const REPORT_IMAGE_FIELD = 'image';
/** Allows for an image of 1 to 2 MB on a slow mobile connection. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** `form` holds the PNG file in the field `REPORT_IMAGE_FIELD`. */
export async function uploadReportImage(
    api: ApiClient,
    { id, stableId }: Pick<Report, 'id' | 'stableId'>,
    form: FormData,
): Promise<void> {
    await unwrapResponse(
        api.PUT('/reports/{id}/image', {
            params: { path: { id }, query: { stableId } },
            // The generated type describes the file as a string. `bodySerializer` replaces it.
            body: { [REPORT_IMAGE_FIELD]: '' },
            bodySerializer: () => form,
            timeoutMs: UPLOAD_TIMEOUT_MS,
        }),
    );
}
