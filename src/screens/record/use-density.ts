import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 780;

/** A `compact` screen shrinks its content, so that a rider never has to scroll. */
export type Density = 'regular' | 'compact';

export function useDensity(): Density {
    return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 'compact' : 'regular';
}
