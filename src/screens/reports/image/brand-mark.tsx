import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '@/theme/tokens';

/** The paths of `assets/mark.svg`. */
const MARK_PATH =
    'M352 790C258 724 206 622 206 512C206 336 340 204 512 204C684 204 818 336 818 512C818 622 766 724 672 790M440 450L532 388V660';

export function BrandMark({ size, color }: { size: number; color: ColorName }): ReactElement {
    const { colors } = useUnistyles().theme;
    return (
        <Svg width={size} height={size} viewBox="150 140 724 724">
            <Path
                d={MARK_PATH}
                fill="none"
                stroke={colors[color]}
                strokeWidth={96}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
