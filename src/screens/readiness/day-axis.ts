import type { AxisTick } from '@/components';
import { formatDay, formatShortDate, i18n } from '@/locale';

import type { ReadinessDay } from './readiness-history';

interface DayAxis {
    xDomain: [number, number];
    xTicks: AxisTick[];
    formatX(index: number): string;
}

/** The x axis that the charts share. `days` ends today. */
export function createDayAxis(days: readonly ReadinessDay[]): DayAxis {
    const lastIndex = days.length - 1;
    const dateTicks = [0, Math.round(lastIndex / 2)].map((value) => ({
        value,
        label: formatShortDate(days[value].date),
    }));
    return {
        xDomain: [0, lastIndex],
        xTicks: [...dateTicks, { value: lastIndex, label: i18n.t('dates.today') }],
        formatX: (index) => formatDay(days[index].date, days[lastIndex].date),
    };
}
