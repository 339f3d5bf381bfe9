import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '@/api/types';
import { useIsStableLoaded, useTrack } from '@/hooks/use-records';
import { MissingRecord } from '@/screens/shared/missing-record';

/** Renders `component` for the route's `trackId`, or the state that prevents it. */
export function TrackRoute({
    component: Component,
}: {
    component: ComponentType<{ track: Track }>;
}): ReactElement {
    const { t } = useTranslation('tracks');
    const { trackId } = useLocalSearchParams<{ trackId: string }>();
    const track = useTrack(trackId);
    const isStableLoaded = useIsStableLoaded();
    if (track !== null) return <Component key={track.id} track={track} />;
    return (
        <MissingRecord
            title={t('missing.title')}
            message={t('missing.message')}
            isLoading={!isStableLoaded}
        />
    );
}
