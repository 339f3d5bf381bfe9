import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    Badge,
    Card,
    CardHeading,
    HStack,
    LineChart,
    ProgressBar,
    Text,
    VStack,
} from '@/components';
import { formatNumber } from '@/locale';
import { ACWR_BAND_LIMITS, BASELINE_DAY_COUNT, type Acwr } from '@/metrics/acwr';
import { ACWR_TONES } from '@/screens/shared/horse-badges';

import { createDayAxis } from './day-axis';
import type { ReadinessDay } from './readiness-history';

/** The axis shows at least this range, and widens to fit the ratios with a margin. */
const MIN_RATIO_DOMAIN = [0.5, 1.8];
const RATIO_MARGIN = 0.1;
const BANDS = [
    { from: 0, to: ACWR_BAND_LIMITS.low, color: 'alert' },
    { from: ACWR_BAND_LIMITS.low, to: ACWR_BAND_LIMITS.inRange, color: 'success' },
    { from: ACWR_BAND_LIMITS.inRange, to: ACWR_BAND_LIMITS.high, color: 'alert' },
    { from: ACWR_BAND_LIMITS.high, to: Infinity, color: 'danger' },
] as const;

function BaselineCard({ dayCount }: { dayCount: number }): ReactElement {
    const { t } = useTranslation('readiness');
    const progressLabel = t('acwr.buildingDay', { day: dayCount, total: BASELINE_DAY_COUNT });
    return (
        <Card aria-label={t('acwr.caption')}>
            <CardHeading
                title={t('acwr.building')}
                right={dayCount > 0 && <Badge label={progressLabel} />}
            />
            <ProgressBar progress={dayCount / BASELINE_DAY_COUNT} label={progressLabel} />
            <Text variant="detail" color="textMuted">
                {t(dayCount > 0 ? 'acwr.buildingDetail' : 'acwr.notStarted')}
            </Text>
        </Card>
    );
}

interface AcwrCardProps {
    acwr: Acwr;
    days: ReadinessDay[];
    isResting: boolean;
}

export function AcwrCard({ acwr, days, isResting }: AcwrCardProps): ReactElement {
    const { t } = useTranslation(['readiness', 'horses']);
    if (isResting) {
        return (
            <Card aria-label={t('acwr.caption')}>
                <CardHeading title={t('acwr.resting')} subtitle={t('acwr.restingDetail')} />
            </Card>
        );
    }
    if (acwr.state === 'building') return <BaselineCard dayCount={acwr.dayCount} />;

    const ratio = formatNumber(acwr.ratio, 2);
    const band = t(`horses:band.${acwr.band}`);
    const ratios = days.flatMap((day) => day.ratio ?? []);
    return (
        <Card aria-label={t('acwr.caption')}>
            <VStack>
                <HStack gap={3} justify="space-between">
                    <Text variant="heading" isTabular>
                        {ratio}
                    </Text>
                    <Badge tone={ACWR_TONES[acwr.band]} label={band} />
                </HStack>
                <Text variant="detail" color="textMuted">
                    {t('acwr.caption')}
                </Text>
            </VStack>
            <LineChart
                {...createDayAxis(days)}
                label={t('acwr.description', { ratio, band: band.toLowerCase() })}
                yDomain={[
                    Math.max(0, Math.min(MIN_RATIO_DOMAIN[0], Math.min(...ratios) - RATIO_MARGIN)),
                    Math.max(MIN_RATIO_DOMAIN[1], Math.max(...ratios) + RATIO_MARGIN),
                ]}
                yTicks={Object.values(ACWR_BAND_LIMITS)}
                formatY={(value) => formatNumber(value, 1)}
                bands={[...BANDS]}
                series={[
                    {
                        points: days.map((day, x) => ({ x, y: day.ratio })),
                        color: 'text',
                        markers: 'last',
                        isSmooth: true,
                        formatValue: (value) => formatNumber(value, 2),
                    },
                ]}
            />
        </Card>
    );
}
