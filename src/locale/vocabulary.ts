import upperFirst from 'lodash/upperFirst';

import { getHorseAge } from '@/metrics/horse-age';
import type { SessionMetrics } from '@/metrics/types';

import type { common } from './en/common';
import { i18n } from './i18n';
import { formatDuration } from './numbers';
import type { UnitFormat } from './units';

type Vocabulary = typeof common;
type VocabularyGroup =
    'sex' | 'colour' | 'limb' | 'surface' | 'workType' | 'country' | 'unitSystem';
type Sex = keyof Vocabulary['sex'];

/** Work over a shorter distance, as on a treadmill, is described by its duration. */
const MIN_DESCRIBED_DISTANCE_M = 100;
/** Trainers name work by a round distance, so 990 m is described as 1000 m. */
const DESCRIBED_DISTANCE_STEP_M = 50;
const INTENSITIES = [1, 2, 3, 4] as const;
const GOING_SCALES = {
    australia: [
        'firm1',
        'firm2',
        'good3',
        'good4',
        'soft5',
        'soft6',
        'soft7',
        'heavy8',
        'heavy9',
        'heavy10',
    ],
    turf: ['firm', 'goodToFirm', 'good', 'goodToSoft', 'soft', 'heavy'],
    allWeather: ['fast', 'standardToFast', 'standard', 'standardToSlow', 'slow'],
} as const;

export interface Option<Value> {
    value: Value;
    label: string;
    description?: string;
}

interface HorseDescription {
    foalYear: number | null;
    foalingHemisphere: 'northern' | 'southern';
    sex: Sex | null;
    colour?: string | null;
}

/** Every term of `group` as a form option, in declaration order. */
export function getOptions<Group extends VocabularyGroup>(
    group: Group,
): Option<keyof Vocabulary[Group]>[] {
    const labels: Record<string, string> = i18n.getResource(i18n.language, 'common', group);
    return Object.entries(labels).map(([value, label]) => ({
        value: value as keyof Vocabulary[Group],
        label,
    }));
}

export function getIntensityOptions(): Option<(typeof INTENSITIES)[number]>[] {
    return INTENSITIES.map((value) => ({
        value,
        label: i18n.t(`intensity.zone${value}`),
        description: i18n.t(`intensityDetail.zone${value}`),
    }));
}

/** The going scale for `country` and `surface`. */
export function getGoingOptions(
    country: keyof Vocabulary['country'],
    surface: keyof Vocabulary['surface'] | null,
): Option<keyof Vocabulary['going']>[] {
    const turfScale = country === 'AU' ? 'australia' : 'turf';
    const scale = surface === null || surface === 'turf' ? turfScale : 'allWeather';
    return GOING_SCALES[scale].map((value) => ({ value, label: i18n.t(`going.${value}`) }));
}

/** The server accepts any colour; one outside the vocabulary is shown as stored. */
function getColourLabel(colour: string): string {
    return getOptions('colour').find((option) => option.value === colour)?.label ?? colour;
}

function formatAge(
    { foalYear, foalingHemisphere }: HorseDescription,
    today: string,
): string | null {
    if (foalYear === null) return null;
    const age = getHorseAge(foalYear, foalingHemisphere, today);
    if (age < 1) return i18n.t('horse.foal');
    return age === 1 ? i18n.t('horse.yearling') : i18n.t('horse.age', { age });
}

/** `3yo bay filly`. Unknown parts are omitted, so the result can be empty. */
export function describeHorse(horse: HorseDescription, today: string): string {
    const words = [
        formatAge(horse, today),
        horse.colour && getColourLabel(horse.colour),
        horse.sex && i18n.t(`sex.${horse.sex}`),
    ];
    return upperFirst(words.filter(Boolean).join(' ').toLowerCase());
}

/** The i18next `context` that selects a key's `_female` or `_male` form. */
export function getSexContext(sex: Sex | null): 'female' | 'male' | undefined {
    if (sex === null) return undefined;
    return sex === 'filly' || sex === 'mare' ? 'female' : 'male';
}

/** The first letters of the first two words of `name`. */
export function getInitials(name: string): string {
    const words = name.trim().split(/\s+/).slice(0, 2);
    return words
        .map((word) => Array.from(word)[0] ?? '')
        .join('')
        .toUpperCase();
}

/** `1000 m gallop`, by the fastest effort when there is one, or `20 min swim` without a distance. */
export function describeWork(
    {
        workType,
        metrics,
    }: {
        workType: keyof Vocabulary['workType'];
        metrics: Pick<SessionMetrics, 'fastestEffortDistanceM' | 'distanceM' | 'durationMs'>;
    },
    format: UnitFormat,
): string {
    const measuredM = metrics.fastestEffortDistanceM ?? metrics.distanceM ?? 0;
    const distanceM = Math.round(measuredM / DESCRIBED_DISTANCE_STEP_M) * DESCRIBED_DISTANCE_STEP_M;
    const amount =
        distanceM >= MIN_DESCRIBED_DISTANCE_M
            ? format.formatDistance(distanceM)
            : formatDuration(metrics.durationMs);
    return `${amount} ${i18n.t(`workType.${workType}`).toLowerCase()}`;
}
