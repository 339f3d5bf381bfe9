import type { SessionBreakdown, UnitSystem } from '../types';
import { buildRecoverySection, buildSpeedSection, buildSymmetrySection } from './fitness-sections';
import { buildBestsSection, buildSectionalsSection } from './time-sections';
import {
    SECTION_KINDS,
    type DateRange,
    type ReportHorse,
    type ReportSession,
    type ReportSnapshot,
    type SectionContent,
    type SectionKind,
} from './types';
import { buildLoadSection, buildNotesSection } from './work-sections';

export interface SnapshotInput {
    stableName: string;
    horse: ReportHorse;
    units: UnitSystem;
    range: DateRange;
    sections: readonly SectionKind[];
    /** The horse's whole history, oldest first. */
    sessions: readonly ReportSession[];
    /** The breakdown of the range's session with the fastest finish. */
    finishBreakdown: SessionBreakdown | null;
}

export function selectSessionsInRange<Session extends { localDate: string }>(
    sessions: readonly Session[],
    { from, to }: DateRange,
): Session[] {
    return sessions.filter(({ localDate }) => localDate >= from && localDate <= to);
}

function buildSection(kind: SectionKind, input: SnapshotInput): SectionContent {
    const { range, units } = input;
    const sessions = selectSessionsInRange(input.sessions, range);
    const earlierSessions = input.sessions.filter(({ localDate }) => localDate < range.from);
    switch (kind) {
        case 'speed':
            return buildSpeedSection(sessions);
        case 'bests':
            return buildBestsSection(sessions, earlierSessions, units);
        case 'recovery':
            return buildRecoverySection(sessions);
        case 'sectionals':
            return buildSectionalsSection(sessions, input.finishBreakdown, units);
        case 'load':
            return buildLoadSection(sessions, range);
        case 'symmetry':
            return buildSymmetrySection(sessions, earlierSessions);
        case 'notes':
            return buildNotesSection(sessions);
    }
}

/** Copies fields by name, so that nothing else of the horse or its sessions reaches an owner. */
export function buildSnapshot(input: SnapshotInput): ReportSnapshot {
    const { name, foalYear, foalingHemisphere, sex, colour } = input.horse;
    return {
        stableName: input.stableName,
        horse: { name, foalYear, foalingHemisphere, sex, colour },
        units: input.units,
        contents: SECTION_KINDS.filter((kind) => input.sections.includes(kind)).map((kind) =>
            buildSection(kind, input),
        ),
    };
}

/** False when the section has nothing to draw. */
export function hasSectionData(content: SectionContent): boolean {
    switch (content.kind) {
        case 'speed':
        case 'symmetry':
            return content.points.length > 0;
        case 'recovery':
        case 'load':
            return content.sessionCount > 0;
        case 'bests':
            return content.bests.length > 0;
        case 'sectionals':
            return content.finish !== null;
        case 'notes':
            return content.totalCount > 0;
    }
}
