import { router } from 'expo-router';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Badge, Card, HStack, Metric, Text, VStack } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useLiveSession } from '@/hooks/use-live-board';
import { useTrack } from '@/hooks/use-records';
import type { BoardSession } from '@/live/board';
import {
    formatCountdown,
    formatDuration,
    formatElapsed,
    formatMeasuredTime,
    formatNumber,
    joinFacts,
} from '@/locale';
import { selectSectionals } from '@/metrics/sectionals';
import { formatSensorPosition } from '@/screens/shared/sensor-text';

const styles = StyleSheet.create({
    name: { flexShrink: 1 },
    figure: { minWidth: '24%' },
});

interface SessionProps {
    session: BoardSession;
}

function openSession({ sessionId }: BoardSession): void {
    router.push(`/live/${sessionId}`);
}

function Warnings({ session: { readings, staleAgeMs } }: SessionProps): ReactElement | null {
    const { t } = useTranslation('live');
    if (staleAgeMs === null && readings.lostSensors.length === 0) return null;
    return (
        <HStack gap={1.5} isWrapping>
            {staleAgeMs !== null && (
                <Badge
                    tone="warning"
                    icon={ClockAlert}
                    label={t('staleAge', { duration: formatDuration(staleAgeMs) })}
                />
            )}
            {readings.lostSensors.map(({ limb }) => (
                <Badge
                    key={limb}
                    tone="warning"
                    icon={BluetoothOff}
                    label={t('sensorLost', { sensor: formatSensorPosition(limb) })}
                />
            ))}
        </HStack>
    );
}

function WorkingCard({ session }: SessionProps): ReactElement {
    const { t } = useTranslation(['live', 'common']);
    const format = useFormat();
    const track = useTrack(session.trackId);
    const { readings } = session;
    const isStale = session.staleAgeMs !== null;
    const color = isStale ? 'textMuted' : 'onAccent';
    const figures = [
        { label: format.speedUnit, value: format.measureSpeed(readings.speedMs).value },
        { label: t('common:units.beatsPerMinute'), value: formatNumber(readings.heartRate) },
        {
            label: t('lastDistance', { distance: format.formatDistance(format.sectionalLengthM) }),
            value: formatMeasuredTime(selectSectionals(session.progress, format.units).at(-1)),
        },
    ];

    return (
        <Card variant={isStale ? 'card' : 'accent'} gap={2} onPress={() => openSession(session)}>
            <HStack justify="space-between" isWrapping>
                <Text variant="cardTitle" color={isStale ? 'text' : 'onAccent'} style={styles.name}>
                    {session.horseName}
                </Text>
                <Text variant="label" color={color} isTabular style={styles.name}>
                    {joinFacts(track?.name, formatElapsed(readings.elapsedS * 1000))}
                </Text>
            </HStack>
            <HStack gap={2} justify="space-between" isWrapping>
                {figures.map((figure) => (
                    <View key={figure.label} style={styles.figure}>
                        <Metric size="large" color={color} {...figure} />
                    </View>
                ))}
            </HStack>
            <Warnings session={session} />
        </Card>
    );
}

function RecoveringCard({ session }: SessionProps): ReactElement {
    const { t } = useTranslation(['live', 'common']);
    const { heartRate, recoveryRemainingS } = session.readings;
    const isCurrent = session.staleAgeMs === null && heartRate !== null;
    const remainingTime = formatCountdown((recoveryRemainingS ?? 0) * 1000);

    return (
        <Card gap={2} onPress={() => openSession(session)}>
            <HStack gap={3}>
                <VStack isFlexible>
                    <Text variant="bodyStrong">{session.horseName}</Text>
                    <Text variant="detail" color="textMuted" isTabular>
                        {joinFacts(t('recovering'), t('recoveryLeft', { time: remainingTime }))}
                    </Text>
                </VStack>
                <HStack gap={1} align="baseline">
                    <Text variant="figureLarge" color={isCurrent ? 'heartRate' : 'textMuted'}>
                        {formatNumber(heartRate)}
                    </Text>
                    <Text variant="detail" color="textMuted">
                        {t('common:units.beatsPerMinute')}
                    </Text>
                </HStack>
            </HStack>
            <Warnings session={session} />
        </Card>
    );
}

/** Subscribes to one session, so that an update renders only its own card. */
export function LiveCard({ sessionId }: { sessionId: string }): ReactElement | null {
    const session = useLiveSession(sessionId);
    if (session === null) return null;
    return session.readings.phase === 'live' ? (
        <WorkingCard session={session} />
    ) : (
        <RecoveringCard session={session} />
    );
}
