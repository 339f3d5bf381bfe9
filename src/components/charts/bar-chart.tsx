import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { MISSING_VALUE } from '@/locale';
import type { ColorName } from '@/theme/tokens';

import { ChartFrame, type ChartProps, type ChartScales } from './chart-frame';

const BAR_WIDTH_SHARE = 0.66;
const MAX_BAR_WIDTH = 28;
/** A zero stays visible, unlike a missing value. */
const MIN_BAR_HEIGHT = 2;
const MUTED_OPACITY = 0.38;
const HEADROOM_FACTOR = 1.08;

interface Bar {
    value: number | null;
    /** The tooltip's title. */
    label: string;
    isMuted?: boolean;
}

/** The `value` of each of `xTicks` is a bar's index. */
interface BarChartProps extends ChartProps {
    bars: Bar[];
    formatValue: (value: number) => string;
    color?: ColorName;
}

export function BarChart({
    bars,
    formatValue,
    color = 'chartPrimary',
    height = 150,
    ...chartProps
}: BarChartProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const maxValue = Math.max(1, ...bars.map((bar) => bar.value ?? 0));

    function renderBars({ x, y }: ChartScales): (ReactElement | null)[] {
        const barWidth = Math.min((x(1) - x(0)) * BAR_WIDTH_SHARE, MAX_BAR_WIDTH);
        return bars.map(({ value, isMuted }, index) => {
            if (value === null) return null;
            const barHeight = Math.max(y(0) - y(value), MIN_BAR_HEIGHT);
            return (
                <Rect
                    key={index}
                    x={x(index) - barWidth / 2}
                    y={y(0) - barHeight}
                    width={barWidth}
                    height={barHeight}
                    rx={Math.min(barWidth / 2, 5)}
                    fill={colors[color]}
                    opacity={isMuted ? MUTED_OPACITY : 1}
                />
            );
        });
    }

    return (
        <ChartFrame
            height={height}
            xDomain={[-0.5, bars.length - 0.5]}
            yDomain={[0, maxValue * HEADROOM_FACTOR]}
            snapX={(x) => (bars.length === 0 ? null : clamp(Math.round(x), 0, bars.length - 1))}
            getTooltip={(index) => {
                const { label, value } = bars[index];
                return {
                    title: label,
                    lines: [{ text: value === null ? MISSING_VALUE : formatValue(value), color }],
                };
            }}
            renderPlot={renderBars}
            {...chartProps}
        />
    );
}
