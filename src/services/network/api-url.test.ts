import { parseApiUrl } from './api-url';

describe('parseApiUrl', () => {
    it('removes surrounding spaces and trailing slashes', () => {
        expect(parseApiUrl(' https://example.com/api/ ')).toBe('https://example.com/api');
    });

    it.each([undefined, '', ' '])('names the variable when its value is %p', (value) => {
        expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL is not set');
    });

    it('refuses an address without a scheme', () => {
        expect(() => parseApiUrl('example.com:8000')).toThrow('must be an http or https URL');
    });
});
