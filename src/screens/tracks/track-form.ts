import { z } from 'zod';

import { createNameSchema } from '@/account/schemas';
import type { Track, TrackInput } from '@/api/types';
import { i18n } from '@/locale';
import type { Coordinate } from '@/metrics/types';

const MAX_NAME_LENGTH = 40;
const DEFAULT_LENGTH_M = 1800;
const DEFAULT_HEADING_DEG = 90;

export interface TrackFormValues {
    name: string;
    surface: Track['surface'];
    shape: NonNullable<Track['outline']>['kind'] | 'none';
    lengthM: number;
    headingDeg: number;
    position: Coordinate | null;
    isDefault: boolean;
}

/** Validates the name, the only field that is typed. `takenNames` are the other tracks' names. */
export function createTrackSchema(
    takenNames: string[],
): z.ZodType<TrackFormValues, TrackFormValues> {
    const normalizedNames = new Set(takenNames.map((name) => name.toLowerCase()));
    return z.object({
        name: createNameSchema(i18n.t('tracks:editor.nameRequired'), MAX_NAME_LENGTH).refine(
            (name) => !normalizedNames.has(name.toLowerCase()),
            i18n.t('tracks:editor.nameTaken'),
        ),
        surface: z.custom<TrackFormValues['surface']>(),
        shape: z.custom<TrackFormValues['shape']>(),
        lengthM: z.number(),
        headingDeg: z.number(),
        position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
        isDefault: z.boolean(),
    });
}

export function getFormValues(track: Track | null, isDefault: boolean): TrackFormValues {
    const template = track?.outline?.kind === 'recorded' ? null : track?.outline;
    return {
        name: track?.name ?? '',
        surface: track?.surface ?? 'turf',
        shape: track ? (track.outline?.kind ?? 'none') : 'oval',
        lengthM: template?.lengthM ?? DEFAULT_LENGTH_M,
        headingDeg: template?.headingDeg ?? DEFAULT_HEADING_DEG,
        position:
            track && track.lat !== null && track.lon !== null
                ? { lat: track.lat, lon: track.lon }
                : null,
        isDefault,
    };
}

/** The `recorded` shape keeps the outline that `track` already has. */
export function getOutline(
    { shape, lengthM, headingDeg }: Pick<TrackFormValues, 'shape' | 'lengthM' | 'headingDeg'>,
    track: Track | null,
): Track['outline'] {
    if (shape === 'none') return null;
    return shape === 'recorded' ? (track?.outline ?? null) : { kind: shape, lengthM, headingDeg };
}

export function toTrackInput(values: TrackFormValues, track: Track | null): TrackInput {
    return {
        name: values.name,
        surface: values.surface,
        outline: getOutline(values, track),
        lat: values.position?.lat ?? null,
        lon: values.position?.lon ?? null,
    };
}
