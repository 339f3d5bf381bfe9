import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { unwrapResponse } from '@/api/client';
import { useStableContext } from '@/hooks/use-stable-context';
import { buildSnapshot, type SnapshotInput } from '@/metrics/report/build-snapshot';
import { useRuntime } from '@/runtime/runtime-provider';
import type { Repository } from '@/sync/repository';

import { createRecordInput } from './record-input';
import type { ReportFormValues } from './report-form';

/** `outdated`: the sync changed the preview. `unsynced`: the server lacks some of the horse's data. */
export type PublicationResult =
    { status: 'published'; reportId: string } | { status: 'outdated' | 'unsynced' };

function hasUnsyncedChanges(repository: Repository, horseId: string): boolean {
    return (
        repository.outbox.find('horses', horseId) !== null ||
        repository
            .getHorseSessions(horseId)
            .some(({ id }) => repository.outbox.find('sessions', id))
    );
}

function isPreviewCurrent(repository: Repository, horseId: string, input: SnapshotInput): boolean {
    const recordInput = createRecordInput({
        stable: repository.getStable(),
        horse: repository.get('horses', horseId),
        tracks: repository.list('tracks'),
        sessions: repository.getHorseSessions(horseId),
    });
    return isEqual(buildSnapshot({ ...input, ...recordInput }), buildSnapshot(input));
}

/** Completes a sync, then publishes `input` if it still gives the report that was previewed. */
export function usePublication(
    { horseId, ownerIds, sections, comment }: ReportFormValues,
    input: SnapshotInput,
): UseMutationResult<PublicationResult, Error, void> {
    const { api, services } = useRuntime();
    const context = useStableContext();
    // A retry keeps the id, so that a lost response does not publish twice.
    const [id] = useState(() => services.random.createId());

    return useMutation({
        mutationFn: async (): Promise<PublicationResult> => {
            if (context === null) throw new Error('Publishing needs an open stable');
            const { stableId, repository, syncEngine } = context;
            await syncEngine.syncNow();
            if (hasUnsyncedChanges(repository, horseId)) return { status: 'unsynced' };
            if (!isPreviewCurrent(repository, horseId, input)) return { status: 'outdated' };

            const snapshot = buildSnapshot(input);
            const report = await unwrapResponse(
                api.POST('/reports', {
                    params: { query: { stableId } },
                    body: { id, horseId, ownerIds, sections, comment, snapshot, ...input.range },
                }),
            );
            repository.updateServerRecords(({ lists }) => lists.reports.put([report]));
            return { status: 'published', reportId: id };
        },
    });
}
