import round from 'lodash/round';
import times from 'lodash/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, Text, VStack } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatTime } from '@/locale';
import { findTimedDistance } from '@/metrics/timed-distances';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

import { TimeColumnHeadings, TimeRow } from './time-rows';

export function ClosingTimesCard({
    trace,
    isAdjusted,
}: {
    trace: SessionTrace;
    isAdjusted: boolean;
}): ReactElement | null {
    const { t } = useTranslation('summary');
    const format = useFormat();
    const { fastestEffort, breakdown } = trace;
    if (fastestEffort === null) return null;
    const closingTimes = times(fastestEffort.closingTimes.length)
        .flatMap(
            (index) =>
                findTimedDistance(
                    fastestEffort.closingTimes,
                    (index + 1) * format.sectionalLengthM,
                ) ?? [],
        )
        .reverse();
    if (closingTimes.length === 0) return null;
    return (
        <Card gap={2}>
            <CardHeading
                title={t('times.closing')}
                right={<TimeColumnHeadings isAdjusted={isAdjusted} />}
            />
            <VStack role="list" aria-label={t('times.closing')}>
                {closingTimes.map((time) => (
                    <TimeRow
                        key={time.distanceM}
                        label={t('overview.last', {
                            distance: format.formatDistance(time.distanceM),
                        })}
                        time={time}
                        isAdjusted={isAdjusted}
                    />
                ))}
            </VStack>
            {breakdown.efforts
                .filter((effort) => effort !== fastestEffort)
                .map((effort) => (
                    <Text key={effort.startTimeMs} variant="caption" color="textMuted">
                        {t('times.otherEffort', {
                            distance: format.formatDistance(round(effort.distanceM, -1)),
                            time: formatTime((effort.finishTimeMs - effort.startTimeMs) / 1000),
                            speed: format.formatSpeed(effort.topSpeedMs),
                        })}
                    </Text>
                ))}
        </Card>
    );
}
