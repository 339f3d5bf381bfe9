import { useState } from 'react';

import type { StableActions } from '@/sync/actions';

import { useStableContext } from './use-stable-context';

/** Returns the open stable's actions. A screen that outlives its stable keeps those it began with. */
export function useStableActions(): StableActions {
    const currentActions = useStableContext()?.actions;
    const [initialActions] = useState(currentActions);
    const actions = currentActions ?? initialActions;
    if (actions === undefined) {
        throw new Error('useStableActions must first be called while a stable is open');
    }
    return actions;
}
