import range from 'lodash/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, Metric, MetricGrid } from '@/components';
import { useFormat } from '@/hooks/use-format';
import type { LiveReadings } from '@/live/messages';
import { findTimedDistance } from '@/metrics/timed-distances';

import { formatMeasuredTime, MAIN_CLOSING_SECTIONAL_COUNT } from '../figures';

const MAX_CLOSING_SECTIONAL_COUNT = 5;

/** The times roll while the horse is at speed, and stay once it eases. */
export function ClosingTimesCard({
    closingTimes,
}: Pick<LiveReadings, 'closingTimes'>): ReactElement {
    const { t } = useTranslation('live');
    const format = useFormat();
    const entries = range(1, MAX_CLOSING_SECTIONAL_COUNT + 1)
        .map((count) => ({
            count,
            time: findTimedDistance(closingTimes, count * format.sectionalLengthM),
        }))
        .filter(({ count, time }) => time || count <= MAIN_CLOSING_SECTIONAL_COUNT);

    return (
        <Card>
            <CardHeading
                title={t('horse.closingTimes')}
                subtitle={closingTimes.length === 0 ? t('horse.closingTimesEmpty') : undefined}
            />
            <MetricGrid>
                {entries.map(({ count, time }) => (
                    <Metric
                        key={count}
                        label={t('lastDistance', {
                            distance: format.formatDistance(count * format.sectionalLengthM),
                        })}
                        value={formatMeasuredTime(time)}
                        color={count === MAIN_CLOSING_SECTIONAL_COUNT ? 'chartPrimary' : 'text'}
                    />
                ))}
            </MetricGrid>
        </Card>
    );
}
