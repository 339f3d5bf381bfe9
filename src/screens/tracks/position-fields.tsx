import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Track } from '@/api/types';
import { Notice, Row, RowGroup, Spinner } from '@/components';
import { formatNumber } from '@/locale';
import type { Coordinate } from '@/metrics/types';
import { useServices } from '@/runtime/runtime-provider';
import { useSessionTrace } from '@/screens/shared/use-session-trace';
import { createOutlinePoints } from '@/tracks/lap';
import { filterPositioned, getCentre } from '@/tracks/path';

import type { TrackFormValues } from './track-form';
import { useLatestTrackSession } from './use-latest-track-session';

const COORDINATE_FRACTION_DIGITS = 4;

export function PositionFields({
    control,
    track,
}: {
    control: Control<TrackFormValues>;
    track: Track | null;
}): ReactElement {
    const { t } = useTranslation(['tracks', 'common']);
    const { location, lifecycle } = useServices();
    const { value: position, onChange: setPosition } = useController({
        control,
        name: 'position',
    }).field;
    const { trace } = useSessionTrace(useLatestTrackSession(track?.id ?? null));

    const lookup = useMutation({
        networkMode: 'always',
        /** Resolves to `null` when the permission is refused. */
        async mutationFn(): Promise<Coordinate | null> {
            const { status } = await location.requestPermission();
            if (status !== 'granted') return null;
            const { lat, lon } = await location.getCurrentFix();
            return { lat, lon };
        },
        onSuccess: (coordinate) => coordinate && setPosition(coordinate),
    });

    function copySessionPosition(): void {
        const points =
            trace && createOutlinePoints(filterPositioned(trace.samples), trace.fastestEffort);
        if (points) setPosition(getCentre(points));
    }

    const positionText = position
        ? t('position.value', {
              lat: formatNumber(position.lat, COORDINATE_FRACTION_DIGITS),
              lon: formatNumber(position.lon, COORDINATE_FRACTION_DIGITS),
          })
        : t('position.notSet');

    return (
        <>
            <RowGroup
                hint={t('position.hint')}
                error={lookup.isError ? t('position.failed') : undefined}
            >
                <Row emphasis="value" title={t('position.title')} value={positionText} />
                <Row
                    icon={LocateFixed}
                    title={t('position.useLocation')}
                    hasChevron={false}
                    right={lookup.isPending && <Spinner />}
                    onPress={() => lookup.mutate()}
                />
                {trace && (
                    <Row
                        icon={Route}
                        title={t('position.useSession')}
                        hasChevron={false}
                        onPress={copySessionPosition}
                    />
                )}
            </RowGroup>
            {lookup.data === null && (
                <Notice
                    tone="warning"
                    message={t('position.denied')}
                    action={{
                        label: t('common:actions.openSettings'),
                        onPress: () => void lifecycle.openSettings(),
                    }}
                />
            )}
        </>
    );
}
