import { useMemo } from 'react';

import { createUnitFormat, type UnitFormat } from '@/locale';

import { useUnitSystem } from './use-preferences';

/** Formats in the user's units. */
export function useFormat(): UnitFormat {
    const units = useUnitSystem();
    return useMemo(() => createUnitFormat(units), [units]);
}
