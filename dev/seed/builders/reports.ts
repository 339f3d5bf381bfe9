import sortBy from 'lodash/sortBy';
import { nanoid } from 'nanoid';

import { unwrapResponse } from '@/api/client';
import type { Report, SyncPage } from '@/api/types';
import { getLocalDate } from '@/locale';
import { addDays } from '@/metrics/dates';
import { buildSnapshot, selectSessionsInRange } from '@/metrics/report/build-snapshot';
import { findFastestFinish } from '@/metrics/report/time-sections';
import type { SectionKind } from '@/metrics/report/types';
import { createRecordInput } from '@/screens/reports/builder/record-input';
import { DEFAULT_CHOICES } from '@/screens/reports/builder/report-choices';

import type { SeedStable } from './stables';

interface ReportInput {
    horseId: string;
    ownerIds: string[];
    sections?: SectionKind[];
    /** The length of the range, which ends today. */
    dayCount?: number;
    comment?: string;
}

/** Returns the first page of a sync, with the sessions of all pages. */
async function fetchRecords(stable: SeedStable, since = ''): Promise<SyncPage> {
    const query = { stableId: stable.id, since };
    const page = await unwrapResponse(stable.api.GET('/sync', { params: { query } }));
    const laterSessions = page.hasMore ? (await fetchRecords(stable, page.cursor)).sessions : [];
    return { ...page, sessions: [...page.sessions, ...laterSessions] };
}

/** Publishes a report that the app's own code builds from the stable's history. */
export async function addReport(
    stable: SeedStable,
    { sections = DEFAULT_CHOICES.sections, dayCount = 30, ...fields }: ReportInput,
): Promise<Report> {
    const { api, params, clock } = stable;
    const records = await fetchRecords(stable);
    const { units } = records.stable;
    const to = getLocalDate(clock);
    const range = { from: addDays(to, 1 - dayCount), to };
    const sessions = sortBy(
        records.sessions.filter(({ horseId }) => horseId === fields.horseId),
        'startedAt',
    );
    const horse = records.horses.find(({ id }) => id === fields.horseId) ?? null;
    const recordInput = createRecordInput({ ...records, horse, sessions });
    if (recordInput === null) throw new Error(`Horse ${fields.horseId} was not found`);

    const finish = findFastestFinish(selectSessionsInRange(sessions, range), units);
    const details =
        finish &&
        (await unwrapResponse(
            api.GET('/sessions/{id}', { params: { ...params, path: { id: finish.id } } }),
        ));
    const finishBreakdown = details?.breakdown ?? null;
    const snapshot = buildSnapshot({ ...recordInput, units, range, sections, finishBreakdown });
    const body = { id: nanoid(), ...fields, ...range, sections, snapshot };
    return unwrapResponse(api.POST('/reports', { params, body }));
}
