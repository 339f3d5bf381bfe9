import { z } from 'zod';

import { createNameSchema, MAX_HORSE_NAME_LENGTH } from '@/account/schemas';
import type { Horse, Stable } from '@/api/types';
import { i18n } from '@/locale';

// This limit is the server's.
const MIN_FOAL_YEAR = 1970;

export interface HorseFormValues extends Pick<
    Horse,
    | 'name'
    | 'foalingHemisphere'
    | 'sex'
    | 'colour'
    | 'notes'
    | 'isResting'
    | 'ownerIds'
    | 'riderIds'
> {
    foalYear: string;
}

export type HorseFormOutput = Omit<HorseFormValues, 'foalYear'> & Pick<Horse, 'foalYear'>;

function collapseSpaces(name: string): string {
    return name.trim().replace(/\s+/g, ' ');
}

/** Matches the server's comparison. iOS types a curly apostrophe, and Android a straight one. */
function getComparableName(name: string): string {
    return collapseSpaces(name)
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\u2018\u2019]/g, "'");
}

export function createHorseSchema(
    otherHorses: readonly Pick<Horse, 'name' | 'archived'>[],
    currentYear: number,
): z.ZodType<HorseFormOutput, HorseFormValues> {
    const isValidYear = (text: string): boolean =>
        /^\d{4}$/.test(text) && Number(text) >= MIN_FOAL_YEAR && Number(text) <= currentYear;
    const nameSchema = createNameSchema(
        i18n.t('horses:editor.nameRequired'),
        MAX_HORSE_NAME_LENGTH,
    );
    return z.object({
        name: z
            .string()
            .overwrite(collapseSpaces)
            .pipe(nameSchema)
            .superRefine((name, context) => {
                const duplicate = otherHorses.find(
                    (horse) => getComparableName(horse.name) === getComparableName(name),
                );
                if (duplicate) {
                    const key = duplicate.archived ? 'nameArchived' : 'nameTaken';
                    context.addIssue(i18n.t(`horses:editor.${key}`));
                }
            }),
        foalYear: z
            .string()
            .trim()
            .refine(
                (text) => text === '' || isValidYear(text),
                i18n.t('horses:editor.foalYearInvalid', { min: MIN_FOAL_YEAR, max: currentYear }),
            )
            .transform((text) => (text === '' ? null : Number(text))),
        foalingHemisphere: z.enum(['southern', 'northern']),
        sex: z.custom<Horse['sex']>(),
        colour: z.string().nullable(),
        notes: z.string().trim(),
        isResting: z.boolean(),
        ownerIds: z.array(z.string()),
        riderIds: z.array(z.string()),
    });
}

export function getInitialValues(horse: Horse | null, stable: Stable): HorseFormValues {
    const defaultHemisphere = stable.country === 'AU' ? 'southern' : 'northern';
    return {
        name: horse?.name ?? '',
        foalYear: horse?.foalYear?.toString() ?? '',
        foalingHemisphere: horse?.foalingHemisphere ?? defaultHemisphere,
        sex: horse?.sex ?? null,
        colour: horse?.colour ?? null,
        notes: horse?.notes ?? '',
        isResting: horse?.isResting ?? false,
        ownerIds: horse?.ownerIds ?? [],
        riderIds: horse?.riderIds ?? [],
    };
}
