import { z } from 'zod';

import { i18n } from '@/locale';
import { addDays } from '@/metrics/dates';
import { SECTION_KINDS, type DateRange } from '@/metrics/report/types';
import { countDays } from '@/metrics/report/work-sections';

export const RANGE_PRESETS = ['days30', 'days90', 'lastMonth', 'year', 'custom'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const PRESET_DAY_COUNTS = { days30: 30, days90: 90, year: 365 };
const MAX_DAY_COUNT = 366;
const MAX_COMMENT_LENGTH = 1000;

export const reportFormSchema = z
    .object({
        horseId: z.string().min(1, i18n.t('reports:builder.horseRequired')),
        ownerIds: z.array(z.string()),
        preset: z.enum(RANGE_PRESETS),
        customRange: z.object({ from: z.string(), to: z.string() }),
        sections: z.array(z.enum(SECTION_KINDS)).min(1, i18n.t('reports:builder.sectionsRequired')),
        comment: z
            .string()
            .trim()
            .max(
                MAX_COMMENT_LENGTH,
                i18n.t('reports:builder.commentTooLong', { maxLength: MAX_COMMENT_LENGTH }),
            ),
    })
    .refine(
        ({ preset, customRange }) => preset !== 'custom' || countDays(customRange) <= MAX_DAY_COUNT,
        { path: ['customRange'], error: i18n.t('reports:builder.rangeTooLong') },
    );

export type ReportFormValues = z.infer<typeof reportFormSchema>;

function getMonthStart(date: string): string {
    return `${date.slice(0, 7)}-01`;
}

export function getPresetRange(preset: Exclude<RangePreset, 'custom'>, today: string): DateRange {
    if (preset === 'lastMonth') {
        const to = addDays(getMonthStart(today), -1);
        return { from: getMonthStart(to), to };
    }
    return { from: addDays(today, 1 - PRESET_DAY_COUNTS[preset]), to: today };
}

export function getReportRange(
    { preset, customRange }: Pick<ReportFormValues, 'preset' | 'customRange'>,
    today: string,
): DateRange {
    return preset === 'custom' ? customRange : getPresetRange(preset, today);
}
