import { useFocusEffect } from 'expo-router';
import sortBy from 'lodash/sortBy';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { BoardSession } from '@/live/board';
import type { ViewerState } from '@/live/viewer';
import { useRuntime } from '@/runtime/runtime-provider';

import { useStableId } from './use-account';

/** Receives the open stable's live sessions while the calling screen has focus. */
export function useLiveConnection(): ViewerState['status'] {
    const { liveViewer } = useRuntime();
    const stableId = useStableId();
    useFocusEffect(
        useCallback(
            () => (stableId === null ? undefined : liveViewer.subscribe(stableId)),
            [liveViewer, stableId],
        ),
    );
    return useStore(liveViewer.store, (state) => state.status);
}

/** Working horses come first, then recovering ones, each by name so that cards keep their place. */
export function useLiveSessionIds(): string[] {
    const { store } = useRuntime().liveViewer;
    return useStore(
        store,
        useShallow(({ board }) =>
            sortBy(board, [(session) => session.readings.phase === 'recovering', 'horseName']).map(
                (session) => session.sessionId,
            ),
        ),
    );
}

export function useLiveSession(sessionId: string): BoardSession | null {
    return useStore(useRuntime().liveViewer.store, ({ board }) => board[sessionId] ?? null);
}
