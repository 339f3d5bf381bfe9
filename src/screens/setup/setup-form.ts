import { z } from 'zod';

import { createNameSchema } from '@/account/schemas';
import type { Stable } from '@/api/types';
import { i18n } from '@/locale';

const AUSTRALIA_UTC_OFFSETS = { minMinutes: 480, maxMinutes: 660 };
const UK_UTC_OFFSETS = { minMinutes: 0, maxMinutes: 60 };

export const setupSchema = z.object({
    name: createNameSchema(i18n.t('setup:nameRequired')),
    country: z.enum(['AU', 'UK', 'other']),
    units: z.enum(['metric', 'imperial']),
    defaultTrack: z.object({
        name: createNameSchema(i18n.t('setup:trackNameRequired')),
        surface: z.enum(['turf', 'dirt', 'synthetic', 'sand']),
    }),
});

/** Preselects the country and its units from the phone's time zone. */
export function getDefaultSetupValues(utcOffsetMinutes: number): z.infer<typeof setupSchema> {
    const country = guessCountry(utcOffsetMinutes);
    return {
        name: '',
        country,
        units: country === 'UK' ? 'imperial' : 'metric',
        defaultTrack: { name: i18n.t('setup:defaultTrackName'), surface: 'turf' },
    };
}

function guessCountry(utcOffsetMinutes: number): Stable['country'] {
    const isWithin = ({ minMinutes, maxMinutes }: typeof UK_UTC_OFFSETS): boolean =>
        utcOffsetMinutes >= minMinutes && utcOffsetMinutes <= maxMinutes;
    if (isWithin(AUSTRALIA_UTC_OFFSETS)) {
        return 'AU';
    }
    return isWithin(UK_UTC_OFFSETS) ? 'UK' : 'other';
}
