import { curveCatmullRom, lineRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { Limb } from '@/metrics/types';

/** Angle from the toe to each heel. */
const HEEL_ANGLE_RAD = (160 * Math.PI) / 180;
/** Share of the radius that is the hoof outline, sized by peak load. The load curve adds the rest. */
const OUTLINE_SHARE = 0.62;
/** Size of the innermost ring relative to the outermost. */
const INNER_RING_SCALE = 0.3;
const INNER_RING_OPACITY = 0.3;
const OUTER_STROKE_WIDTH = 3.5;
/** Load extends the toe most, so the centre sits below the middle of the drawing. */
const CENTRE_Y_SHARE = 0.55;

interface HoofFingerprintProps {
    limb: Limb;
    /** Load curves in g, earliest first; the last is drawn outermost. */
    rings: number[][];
    /** The horse's usual load curve, drawn dotted at the scale of the outermost ring. */
    usualCurve?: number[];
    /** The load at full radius. Limbs shown together must share it. */
    maxLoadG: number;
    /** The text alternative. */
    label: string;
    size?: number;
}

/** Wraps the load curve of stance around a hoof, from heel to heel, with radius for load. */
export function HoofFingerprint({
    limb,
    rings,
    usualCurve,
    maxLoadG,
    label,
    size = 128,
}: HoofFingerprintProps): ReactElement {
    const { colors } = useUnistyles().theme;
    const color = limb.startsWith('L') ? colors.chartPrimary : colors.chartSecondary;
    const maxRadius = size * CENTRE_Y_SHARE - OUTER_STROKE_WIDTH;

    function createRingPath(curve: number[], scale: number): string | undefined {
        const peakLoadG = Math.max(...curve);
        const radiusPerG = (scale * maxRadius) / maxLoadG;
        const path = lineRadial<number>()
            .angle((_loadG, index) => HEEL_ANGLE_RAD * ((2 * index) / (curve.length - 1) - 1))
            .radius(
                (loadG) => radiusPerG * (OUTLINE_SHARE * peakLoadG + (1 - OUTLINE_SHARE) * loadG),
            )
            .curve(curveCatmullRom)(curve);
        return path ?? undefined;
    }

    return (
        <View accessible role="img" aria-label={label}>
            <Svg width={size * 1.1} height={size}>
                <G
                    transform={`translate(${size * 0.55} ${size * CENTRE_Y_SHARE})`}
                    fill="none"
                    strokeLinecap="round"
                >
                    {usualCurve && (
                        <Path
                            d={createRingPath(usualCurve, 1)}
                            stroke={colors.textMuted}
                            strokeWidth={1.25}
                            strokeDasharray={[1, 4]}
                        />
                    )}
                    {rings.map((curve, index) => {
                        const ratio = rings.length === 1 ? 1 : index / (rings.length - 1);
                        return (
                            <Path
                                key={index}
                                d={createRingPath(
                                    curve,
                                    INNER_RING_SCALE + (1 - INNER_RING_SCALE) * ratio,
                                )}
                                stroke={color}
                                strokeWidth={ratio === 1 ? OUTER_STROKE_WIDTH : 1.75}
                                opacity={ratio === 1 ? 1 : INNER_RING_OPACITY + 0.45 * ratio}
                            />
                        );
                    })}
                </G>
            </Svg>
        </View>
    );
}
