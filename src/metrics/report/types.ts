/** A report's frozen content. It holds figures and verdicts; `src/locale` words them. */

import type { TrendPoint } from '../trends';
import type { HistorySession, RecoveryHeartRates, UnitSystem } from '../types';

export const SECTION_KINDS = [
    'speed',
    'bests',
    'recovery',
    'sectionals',
    'load',
    'symmetry',
    'notes',
] as const;
export type SectionKind = (typeof SECTION_KINDS)[number];

export type Surface = 'turf' | 'dirt' | 'synthetic' | 'sand';

/** `level` is a change within the noise. `insufficient` is too little data to tell. */
export type TrendVerdict = 'improved' | 'declined' | 'level' | 'insufficient';

/** Inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
    from: string;
    to: string;
}

export interface ReportSession extends HistorySession {
    workType: string;
    surface: Surface | null;
    notes: string;
}

export interface SpeedSection {
    kind: 'speed';
    verdict: TrendVerdict;
    surface: Surface | null;
    /** Top speed in m/s. */
    points: TrendPoint[];
    line: { from: TrendPoint; to: TrendPoint } | null;
}

export interface RecoveryCurve {
    peakHr: number | null;
    heartRates: RecoveryHeartRates;
}

export interface RecoverySection {
    kind: 'recovery';
    verdict: TrendVerdict;
    sessionCount: number;
    /** The medians of the first and of the last sessions of the range. */
    earliest: RecoveryCurve | null;
    latest: RecoveryCurve | null;
}

export interface ReportBest {
    distanceM: number;
    timeS: number;
    date: string;
    /** Seconds taken off the best from before the range, or `null` if none were. */
    gainS: number | null;
}

export interface BestsSection {
    kind: 'bests';
    /** `first`: the horse had no times before the range. */
    verdict: 'improved' | 'unimproved' | 'first' | 'insufficient';
    bests: ReportBest[];
}

export interface SectionalsSection {
    kind: 'sectionals';
    /** Compares the last split with the one before it. */
    verdict: TrendVerdict;
    /** `splitsS` are in running order and end at the finish. */
    finish: { date: string; closingTimeS: number; splitsS: number[] } | null;
}

export interface LoadSection {
    kind: 'load';
    sessionCount: number;
    /** The sessions that `distanceM` covers. */
    measuredSessionCount: number;
    trainingDayCount: number;
    distanceM: number | null;
    intervals: { startDate: string; dayCount: number; durationMs: number }[];
}

export interface SymmetrySection {
    kind: 'symmetry';
    verdict: 'flagged' | 'flaggedEarlier' | 'unflagged' | 'insufficient';
    flaggedCount: number;
    /** The symmetry index in percent. */
    points: TrendPoint[];
}

export interface NotesSection {
    kind: 'notes';
    totalCount: number;
    /** Newest first. */
    notes: { date: string; text: string }[];
}

export type SectionContent =
    | SpeedSection
    | RecoverySection
    | BestsSection
    | SectionalsSection
    | LoadSection
    | SymmetrySection
    | NotesSection;

export interface ReportHorse {
    name: string;
    foalYear: number | null;
    foalingHemisphere: 'northern' | 'southern';
    sex: 'colt' | 'filly' | 'gelding' | 'mare' | 'horse' | 'rig' | null;
    colour: string | null;
}

export interface ReportSnapshot {
    stableName: string;
    horse: ReportHorse;
    units: UnitSystem;
    contents: SectionContent[];
}
