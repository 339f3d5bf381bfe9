import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import type { Coordinate } from '@/metrics/types';
import type { TrackGeometry } from '@/tracks/outline';
import { placeOutline } from '@/tracks/place-outline';

import { useLayoutWidth } from '../charts/use-layout-width';
import { FinishLineLayer, GroundLayer, MarkLayer, PositionLayer, TraceLayer } from './map-layers';
import { createProjection, type Point } from './projection';
import {
    createMarks,
    createPolylinePath,
    createShadePaths,
    createVertices,
    getPositionAt,
    selectWorkVertices,
    type MapPoint,
    type MapSectional,
} from './trace-shapes';

const MAP_PADDING = 17;
/** Size of the area that `children` need free of the trace and outline. */
const CENTRE_CONTENT_SIZE = { width: 120, height: 60 };
const EMPTY_TRACE: MapPoint[] = [];

const styles = StyleSheet.create((theme) => ({
    map: (height: number) => ({ height }),
    centre: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'none',
    },
    centreBacking: (isCovering: boolean) => ({
        maxWidth: '55%',
        paddingHorizontal: theme.space(2),
        ...(isCovering && {
            position: 'absolute',
            bottom: 0,
            borderRadius: theme.radius.tile,
            backgroundColor: theme.colors.surface,
        }),
    }),
}));

/** `children` sit in the infield, or at the bottom when the trace crosses the centre. */
interface TrackMapProps extends PropsWithChildren {
    /** The text alternative. */
    label: string;
    track: TrackGeometry | null;
    trace?: readonly MapPoint[];
    sectionals?: MapSectional[];
    /** Time of the horse's marker: `last` for a live map. No marker when omitted. */
    positionTimeMs?: number | 'last';
    height?: number;
    /** By default the map is rotated so that the track fills its width. */
    isNorthUp?: boolean;
    onPressCoordinate?: (coordinate: Coordinate) => void;
}

export function TrackMap({
    label,
    track,
    trace = EMPTY_TRACE,
    sectionals = [],
    positionTimeMs,
    height = 170,
    isNorthUp = false,
    onPressCoordinate,
    children,
}: TrackMapProps): ReactElement {
    const [width, handleLayout] = useLayoutWidth();
    const scene = useMemo(() => {
        const vertices = createVertices(trace);
        const outline = track && placeOutline(track, selectWorkVertices(vertices));
        const coordinates = [...(outline ?? []), ...vertices];
        if (width === 0 || coordinates.length === 0) return null;
        // A closed outline repeats its first point, which would tilt the principal axis.
        const levelledCoordinates = isNorthUp
            ? []
            : (outline?.slice(outline.length > 2 ? 1 : 0) ?? vertices);
        const projection = createProjection(coordinates, levelledCoordinates, {
            width,
            height,
            padding: MAP_PADDING,
        });
        const shadePaths = createShadePaths(vertices, projection);
        const isNearCentre = ({ x, y }: Point): boolean =>
            Math.abs(x - width / 2) < CENTRE_CONTENT_SIZE.width / 2 &&
            Math.abs(y - height / 2) < CENTRE_CONTENT_SIZE.height / 2;
        return {
            vertices,
            projection,
            shadePaths,
            // Without an outline, the trace itself shows where the ground is.
            groundPath: outline ? createPolylinePath(outline, projection) : shadePaths.join(''),
            isCentreCovered:
                outline?.length === 2 || coordinates.map(projection.project).some(isNearCentre),
        };
    }, [track, trace, width, height, isNorthUp]);

    const tapGesture = Gesture.Tap()
        .enabled(onPressCoordinate !== undefined)
        .runOnJS(true)
        .onEnd((event) => scene && onPressCoordinate?.(scene.projection.invert(event)));
    const hasTrace = scene !== null && scene.vertices.length > 0;
    const position =
        hasTrace && positionTimeMs !== undefined
            ? scene.projection.project(
                  getPositionAt(
                      scene.vertices,
                      positionTimeMs === 'last' ? Infinity : positionTimeMs,
                  ),
              )
            : null;

    return (
        <View onLayout={handleLayout} style={styles.map(height)}>
            <GestureDetector gesture={tapGesture} touchAction="pan-y">
                <View accessible role="img" aria-label={label} collapsable={false}>
                    {scene && (
                        <Svg width={width} height={height}>
                            {scene.groundPath !== '' && (
                                <GroundLayer path={scene.groundPath} hasCentreLine={!hasTrace} />
                            )}
                            <TraceLayer shadePaths={scene.shadePaths} />
                            {track?.finishLine && (
                                <FinishLineLayer
                                    finishLine={track.finishLine}
                                    projection={scene.projection}
                                />
                            )}
                            {hasTrace && (
                                <MarkLayer
                                    marks={createMarks(
                                        scene.vertices,
                                        sectionals,
                                        scene.projection,
                                        position,
                                    )}
                                />
                            )}
                            {position && <PositionLayer {...position} />}
                        </Svg>
                    )}
                </View>
            </GestureDetector>
            {children ? (
                <View style={styles.centre}>
                    <View style={styles.centreBacking(scene?.isCentreCovered ?? false)}>
                        {children}
                    </View>
                </View>
            ) : null}
        </View>
    );
}
