import intersection from 'lodash/intersection';

import type { Horse } from '@/api/types';
import type { SectionKind } from '@/metrics/report/types';

import type { RangePreset, ReportFormValues } from './report-form';

export const REPORT_CHOICES_KEY = 'reports';

interface ReportChoices {
    preset: RangePreset;
    sections: SectionKind[];
}

/** The last published choices, by horse id. */
export type StoredReportChoices = Partial<
    Record<string, { ownerIds: string[]; choicesByOwnerId: Partial<Record<string, ReportChoices>> }>
>;

export const DEFAULT_CHOICES: ReportChoices = {
    preset: 'days30',
    sections: ['speed', 'bests', 'recovery', 'sectionals', 'load'],
};

/** The last report's owners who are still assigned, or else all of the horse's owners. */
export function getInitialOwnerIds(
    storedChoices: StoredReportChoices,
    horse: Pick<Horse, 'id' | 'ownerIds'>,
): string[] {
    const ownerIds = intersection(storedChoices[horse.id]?.ownerIds ?? [], horse.ownerIds);
    return ownerIds.length > 0 ? ownerIds : horse.ownerIds;
}

/** A section is on only if it was on for each of `ownerIds`, so none gets more than last time. */
export function getInitialChoices(
    storedChoices: StoredReportChoices,
    horseId: string,
    ownerIds: readonly string[],
): ReportChoices {
    const choices = ownerIds.map(
        (ownerId) => storedChoices[horseId]?.choicesByOwnerId[ownerId] ?? DEFAULT_CHOICES,
    );
    if (choices.length === 0) return DEFAULT_CHOICES;
    return {
        preset: choices[0].preset,
        sections: intersection(...choices.map(({ sections }) => sections)),
    };
}

/** A custom range is not stored, because its dates are of no use to the next report. */
export function addReportChoices(
    storedChoices: StoredReportChoices,
    { horseId, ownerIds, preset, sections }: Omit<ReportFormValues, 'customRange' | 'comment'>,
): StoredReportChoices {
    const choices = { preset: preset === 'custom' ? DEFAULT_CHOICES.preset : preset, sections };
    const choicesByOwnerId = {
        ...storedChoices[horseId]?.choicesByOwnerId,
        ...Object.fromEntries(ownerIds.map((ownerId) => [ownerId, choices])),
    };
    return { ...storedChoices, [horseId]: { ownerIds, choicesByOwnerId } };
}
