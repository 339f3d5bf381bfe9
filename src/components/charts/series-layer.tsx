import { area, curveLinear, curveMonotoneX, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

import { downsamplePoints, filterDefined, type ChartPoint, type Domain } from './chart-data';
import type { ChartScales } from './chart-frame';

const AREA_OPACITY = 0.1;
const MARKER_RADIUS = 5;

export interface Series {
    /** In ascending x. */
    points: ChartPoint[];
    /** Defaults to `chartPrimary`, or `textMuted` when dotted. */
    color?: ColorName;
    /** `dotted` is for a comparison, a mean or a trend line. */
    variant?: 'line' | 'area' | 'dotted';
    markers?: 'all' | 'last' | ChartPoint[];
    isSmooth?: boolean;
    /** Draws the series against this range instead of the y axis. */
    ownDomain?: Domain;
    /** The series' line in the tooltip. Without it, the series cannot be scrubbed. */
    formatValue?: (y: number) => string;
}

export function getSeriesColor({ color, variant }: Series): ColorName {
    return color ?? (variant === 'dotted' ? 'textMuted' : 'chartPrimary');
}

function getMarkerPoints({ points, markers = [] }: Series): ChartPoint[] {
    if (markers === 'all') return points;
    return markers === 'last' ? filterDefined(points).slice(-1) : markers;
}

interface SeriesLayerProps {
    series: Series;
    scales: ChartScales;
    scrubbedPoint?: ChartPoint;
}

export function SeriesLayer({ series, scales, scrubbedPoint }: SeriesLayerProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const color = colors[getSeriesColor(series)];
    const isDotted = series.variant === 'dotted';
    const scaleY = series.ownDomain ? scales.y.copy().domain(series.ownDomain) : scales.y;
    const getX = (point: ChartPoint): number => scales.x(point.x);
    const getY = (point: ChartPoint): number => scaleY(point.y ?? 0);
    const isDefined = (point: ChartPoint): boolean => point.y !== null;
    const curve = series.isSmooth ? curveMonotoneX : curveLinear;
    const points = downsamplePoints(series.points);
    const linePath = line(getX, getY).defined(isDefined).curve(curve)(points);
    const areaPath =
        series.variant === 'area' &&
        area(getX, scaleY.range()[0], getY).defined(isDefined).curve(curve)(points);
    const markerPoints = filterDefined([
        ...getMarkerPoints(series),
        ...(scrubbedPoint ? [scrubbedPoint] : []),
    ]);

    return (
        <G>
            {areaPath ? <Path d={areaPath} fill={color} opacity={AREA_OPACITY} /> : null}
            {linePath ? (
                <Path
                    d={linePath}
                    fill="none"
                    stroke={color}
                    strokeWidth={isDotted ? 1.5 : 2.25}
                    strokeDasharray={isDotted ? [2, 4] : undefined}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            ) : null}
            {markerPoints.map((point, index) => (
                <Circle
                    key={index}
                    cx={getX(point)}
                    cy={getY(point)}
                    r={MARKER_RADIUS}
                    fill={color}
                    stroke={colors.surface}
                    strokeWidth={1.5}
                />
            ))}
        </G>
    );
}
