import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '@/api/types';
import { EmptyState, goBack, LoadingState, Screen } from '@/components';
import { useIsStableLoaded, useTrack } from '@/hooks/use-records';

/** Renders `component` for the route's `trackId`, or the state that prevents it. */
export function TrackRoute({
    component: Component,
}: {
    component: ComponentType<{ track: Track }>;
}): ReactElement {
    const { t } = useTranslation(['tracks', 'common']);
    const { trackId } = useLocalSearchParams<{ trackId: string }>();
    const track = useTrack(trackId);
    const isStableLoaded = useIsStableLoaded();
    if (track !== null) return <Component key={track.id} track={track} />;
    return (
        <Screen>
            {isStableLoaded ? (
                <EmptyState
                    icon={SearchX}
                    title={t('missing.title')}
                    message={t('missing.message')}
                    action={{ label: t('common:notFound.back'), onPress: goBack }}
                />
            ) : (
                <LoadingState />
            )}
        </Screen>
    );
}
