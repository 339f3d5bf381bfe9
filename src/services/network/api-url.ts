const HTTP_URL = /^https?:\/\/[^\s/?#]+(\/[^\s?#]*)?$/;

/** Validates the value of `EXPO_PUBLIC_API_URL` and removes trailing slashes. */
export function parseApiUrl(value: string | undefined): string {
    const apiUrl = value?.trim();
    if (!apiUrl) {
        throw new Error(
            "EXPO_PUBLIC_API_URL is not set. Set it to the server's URL; see docs/phone.md.",
        );
    }
    if (!HTTP_URL.test(apiUrl)) {
        throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, but is "${apiUrl}".`);
    }
    return apiUrl.replace(/\/+$/, '');
}
