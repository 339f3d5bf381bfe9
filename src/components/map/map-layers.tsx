import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { FinishLine } from '@/metrics/types';
import { FONT_FAMILIES } from '@/theme/tokens';

import type { Point, Projection } from './projection';
import { SHADE_COUNT, type Mark } from './trace-shapes';

const GROUND_WIDTH = 18;
const TRACE_WIDTH = 5.5;
const MARK_RADIUS = 9;
const FINISH_LINE_HALF_LENGTH = 16;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function GroundLayer({
    path,
    hasCentreLine,
}: {
    path: string;
    hasCentreLine: boolean;
}): ReactElement {
    const { colors } = useUnistyles().theme;
    return (
        <G {...ROUND_STROKE}>
            <Path d={path} stroke={colors.surfaceRaised} strokeWidth={GROUND_WIDTH} />
            {hasCentreLine && <Path d={path} stroke={colors.chartPrimary} strokeWidth={2} />}
        </G>
    );
}

export function TraceLayer({ shadePaths }: { shadePaths: string[] }): ReactElement {
    const { colors } = useUnistyles().theme;
    const getShade = scaleLinear([0, SHADE_COUNT - 1], [colors.traceSlow, colors.traceFast]);
    return (
        <G>
            {shadePaths.map(
                (path, shadeIndex) =>
                    path !== '' && (
                        <Path
                            key={shadeIndex}
                            d={path}
                            stroke={getShade(shadeIndex)}
                            strokeWidth={TRACE_WIDTH}
                            {...ROUND_STROKE}
                        />
                    ),
            )}
        </G>
    );
}

export function MarkLayer({ marks }: { marks: Mark[] }): ReactElement {
    const { colors } = useUnistyles().theme;
    return (
        <G>
            {marks.map(({ x, y, label }) => (
                <G key={label}>
                    <Circle cx={x} cy={y} r={MARK_RADIUS} fill={colors.background} />
                    <Text
                        x={x}
                        y={y + 3.6}
                        fill={colors.text}
                        fontFamily={FONT_FAMILIES.bold}
                        fontSize={10}
                        textAnchor="middle"
                    >
                        {label}
                    </Text>
                </G>
            ))}
        </G>
    );
}

/** Drawn at a fixed length, so that it is visible at any scale. */
export function FinishLineLayer({
    finishLine,
    projection,
}: {
    finishLine: FinishLine;
    projection: Projection;
}): ReactElement {
    const { colors } = useUnistyles().theme;
    const from = projection.project(finishLine.from);
    const to = projection.project(finishLine.to);
    const angleDeg = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
    const lineProps = {
        x1: -FINISH_LINE_HALF_LENGTH,
        x2: FINISH_LINE_HALF_LENGTH,
        strokeWidth: 4,
        stroke: colors.text,
        strokeDasharray: [4, 4],
    };
    return (
        <G
            transform={`translate(${(from.x + to.x) / 2} ${(from.y + to.y) / 2}) rotate(${angleDeg})`}
        >
            <Line
                {...lineProps}
                y1={0}
                y2={0}
                stroke={colors.background}
                strokeWidth={8}
                strokeDasharray={undefined}
            />
            <Line {...lineProps} y1={-2} y2={-2} />
            <Line {...lineProps} y1={2} y2={2} strokeDashoffset={4} />
        </G>
    );
}

export function PositionLayer({ x, y }: Point): ReactElement {
    const { colors } = useUnistyles().theme;
    return (
        <G>
            <Circle cx={x} cy={y} r={15} fill={colors.chartPrimary} opacity={0.25} />
            <Circle cx={x} cy={y} r={7} fill={colors.text} />
        </G>
    );
}
