import { useStore } from 'zustand';

import type { LiveState, Recorder, RecorderState } from '@/recording/types';
import { useRuntime } from '@/runtime/runtime-provider';

export function useRecorder(): Recorder {
    return useRuntime().recorder;
}

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
    return useStore(useRecorder().store, select);
}

/** `select` returns one field, so that a packet re-renders only the components that show it. */
export function useLiveState<Value>(select: (state: LiveState) => Value): Value {
    return useStore(useRecorder().liveStore, select);
}
