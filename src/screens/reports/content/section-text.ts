import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

import {
    formatMeasurement,
    formatNumber,
    formatShortDate,
    formatSignedNumber,
    formatTime,
    i18n,
    measureHeartRate,
} from '@/locale';
import { HEADLINE_DISTANCE_M } from '@/metrics/constants';
import { hasSectionData } from '@/metrics/report/build-snapshot';
import type {
    BestsSection,
    LoadSection,
    NotesSection,
    RecoverySection,
    SectionalsSection,
    SectionContent,
    SpeedSection,
    SymmetrySection,
    TrendVerdict,
} from '@/metrics/report/types';
import type { Tone } from '@/theme/tokens';

import type { ReportWording } from './report-document';

const t = i18n.getFixedT(null, 'reports');

export interface SectionText {
    /** Defaults to the section's name. */
    title?: string;
    sentence: string;
    badge?: { label: string; tone: Tone };
}

export function formatPercent(value: number): string {
    return t('symmetry.percent', { value: formatNumber(value, 1) });
}

/** Only a change beyond the noise has a badge. */
function createChangeBadge(verdict: TrendVerdict, label: string): SectionText['badge'] {
    if (verdict !== 'improved' && verdict !== 'declined') return undefined;
    return { label, tone: verdict === 'improved' ? 'success' : 'warning' };
}

function describeSpeed(
    { verdict, surface, points, line }: SpeedSection,
    { subject, format }: ReportWording,
): SectionText {
    const countText = t('speed.gallops', { count: points.length });
    const surfaceText = surface && i18n.t(`surface.${surface}`).toLowerCase();
    const from = format.measureSpeed(line?.from.value ?? null);
    const to = format.measureSpeed(line?.to.value ?? null);
    const changeText = formatSignedNumber(Number(to.value) - Number(from.value), 1);
    return {
        title: t(`speed.titles.${verdict}`, { subject }),
        sentence: t(`speed.${verdict}`, {
            gallops: surfaceText
                ? t('speed.onSurface', { gallops: countText, surface: surfaceText })
                : countText,
            from: from.value,
            to: formatMeasurement(to),
            mean: format.formatSpeed(meanBy(points, 'value')),
            best: format.formatSpeed(Math.max(...points.map(({ value }) => value))),
        }),
        badge: createChangeBadge(verdict, formatMeasurement({ ...to, value: changeText })),
    };
}

function joinList(items: string[]): string {
    const last = items[items.length - 1];
    return items.length > 1
        ? t('bests.list', { first: items.slice(0, -1).join(', '), last })
        : last;
}

function describeBests(
    { verdict, bests }: BestsSection,
    { subject, format }: ReportWording,
): SectionText {
    if (verdict !== 'improved') {
        return { sentence: t(verdict === 'first' ? 'bests.first' : 'bests.unimproved') };
    }
    const newBests = bests.filter(({ gainS }) => gainS !== null);
    const count = newBests.length;
    const distances = joinList(newBests.map(({ distanceM }) => format.formatDistance(distanceM)));
    return {
        sentence: t('bests.improved', { subject, count, distances }),
        badge: { label: t('bests.badge', { count }), tone: 'success' },
    };
}

function describeRecovery(
    { verdict, earliest, latest }: RecoverySection,
    { subject }: ReportWording,
): SectionText {
    const earliestBpm = earliest?.heartRates.s240 ?? null;
    const latestBpm = latest?.heartRates.s240 ?? null;
    const changeBpm = earliestBpm === null || latestBpm === null ? null : latestBpm - earliestBpm;
    const change = { ...measureHeartRate(changeBpm), value: formatSignedNumber(changeBpm) };
    return {
        title: t(`recovery.titles.${verdict}`, { subject }),
        sentence: t(`recovery.${verdict}`, {
            earliest: formatNumber(earliestBpm),
            latest: formatMeasurement(measureHeartRate(latestBpm)),
        }),
        badge: createChangeBadge(verdict, formatMeasurement(change)),
    };
}

function describeSectionals(
    { verdict, finish }: SectionalsSection,
    { format }: ReportWording,
): SectionText {
    if (finish === null || verdict === 'insufficient') return { sentence: t('sectionals.empty') };
    return {
        title: t('sectionals.title', {
            distance: format.formatDistance(HEADLINE_DISTANCE_M[format.units]),
            time: formatTime(finish.closingTimeS),
        }),
        sentence: t(`sectionals.${verdict}`, {
            date: formatShortDate(finish.date),
            distance: format.formatDistance(format.sectionalLengthM),
        }),
    };
}

function describeLoad(
    { sessionCount, intervals }: LoadSection,
    { subject }: ReportWording,
): SectionText {
    const period = t('load.period', { count: sumBy(intervals, 'dayCount') });
    return { sentence: t('load.sentence', { subject, count: sessionCount, period }) };
}

function describeSymmetry({ verdict, flaggedCount, points }: SymmetrySection): SectionText {
    if (verdict === 'insufficient') return { sentence: t('symmetry.empty') };
    const { date, value } = points[points.length - 1];
    return {
        title: t(`symmetry.titles.${verdict}`),
        sentence: t(`symmetry.${verdict}`, {
            latest: formatPercent(value),
            date: formatShortDate(date),
            flaggedCount,
            checkCount: points.length,
        }),
    };
}

function describeNotes({ totalCount, notes }: NotesSection): SectionText {
    return {
        title: t('notes.title'),
        sentence:
            notes.length < totalCount
                ? t('notes.latest', { shownCount: notes.length, totalCount })
                : t('notes.all', { count: totalCount }),
    };
}

export function describeSection(content: SectionContent, wording: ReportWording): SectionText {
    if (!hasSectionData(content)) return { sentence: t(`${content.kind}.empty`) };
    switch (content.kind) {
        case 'speed':
            return describeSpeed(content, wording);
        case 'bests':
            return describeBests(content, wording);
        case 'recovery':
            return describeRecovery(content, wording);
        case 'sectionals':
            return describeSectionals(content, wording);
        case 'load':
            return describeLoad(content, wording);
        case 'symmetry':
            return describeSymmetry(content);
        case 'notes':
            return describeNotes(content);
    }
}
