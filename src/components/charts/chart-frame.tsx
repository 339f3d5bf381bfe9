import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useHaptics } from '@/hooks/use-haptics';

import { ChartAxes, type AxisOptions } from './chart-axes';
import type { Domain } from './chart-data';
import { ChartTooltip, type TooltipContent } from './chart-tooltip';
import { useLayoutWidth } from './use-layout-width';

/** Around the plot: the right margin holds the y axis, the bottom one the x axis. */
const MARGINS = { top: 10, right: 38, bottom: 24, left: 6 };
const UNIT_LABEL_WIDTH = 22;
const SCRUB_ACTIVATION_DISTANCE = 6;
const SCROLL_ACTIVATION_DISTANCE = 14;

const styles = StyleSheet.create({ frame: (height: number) => ({ height }) });

export interface ChartScales {
    x: ScaleLinear<number, number>;
    y: ScaleLinear<number, number>;
}

export interface ChartProps extends AxisOptions {
    /** The text alternative: one sentence with the figures that the chart shows. */
    label: string;
    height?: number;
}

interface ChartFrameProps extends ChartProps {
    xDomain: Domain;
    yDomain: Domain;
    /** The x of the datum nearest to a touch at `x`. */
    snapX: (x: number) => number | null;
    getTooltip: (x: number) => TooltipContent;
    renderBackground?: (scales: ChartScales) => ReactNode;
    renderPlot: (scales: ChartScales, scrubbedX: number | null) => ReactNode;
}

/** Axes, scales and scrubbing, shared by every chart. */
export function ChartFrame({
    label,
    height = 172,
    xDomain,
    yDomain,
    snapX,
    getTooltip,
    renderBackground,
    renderPlot,
    ...axisOptions
}: ChartFrameProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const haptics = useHaptics();
    const [width, handleLayout] = useLayoutWidth();
    const [scrubbedX, setScrubbedX] = useState<number | null>(null);
    const plotRight = width - MARGINS.right - (axisOptions.yUnit ? UNIT_LABEL_WIDTH : 0);
    const plotTop = MARGINS.top;
    const plotBottom = height - MARGINS.bottom;
    const scales = {
        x: scaleLinear(xDomain, [MARGINS.left, plotRight]),
        y: scaleLinear(yDomain, [plotBottom, plotTop]),
    };

    function scrubTo(event: { x: number }): void {
        const x = snapX(scales.x.invert(event.x));
        if (x === scrubbedX) return;
        if (scrubbedX !== null) haptics.play('selection');
        setScrubbedX(x);
    }

    const scrubGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SCRUB_ACTIVATION_DISTANCE, SCRUB_ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
        .onBegin(scrubTo)
        .onUpdate(scrubTo)
        .onFinalize(() => setScrubbedX(null));

    return (
        <View onLayout={handleLayout} style={styles.frame(height)}>
            <GestureDetector gesture={scrubGesture} touchAction="pan-y">
                <View accessible role="img" aria-label={label} collapsable={false}>
                    {width > 0 && (
                        <Svg width={width} height={height}>
                            {renderBackground?.(scales)}
                            <ChartAxes scales={scales} height={height} {...axisOptions} />
                            {scrubbedX !== null && (
                                <Line
                                    x1={scales.x(scrubbedX)}
                                    x2={scales.x(scrubbedX)}
                                    y1={plotTop}
                                    y2={plotBottom}
                                    stroke={colors.textMuted}
                                />
                            )}
                            {renderPlot(scales, scrubbedX)}
                        </Svg>
                    )}
                </View>
            </GestureDetector>
            {scrubbedX !== null && (
                <ChartTooltip
                    side={scales.x(scrubbedX) > width / 2 ? 'left' : 'right'}
                    {...getTooltip(scrubbedX)}
                />
            )}
        </View>
    );
}
