import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Track } from '@/api/types';
import { Metric, TrackMap } from '@/components';
import { useFormat } from '@/hooks/use-format';

const MIN_MAP_HEIGHT = 116;

const styles = StyleSheet.create((theme) => ({
    card: {
        flexGrow: 1,
        minHeight: MIN_MAP_HEIGHT + theme.space(4),
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.surface,
    },
    map: { position: 'absolute', inset: theme.space(2) },
}));

interface MapCardProps extends Pick<ComponentProps<typeof TrackMap>, 'trace' | 'sectionals'> {
    track: Track | null;
    distanceM: number | null;
    /** Defaults to whether there is a distance. */
    hasFix?: boolean;
}

/** The live map, in the height that its siblings leave. */
export function MapCard({
    track,
    distanceM,
    hasFix = distanceM !== null,
    ...mapProps
}: MapCardProps): ReactElement {
    const { t } = useTranslation('recording');
    const format = useFormat();
    const [height, setHeight] = useState(MIN_MAP_HEIGHT);
    const label = hasFix ? (track?.name ?? t('live.distance')) : t('live.waitingForGps');

    return (
        <View style={styles.card}>
            <View
                style={styles.map}
                onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
            >
                <TrackMap
                    label={t('live.map', { distance: format.formatDistance(distanceM) })}
                    track={track}
                    positionTimeMs="last"
                    height={height}
                    {...mapProps}
                >
                    <Metric align="center" label={label} {...format.measureDistance(distanceM)} />
                </TrackMap>
            </View>
        </View>
    );
}
