import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
    AccentHeader,
    Banner,
    Card,
    CardHeading,
    Metric,
    MetricGrid,
    Notice,
    RecoveryFigures,
    Screen,
    Text,
} from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useTrack } from '@/hooks/use-records';
import type { BoardSession } from '@/live/board';
import {
    formatCountdown,
    formatDuration,
    formatElapsed,
    joinFacts,
    measureHeartRate,
} from '@/locale';
import { selectSectionals } from '@/metrics/sectionals';
import { DropoutBanners } from '@/screens/shared/dropout-banners';
import { FigureRow, HeartRateFigure, SpeedFigure } from '@/screens/shared/hero-figures';
import { MapCard } from '@/screens/shared/map-card';

import { ClosingTimesCard } from './closing-times-card';
import { DisconnectedState } from './disconnected-state';
import { SplitsCard } from './splits-card';

const styles = StyleSheet.create({
    map: { flexGrow: 1, minHeight: 190 },
});

interface SessionProps {
    session: BoardSession;
}

function Header({
    session: { horseName, riderName, readings, staleAgeMs },
}: SessionProps): ReactElement {
    const { t } = useTranslation('live');
    const isRecovering = readings.phase === 'recovering';
    return (
        <>
            <AccentHeader
                title={horseName}
                subtitle={joinFacts(isRecovering && t('recovering'), riderName)}
                right={
                    !isRecovering && (
                        <Text role="timer" variant="heading" color="onAccent" isTabular>
                            {formatElapsed(readings.elapsedS * 1000)}
                        </Text>
                    )
                }
            />
            {staleAgeMs !== null && (
                <Banner
                    icon={ClockAlert}
                    message={t('horse.staleMessage', { duration: formatDuration(staleAgeMs) })}
                />
            )}
            <DropoutBanners lostSensors={readings.lostSensors} elapsedS={readings.elapsedS} />
        </>
    );
}

function MapAndTimes({ session }: SessionProps): ReactElement {
    const format = useFormat();
    const track = useTrack(session.trackId);
    const sectionals = selectSectionals(session.progress, format.units);

    return (
        <>
            <View style={styles.map}>
                <MapCard
                    track={track}
                    trace={session.progress.trace}
                    sectionals={sectionals}
                    distanceM={session.readings.distanceM}
                />
            </View>
            <ClosingTimesCard closingTimes={session.readings.closingTimes} />
            <SplitsCard sectionals={sectionals} />
        </>
    );
}

export function LiveHorse({
    session,
    isDisconnected,
}: SessionProps & { isDisconnected: boolean }): ReactElement {
    const { t } = useTranslation('live');
    const format = useFormat();
    const { readings } = session;

    return (
        <Screen header={<Header session={session} />}>
            {isDisconnected && <DisconnectedState isCompact />}
            <FigureRow>
                {readings.recoveryRemainingS === null ? (
                    <SpeedFigure speedMs={readings.speedMs} />
                ) : (
                    <Metric
                        size="hero"
                        label={t('horse.recoveryLeft')}
                        value={formatCountdown(readings.recoveryRemainingS * 1000)}
                    />
                )}
                <HeartRateFigure bpm={readings.heartRate} />
            </FigureRow>
            {readings.recoveryHr && (
                <Card>
                    <CardHeading title={t('horse.recovery')} />
                    <RecoveryFigures heartRates={readings.recoveryHr} />
                </Card>
            )}
            {readings.distanceM === null ? (
                <Notice icon={MapPinOff} message={t('horse.noGps')} />
            ) : (
                <MapAndTimes session={session} />
            )}
            <Card>
                <MetricGrid columnCount={2}>
                    <Metric
                        label={t('horse.topSpeed')}
                        {...format.measureSpeed(readings.topSpeedMs)}
                    />
                    <Metric
                        label={t('horse.peakHeartRate')}
                        {...measureHeartRate(readings.peakHr)}
                    />
                </MetricGrid>
            </Card>
        </Screen>
    );
}
