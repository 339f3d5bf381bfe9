import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Track } from '@/api/types';
import {
    Badge,
    Card,
    CardHeading,
    EmptyState,
    HStack,
    IconButton,
    LoadingState,
    PendingCloud,
    Screen,
    TrackMap,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useStable, useTracks } from '@/hooks/use-records';
import { usePendingState, useSyncNow } from '@/hooks/use-sync';
import { joinFacts } from '@/locale';
import { measurePath } from '@/tracks/path';

function openNewTrack(): void {
    router.push('/settings/tracks/new');
}

function TrackCard({ track, isDefault }: { track: Track; isDefault: boolean }): ReactElement {
    const { t } = useTranslation(['tracks', 'common']);
    const { formatDistance } = useFormat();
    const pendingState = usePendingState('tracks', track.id);
    const { outline } = track;
    const isRecorded = outline?.kind === 'recorded';
    const facts = joinFacts(
        t(`common:surface.${track.surface}`),
        outline && t(`shape.${outline.kind}`),
        outline &&
            formatDistance(isRecorded ? measurePath(outline.points).lengthM : outline.lengthM),
    );
    return (
        <Card onPress={() => router.push(`/settings/tracks/${track.id}`)}>
            <CardHeading
                title={track.name}
                subtitle={facts}
                right={<PendingCloud state={pendingState} />}
            />
            {outline && (
                <TrackMap
                    label={t('map', { track: track.name })}
                    // A template's position is an estimate, so the true finish line may not lie on it.
                    track={isRecorded ? track : { ...track, finishLine: null }}
                    height={outline.kind === 'straight' ? 40 : 116}
                />
            )}
            {(isDefault || track.finishLine) && (
                <HStack gap={1} isWrapping>
                    {isDefault && <Badge tone="info" label={t('default')} />}
                    {track.finishLine && <Badge icon={Flag} label={t('hasFinishLine')} />}
                </HStack>
            )}
        </Card>
    );
}

export function TracksScreen(): ReactElement {
    const { t } = useTranslation('tracks');
    const stable = useStable();
    const tracks = useTracks();
    const syncNow = useSyncNow();
    const isEmpty = stable !== null && tracks.length === 0;
    return (
        <Screen
            title={t('title')}
            right={
                !isEmpty && (
                    <IconButton
                        variant="primary"
                        icon={Plus}
                        label={t('add')}
                        onPress={openNewTrack}
                    />
                )
            }
            onRefresh={syncNow}
        >
            {stable === null && <LoadingState />}
            {isEmpty && (
                <EmptyState
                    icon={Route}
                    title={t('empty.title')}
                    message={t('empty.message')}
                    action={{ label: t('add'), icon: Plus, onPress: openNewTrack }}
                />
            )}
            {tracks.map((track) => (
                <TrackCard
                    key={track.id}
                    track={track}
                    isDefault={track.id === stable?.defaultTrackId}
                />
            ))}
        </Screen>
    );
}
