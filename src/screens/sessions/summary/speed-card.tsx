import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { Button, Card } from '@/components';
import { filterByTime, type SessionTrace } from '@/screens/shared/use-session-trace';

import { SpeedChart } from '../speed-chart';

export function SpeedCard({
    session,
    trace,
}: {
    session: Session;
    trace: SessionTrace;
}): ReactElement | null {
    const { t } = useTranslation('summary');
    const [isWholeSession, setIsWholeSession] = useState(false);
    const { samples, fastestEffort } = trace;
    if (session.metrics.distanceM === null && session.metrics.peakHr === null) return null;
    const effortSamples = fastestEffort
        ? filterByTime(samples, { ...fastestEffort, endTimeMs: fastestEffort.finishTimeMs }).filter(
              (sample) => sample.distanceM !== null,
          )
        : [];
    const hasEffort = effortSamples.length > 1;
    const isEffortShown = hasEffort && !isWholeSession;
    return (
        <Card gap={1}>
            <SpeedChart
                samples={isEffortShown ? effortSamples : samples}
                metrics={session.metrics}
                xAxis={isEffortShown ? 'distance' : 'time'}
                right={
                    hasEffort && (
                        <Button
                            variant="raised"
                            size="small"
                            label={t(isWholeSession ? 'chart.showEffort' : 'chart.showSession')}
                            onPress={() => setIsWholeSession(!isWholeSession)}
                        />
                    )
                }
            />
        </Card>
    );
}
