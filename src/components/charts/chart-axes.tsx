import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES } from '@/theme/tokens';

import type { ChartScales } from './chart-frame';

const LABEL_FONT_SIZE = 11;
const Y_TICK_COUNT = 3;
const Y_LABEL_GAP = 10;
/** An x label this close to an end of the axis is aligned to that end. */
const EDGE_DISTANCE = 24;

export interface AxisTick {
    value: number;
    label: string;
}

export interface AxisOptions {
    xTicks?: AxisTick[];
    /** Defaults to about three round values. */
    yTicks?: number[];
    formatY?: (y: number) => string;
    /** Follows the label of the top tick. */
    yUnit?: string;
}

interface ChartAxesProps extends AxisOptions {
    scales: ChartScales;
    height: number;
}

export function ChartAxes({
    scales,
    height,
    xTicks = [],
    yTicks = scales.y.ticks(Y_TICK_COUNT),
    formatY = scales.y.tickFormat(Y_TICK_COUNT),
    yUnit,
}: ChartAxesProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const [left, right] = scales.x.range();
    const topTick = Math.max(...yTicks);
    const labelProps = {
        fill: colors.textMuted,
        fontFamily: FONT_FAMILIES.medium,
        fontSize: LABEL_FONT_SIZE,
    };

    function getAnchor(x: number): 'start' | 'middle' | 'end' {
        if (x - left < EDGE_DISTANCE) return 'start';
        return right - x < EDGE_DISTANCE ? 'end' : 'middle';
    }

    return (
        <G>
            {yTicks.map((tick) => (
                <G key={tick}>
                    <Line
                        x1={left}
                        x2={right}
                        y1={scales.y(tick)}
                        y2={scales.y(tick)}
                        stroke={colors.hairline}
                    />
                    <Text x={right + Y_LABEL_GAP} y={scales.y(tick) + 4} {...labelProps}>
                        {yUnit && tick === topTick ? `${formatY(tick)} ${yUnit}` : formatY(tick)}
                    </Text>
                </G>
            ))}
            {xTicks.map(({ value, label }) => (
                <Text
                    key={value}
                    x={scales.x(value)}
                    y={height - 4}
                    textAnchor={getAnchor(scales.x(value))}
                    {...labelProps}
                >
                    {label}
                </Text>
            ))}
        </G>
    );
}
