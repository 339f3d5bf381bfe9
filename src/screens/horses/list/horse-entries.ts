import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

import type { Horse } from '@/api/types';
import { getHorseStatus, type HorseStatus } from '@/metrics/horse-status';
import type { RecentHistory } from '@/storage/recent-history';

export interface HorseEntry {
    horse: Horse;
    /** `null` while the history is incomplete or hidden from the user. */
    status: HorseStatus | null;
}

export const HORSE_FILTERS = ['all', 'attention', 'peaking', 'resting', 'archived'] as const;
export type HorseFilter = (typeof HORSE_FILTERS)[number];

const FILTER_PREDICATES: Record<HorseFilter, (entry: HorseEntry) => boolean> = {
    all: ({ horse }) => !horse.archived,
    attention: ({ horse, status }) => !horse.archived && status?.needsAttention === true,
    peaking: ({ horse, status }) => !horse.archived && status?.isPeaking === true,
    resting: ({ horse }) => !horse.archived && horse.isResting,
    archived: ({ horse }) => horse.archived,
};

/** Keeps an entry's identity until its inputs change, so that only its own card renders again. */
const entryCache = new WeakMap<
    Horse,
    { history: RecentHistory | undefined; today: string; entry: HorseEntry }
>();

function getEntry(horse: Horse, history: RecentHistory | undefined, today: string): HorseEntry {
    const cached = entryCache.get(horse);
    if (cached && cached.history === history && cached.today === today) return cached.entry;
    const status =
        history && horse.isHistoryVisible
            ? getHorseStatus({ ...history, isResting: horse.isResting }, today)
            : null;
    const entry = { horse, status };
    entryCache.set(horse, { history, today, entry });
    return entry;
}

/** Horses that need attention come first, and those out of work last. Ties keep their order. */
export function buildHorseEntries(
    horses: readonly Horse[],
    histories: ReadonlyMap<string, RecentHistory>,
    today: string,
): HorseEntry[] {
    return sortBy(
        horses.map((horse) => getEntry(horse, histories.get(horse.id), today)),
        ({ horse }) => horse.archived || horse.isReadOnly,
        ({ status }) => !status?.needsAttention,
        ({ horse }) => !horse.isHistoryVisible,
        ({ horse }) => horse.isResting,
    );
}

export function filterEntries(entries: readonly HorseEntry[], filter: HorseFilter): HorseEntry[] {
    return entries.filter(FILTER_PREDICATES[filter]);
}

function normalizeSearchText(text: string): string {
    return deburr(text)
        .toLowerCase()
        .replace(/[\s'’.-]/g, '');
}

/** Matches part of a name, archived horses included, whatever the case, accents and punctuation. */
export function searchEntries(entries: readonly HorseEntry[], query: string): HorseEntry[] {
    const searchText = normalizeSearchText(query);
    return entries.filter(({ horse }) => normalizeSearchText(horse.name).includes(searchText));
}
