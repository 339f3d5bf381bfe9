import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { MISSING_VALUE } from '@/locale';
import type { ColorName } from '@/theme/tokens';

import {
    filterDefined,
    findNearestPoint,
    getExtent,
    getPaddedDomain,
    type ChartPoint,
    type Domain,
} from './chart-data';
import { ChartFrame, type ChartProps, type ChartScales } from './chart-frame';
import type { TooltipContent } from './chart-tooltip';
import { getSeriesColor, SeriesLayer, type Series } from './series-layer';

const BAND_OPACITY = 0.13;
/** A series has no value at the scrubbed x when its nearest point is beyond this share of the axis. */
const MAX_SCRUB_DISTANCE_SHARE = 0.03;

/** A shaded range of one axis, clamped to its domain. */
interface Band {
    from: number;
    to: number;
    color: ColorName;
    axis?: 'x' | 'y';
}

interface LineChartProps extends ChartProps {
    /** The first series is drawn on top. */
    series: Series[];
    /** The tooltip's title. */
    formatX: (x: number) => string;
    xDomain?: Domain;
    yDomain?: Domain;
    bands?: Band[];
}

function BandLayer({ band, scales }: { band: Band; scales: ChartScales }): ReactElement {
    const { colors } = useUnistyles().theme;
    const { from, to, axis = 'y' } = band;
    const bandRange = [from, to].map((value) => scales[axis].copy().clamp(true)(value));
    const [left, right] = axis === 'x' ? bandRange : scales.x.range();
    const [bottom, top] = axis === 'y' ? bandRange : scales.y.range();
    return (
        <Rect
            x={left}
            y={top}
            width={right - left}
            height={bottom - top}
            fill={colors[band.color]}
            opacity={BAND_OPACITY}
        />
    );
}

export function LineChart({
    series,
    formatX,
    xDomain,
    yDomain,
    bands = [],
    ...chartProps
}: LineChartProps): ReactElement {
    const axisPoints = series
        .filter(({ ownDomain }) => !ownDomain)
        .flatMap(({ points }) => filterDefined(points));
    const scrubbableSeries = series.filter(({ formatValue }) => formatValue);
    const resolvedXDomain =
        xDomain ?? getExtent(series.flatMap(({ points }) => points.map((point) => point.x)));
    const maxScrubDistance = (resolvedXDomain[1] - resolvedXDomain[0]) * MAX_SCRUB_DISTANCE_SHARE;

    function findScrubbedPoint(
        { points, formatValue }: Series,
        x: number | null,
    ): ChartPoint | undefined {
        if (x === null || !formatValue) return undefined;
        const point = findNearestPoint(points, x);
        return point && Math.abs(point.x - x) <= maxScrubDistance ? point : undefined;
    }

    function getTooltip(x: number): TooltipContent {
        const lines = scrubbableSeries.map((oneSeries) => {
            const y = findScrubbedPoint(oneSeries, x)?.y ?? null;
            return {
                text: (y !== null && oneSeries.formatValue?.(y)) || MISSING_VALUE,
                color: getSeriesColor(oneSeries),
            };
        });
        return { title: formatX(x), lines };
    }

    return (
        <ChartFrame
            xDomain={resolvedXDomain}
            yDomain={yDomain ?? getPaddedDomain(axisPoints.map((point) => point.y))}
            snapX={(x) =>
                findNearestPoint(
                    scrubbableSeries.flatMap(({ points }) => filterDefined(points)),
                    x,
                )?.x ?? null
            }
            getTooltip={getTooltip}
            renderBackground={(scales) =>
                bands.map((band, index) => <BandLayer key={index} band={band} scales={scales} />)
            }
            renderPlot={(scales, scrubbedX) =>
                series
                    .map((oneSeries, index) => (
                        <SeriesLayer
                            key={index}
                            series={oneSeries}
                            scales={scales}
                            scrubbedPoint={findScrubbedPoint(oneSeries, scrubbedX)}
                        />
                    ))
                    .reverse()
            }
            {...chartProps}
        />
    );
}
