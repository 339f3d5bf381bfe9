import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, Card, CardHeading, LineChart, type Series } from '@/components';
import { formatNumber } from '@/locale';
import { ACUTE_DAY_COUNT } from '@/metrics/acwr';

import { createDayAxis } from './day-axis';
import type { ReadinessDay } from './readiness-history';
import { formatHrv } from './readiness-text';

const HRV_CHART_HEIGHT = 150;

export function DailyLoadCard({ days }: { days: ReadinessDay[] }): ReactElement {
    const { t } = useTranslation('readiness');
    const { xTicks, formatX } = createDayAxis(days);
    const load = formatNumber(sumBy(days.slice(-ACUTE_DAY_COUNT), 'load'));
    const hasWork = days.some((day) => day.load > 0);
    return (
        <Card>
            <CardHeading
                title={t('load.title')}
                subtitle={hasWork ? t('load.week', { load }) : t('load.empty')}
            />
            {hasWork && (
                <BarChart
                    label={t('load.description', { load })}
                    xTicks={xTicks}
                    bars={days.map((day, index) => ({
                        value: day.load,
                        label: formatX(index),
                        isMuted: index < days.length - ACUTE_DAY_COUNT,
                    }))}
                    formatValue={(value) => t('load.value', { load: formatNumber(value) })}
                />
            )}
        </Card>
    );
}

interface HrvCardProps {
    days: ReadinessDay[];
    meanMs: number | null;
}

export function HrvCard({ days, meanMs }: HrvCardProps): ReactElement {
    const { t } = useTranslation('readiness');
    const latestMs = days.flatMap((day) => day.rmssdMs ?? []).at(-1);
    if (latestMs === undefined) {
        return (
            <Card>
                <CardHeading title={t('component.hrv')} subtitle={t('hrv.empty')} />
            </Card>
        );
    }

    const axis = createDayAxis(days);
    const series: Series[] = [
        {
            points: days.map((day, x) => ({ x, y: day.rmssdMs })),
            color: 'heartRate',
            markers: 'all',
            formatValue: formatHrv,
        },
    ];
    if (meanMs !== null) {
        series.push({ points: axis.xDomain.map((x) => ({ x, y: meanMs })), variant: 'dotted' });
    }
    return (
        <Card>
            <CardHeading
                title={t('component.hrv')}
                subtitle={
                    meanMs === null
                        ? t('hrv.noUsual')
                        : t('hrv.usual', { value: formatNumber(meanMs) })
                }
            />
            <LineChart
                {...axis}
                label={t('hrv.description', { value: formatNumber(latestMs) })}
                height={HRV_CHART_HEIGHT}
                yUnit={t('milliseconds')}
                series={series}
            />
        </Card>
    );
}
