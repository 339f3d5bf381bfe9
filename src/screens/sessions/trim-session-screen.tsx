import isEqual from 'lodash/isEqual';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import {
    Button,
    Card,
    CardHeading,
    EditorScreen,
    Metric,
    MetricGrid,
    Notice,
    RowGroup,
    SliderRow,
    useUnsavedChangesGuard,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTrack } from '@/hooks/use-records';
import { useSessionDetails } from '@/hooks/use-session-details';
import { useStableActions } from '@/hooks/use-stable-actions';
import { formatElapsed, formatNumber, measureHeartRate } from '@/locale';
import { analyzeRecording } from '@/metrics/analyze-recording';
import { getSessionLoad } from '@/metrics/load';
import { buildSamples, getCountedRange } from '@/metrics/samples';
import type { Recording, TimeRange } from '@/metrics/types';
import { DetailsState } from '@/screens/shared/details-state';
import { trySave } from '@/screens/shared/try-save';
import { filterByTime } from '@/screens/shared/use-session-trace';

import { SessionRoute } from './session-route';
import { SpeedChart } from './speed-chart';
import { moveTrimEnd, moveTrimStart, toTrim } from './trim-range';

const TRIM_STEP_MS = 5000;

function TrimPreview({
    session,
}: {
    session: Pick<Session, 'metrics' | 'gapIntensity'>;
}): ReactElement {
    const { t } = useTranslation('summary');
    const format = useFormat();
    const { metrics } = session;
    return (
        <Card>
            <CardHeading title={t('trim.preview')} />
            <MetricGrid>
                <Metric label={t('overview.totalTime')} value={formatElapsed(metrics.durationMs)} />
                <Metric
                    label={t('overview.totalDistance')}
                    {...format.measureDistance(metrics.distanceM)}
                />
                <Metric
                    label={t('overview.topSpeed')}
                    {...format.measureSpeed(metrics.topSpeedMs)}
                />
                <Metric label={t('overview.load')} value={formatNumber(getSessionLoad(session))} />
                <Metric label={t('overview.peakHr')} {...measureHeartRate(metrics.peakHr)} />
                <Metric label={t('recovery.score')} value={formatNumber(metrics.recoveryScore)} />
            </MetricGrid>
        </Card>
    );
}

function TrimEditor({
    session,
    recording,
}: {
    session: Session;
    recording: Recording;
}): ReactElement {
    const { t } = useTranslation('summary');
    const actions = useStableActions();
    const finishLine = useTrack(session.trackId)?.finishLine ?? null;
    const { stopTimeMs } = recording;
    const wholeRange = getCountedRange(recording, null);
    const [range, setRange] = useState(() => getCountedRange(recording, session.trim));
    // A drag moves only the shading; the analysis is too costly to repeat until release.
    const [draggedRange, setDraggedRange] = useState<TimeRange | null>(null);
    const trim = toTrim(range, stopTimeMs);
    const analysis = useMemo(
        () => analyzeRecording(recording, { finishLine, trim }),
        [recording, finishLine, trim],
    );
    const samples = useMemo(
        () => filterByTime(buildSamples(recording, null), getCountedRange(recording, null)),
        [recording],
    );
    const leaveScreen = useUnsavedChangesGuard(!isEqual(trim, session.trim));
    const shadedRange = draggedRange ?? range;
    const sliderProps = {
        min: 0,
        max: Math.ceil(stopTimeMs / TRIM_STEP_MS) * TRIM_STEP_MS,
        step: TRIM_STEP_MS,
        formatValue: formatElapsed,
    };

    function saveTrim(): void {
        if (trySave(() => actions.trimSession(session.id, trim, analysis))) leaveScreen();
    }

    return (
        <EditorScreen
            title={t('trim.title')}
            subtitle={t('trim.subtitle')}
            gap={3}
            footer={<Button label={t('trim.save')} onPress={saveTrim} />}
        >
            <Card gap={1}>
                <SpeedChart
                    samples={samples}
                    metrics={analysis.metrics}
                    xAxis="time"
                    bands={[
                        {
                            axis: 'x',
                            from: shadedRange.startTimeMs,
                            to: shadedRange.endTimeMs,
                            color: 'chartPrimary',
                        },
                    ]}
                />
            </Card>
            <RowGroup hint={t('trim.hint')}>
                <SliderRow
                    label={t('trim.start')}
                    value={range.startTimeMs}
                    onSlide={(timeMs) =>
                        setDraggedRange(timeMs === null ? null : moveTrimStart(range, timeMs))
                    }
                    onChange={(timeMs) => setRange(moveTrimStart(range, timeMs))}
                    {...sliderProps}
                />
                <SliderRow
                    label={t('trim.end')}
                    value={range.endTimeMs}
                    onSlide={(timeMs) =>
                        setDraggedRange(
                            timeMs === null ? null : moveTrimEnd(range, timeMs, stopTimeMs),
                        )
                    }
                    onChange={(timeMs) => setRange(moveTrimEnd(range, timeMs, stopTimeMs))}
                    {...sliderProps}
                />
            </RowGroup>
            <TrimPreview session={{ ...session, metrics: analysis.metrics }} />
            {trim && (
                <Button
                    variant="secondary"
                    label={t('trim.reset')}
                    onPress={() => setRange(wholeRange)}
                />
            )}
        </EditorScreen>
    );
}

function TrimLoader({ session }: { session: Session }): ReactElement {
    const { t } = useTranslation('summary');
    const query = useSessionDetails(session.id);
    if (query.data) return <TrimEditor session={session} recording={query.data.recording} />;
    return (
        <EditorScreen title={t('trim.title')}>
            {session.entryMethod === 'manual' ? (
                <Notice message={t('trim.manual')} />
            ) : (
                <DetailsState query={query} />
            )}
        </EditorScreen>
    );
}

export function TrimSessionScreen(): ReactElement {
    return <SessionRoute component={TrimLoader} isEditor />;
}
