import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { FONT_FAMILIES, THEMES } from '@/theme/tokens';

const TRACK_PATH = 'M-30 176C90 176 150 166 220 138S330 82 420 74';
const TRACE_PATH = 'M-30 176C90 176 150 166 220 138C253 124.8 278 112.1 303.5 101.3';
const RIDER = { x: 303.5, y: 101.3 };
const SUN = { x: 322, y: 78, radius: 46 };

/** Points on `TRACE_PATH`, with the time of each 200 m of a quickening gallop. */
const SECTIONAL_MARKS = [
    { x: 56, y: 174.1, label: '12.4' },
    { x: 146, y: 161.3, label: '11.9' },
    { x: 228, y: 134.8, label: '11.5' },
];
const LABEL = { width: 46, height: 24, offset: 54 };

/** The first lot working up the gallops at sunrise. It is drawn for an accent background. */
export function GallopIllustration(): ReactElement {
    const { accent, accentControl, onAccent, background } = useUnistyles().theme.colors;
    const white = THEMES.dark.colors.text;

    return (
        <Svg width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="xMidYMax slice">
            <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius + 30} fill={white} opacity={0.18} />
            <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius + 15} fill={white} opacity={0.25} />
            <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius} fill={white} />
            <Path d="M0 112C70 96 130 128 200 116S330 96 390 110V200H0Z" fill={accentControl} />
            <Path d={`${TRACK_PATH}V210H-30Z`} fill={background} />
            <Path d={TRACK_PATH} fill="none" stroke={onAccent} strokeWidth={30} />
            <Path d={TRACE_PATH} fill="none" stroke={accent} strokeWidth={5} />
            {SECTIONAL_MARKS.map(({ x, y, label }) => (
                <G key={label} transform={`translate(${x} ${y})`}>
                    <Path
                        d={`M0 0V${LABEL.height - LABEL.offset}`}
                        stroke={onAccent}
                        strokeWidth={1.5}
                    />
                    <Circle r={4.5} fill={onAccent} stroke={accent} strokeWidth={2.5} />
                    <Rect
                        x={-LABEL.width / 2}
                        y={-LABEL.offset}
                        width={LABEL.width}
                        height={LABEL.height}
                        rx={LABEL.height / 2}
                        fill={onAccent}
                    />
                    <SvgText
                        y={-LABEL.offset + 16.5}
                        fill={white}
                        fontFamily={FONT_FAMILIES.bold}
                        fontSize={13}
                        textAnchor="middle"
                    >
                        {label}
                    </SvgText>
                </G>
            ))}
            <Circle cx={RIDER.x} cy={RIDER.y} r={13} fill={accent} opacity={0.35} />
            <Circle cx={RIDER.x} cy={RIDER.y} r={7} fill={white} />
        </Svg>
    );
}
