import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, Metric, MetricGrid, Text } from '@/components';
import { useFormat } from '@/hooks/use-format';
import type { LiveReadings } from '@/live/messages';
import { formatMeasuredTime } from '@/locale';
import { findTimedDistance } from '@/metrics/timed-distances';

/** The closing time that trainers ask for first: the last 600 m, or the last 3 furlongs. */
const HEADLINE_SECTIONAL_COUNT = 3;
/** Closing distances, in sectionals. Of the longer ones, only the longest so far is shown. */
const SECTIONAL_COUNTS = [HEADLINE_SECTIONAL_COUNT, 2, 1];
const LONGER_SECTIONAL_COUNTS = [5, 4];

/** The times roll while the horse is at speed, and stay once it eases. */
export function ClosingTimesCard({
    closingTimes,
}: Pick<LiveReadings, 'closingTimes'>): ReactElement {
    const { t } = useTranslation('live');
    const { formatDistance, sectionalLengthM } = useFormat();
    const [longestTime] = LONGER_SECTIONAL_COUNTS.flatMap(
        (count) => findTimedDistance(closingTimes, count * sectionalLengthM) ?? [],
    );

    return (
        <Card>
            <CardHeading
                title={t('horse.closingTimes')}
                subtitle={closingTimes.length === 0 ? t('horse.closingTimesEmpty') : undefined}
                right={
                    longestTime && (
                        <Text variant="detail" color="textMuted" isTabular>
                            {t('horse.longestClosingTime', {
                                distance: formatDistance(longestTime.distanceM),
                                time: formatMeasuredTime(longestTime),
                            })}
                        </Text>
                    )
                }
            />
            <MetricGrid>
                {SECTIONAL_COUNTS.map((count) => (
                    <Metric
                        key={count}
                        label={t('lastDistance', {
                            distance: formatDistance(count * sectionalLengthM),
                        })}
                        value={formatMeasuredTime(
                            findTimedDistance(closingTimes, count * sectionalLengthM),
                        )}
                        color={count === HEADLINE_SECTIONAL_COUNT ? 'chartPrimary' : 'text'}
                    />
                ))}
            </MetricGrid>
        </Card>
    );
}
