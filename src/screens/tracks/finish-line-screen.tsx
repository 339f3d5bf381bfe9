import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '@/api/types';
import {
    Button,
    Card,
    EditorScreen,
    EmptyState,
    goBack,
    RowGroup,
    SliderRow,
    TrackMap,
    useUnsavedChangesGuard,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/hooks/use-history';
import { useStableActions } from '@/hooks/use-stable-actions';
import { analyzeRecording } from '@/metrics/analyze-recording';
import type { Coordinate, FinishLine } from '@/metrics/types';
import { DetailsState } from '@/screens/shared/details-state';
import { trySave } from '@/screens/shared/try-save';
import { useSessionTrace, type SessionTrace } from '@/screens/shared/use-session-trace';
import {
    createFinishLine,
    findNearestDistanceM,
    FINISH_LINE_STEP_M,
    getFinishLineCentre,
} from '@/tracks/finish-line';
import { createOutlinePoints } from '@/tracks/lap';
import { filterPositioned, measurePath } from '@/tracks/path';

import { TrackRoute } from './track-route';
import { useLatestTrackSession } from './use-latest-track-session';

/** The track's finish line, or else the finish detected in `trace`. */
function getInitialPosition(
    { finishLine }: Track,
    trace: SessionTrace | null,
): Coordinate | undefined {
    if (finishLine) return getFinishLineCentre(finishLine);
    const finishTimeMs = trace?.fastestEffort?.finishTimeMs ?? Infinity;
    return filterPositioned(trace?.samples ?? []).findLast(({ timeMs }) => timeMs <= finishTimeMs);
}

interface FinishLineEditorProps {
    track: Track;
    /** Measured ground. A template outline is only an estimate, so a line on it could be missed. */
    points: Coordinate[];
    trace: SessionTrace | null;
    hint: string;
    /** Returns whether `finishLine` was saved. */
    onSave: (finishLine: FinishLine | null) => boolean;
}

function FinishLineEditor({
    track,
    points,
    trace,
    hint,
    onSave,
}: FinishLineEditorProps): ReactElement {
    const { t } = useTranslation('tracks');
    const { formatLength } = useFormat();
    const path = useMemo(() => measurePath(points), [points]);
    const [initialDistanceM] = useState(() =>
        findNearestDistanceM(path, getInitialPosition(track, trace) ?? points[points.length - 1]),
    );
    const [distanceM, setDistanceM] = useState(initialDistanceM);
    const [draggedDistanceM, setDraggedDistanceM] = useState<number | null>(null);
    const leaveScreen = useUnsavedChangesGuard(distanceM !== initialDistanceM);
    const finishLine = createFinishLine(path, draggedDistanceM ?? distanceM);

    function saveFinishLine(line: FinishLine | null): void {
        if (onSave(line)) leaveScreen();
    }

    return (
        <EditorScreen
            title={t('finishLine.title')}
            subtitle={t('finishLine.subtitle')}
            gap={3}
            footer={
                <Button label={t('finishLine.save')} onPress={() => saveFinishLine(finishLine)} />
            }
        >
            <Card>
                <TrackMap
                    label={t('finishLine.map')}
                    height={220}
                    track={{ ...track, finishLine, outline: { kind: 'recorded', points } }}
                    trace={trace?.samples}
                    onPressCoordinate={(coordinate) =>
                        setDistanceM(findNearestDistanceM(path, coordinate))
                    }
                />
            </Card>
            <RowGroup hint={hint}>
                <SliderRow
                    label={t('finishLine.distance')}
                    value={distanceM}
                    min={0}
                    max={Math.floor(path.lengthM)}
                    step={FINISH_LINE_STEP_M}
                    formatValue={formatLength}
                    onChange={setDistanceM}
                    onSlide={setDraggedDistanceM}
                />
            </RowGroup>
            {track.finishLine && (
                <Button
                    variant="destructive"
                    label={t('finishLine.remove')}
                    onPress={() => saveFinishLine(null)}
                />
            )}
        </EditorScreen>
    );
}

/** With a `sessionId` parameter, the line is placed on that session, whose times are then recomputed. */
function FinishLineLoader({ track }: { track: Track }): ReactElement {
    const { t } = useTranslation(['tracks', 'common']);
    const actions = useStableActions();
    const chosenSession = useSession(useLocalSearchParams<{ sessionId?: string }>().sessionId);
    const recordedPoints = track.outline?.kind === 'recorded' ? track.outline.points : null;
    const latestSession = useLatestTrackSession(recordedPoints ? null : track.id);
    const session = chosenSession ?? latestSession;
    const { query, trace } = useSessionTrace(session);
    const tracePoints = useMemo(
        () => trace && createOutlinePoints(filterPositioned(trace.samples), trace.fastestEffort),
        [trace],
    );
    const points = session ? tracePoints : recordedPoints;

    function saveFinishLine(finishLine: FinishLine | null): boolean {
        return trySave(() => {
            actions.updateTrack(track.id, { finishLine });
            if (chosenSession && trace) {
                const { id, trim } = chosenSession;
                actions.trimSession(
                    id,
                    trim,
                    analyzeRecording(trace.recording, { finishLine, trim }),
                );
            }
        });
    }

    if (points) {
        const hint = t(chosenSession ? 'finishLine.appliesToSession' : 'finishLine.appliesToNew');
        return (
            <FinishLineEditor
                track={track}
                points={points}
                trace={trace}
                hint={hint}
                onSave={saveFinishLine}
            />
        );
    }
    return (
        <EditorScreen title={t('finishLine.title')}>
            {session && trace === null ? (
                <DetailsState query={query} />
            ) : (
                <EmptyState
                    icon={Flag}
                    title={t('finishLine.emptyTitle')}
                    message={t('finishLine.emptyMessage')}
                    action={{ label: t('common:notFound.back'), onPress: goBack }}
                />
            )}
            {track.finishLine && (
                <Button
                    variant="destructive"
                    label={t('finishLine.remove')}
                    onPress={() => saveFinishLine(null) && goBack()}
                />
            )}
        </EditorScreen>
    );
}

export function FinishLineScreen(): ReactElement {
    return <TrackRoute component={FinishLineLoader} />;
}
