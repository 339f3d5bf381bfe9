import type { BoardSession } from '@/live/board';
import { formatTime } from '@/locale';
import type { Sectional, UnitSystem } from '@/metrics/types';

export function getSectionals({ progress }: BoardSession, units: UnitSystem): Sectional[] {
    return units === 'metric' ? progress.sectionals : progress.furlongSectionals;
}

export function formatMeasuredTime(
    time: Pick<Sectional, 'rawS' | 'isEstimated'> | undefined,
): string {
    return `${time?.isEstimated ? '≈' : ''}${formatTime(time?.rawS ?? null)}`;
}
