import chunk from 'lodash/chunk';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Sensor } from '@/api/types';
import { Badge, Card, HStack, Icon, Notice, Row, Text, VStack } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { useLiveState, useRecorderState } from '@/hooks/use-recorder';
import { useBluetoothAvailability, useSensorStatus } from '@/hooks/use-sensor-status';
import { measureHeartRate } from '@/locale';
import { formatBattery, formatSensorPosition } from '@/screens/shared/sensor-text';

/** A larger accuracy radius raises a warning. */
const GOOD_ACCURACY_M = 10;

const styles = StyleSheet.create((theme) => ({
    tiles: { paddingVertical: theme.space(3) },
    tile: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: theme.space(2) },
    warning: { paddingBottom: theme.space(3) },
}));

/** The phone does not search while Bluetooth is unavailable. */
function useDisconnectedText(): string {
    const { t } = useTranslation('sensors');
    const isSearching = useBluetoothAvailability() === 'available';
    return t(isSearching ? 'status.searching' : 'status.disconnected');
}

export function GirthCheck({ sensor }: { sensor: Sensor }): ReactElement {
    const { t } = useTranslation(['sensors', 'recording']);
    const status = useSensorStatus(sensor);
    const bpm = useLiveState((state) => state.heartRateBpm);
    const isContactLost = useLiveState((state) => state.isGirthContactLost);
    const { value, unit } = measureHeartRate(bpm);
    const connectedText = formatBattery(status) ?? t('status.connected');
    const disconnectedText = useDisconnectedText();

    return (
        <VStack>
            <Row
                icon={HeartPulse}
                iconColor="heartRate"
                title={t('girth')}
                subtitle={status.isConnected ? connectedText : disconnectedText}
                right={
                    status.isConnected ? (
                        <HStack gap={1} align="baseline">
                            <Text variant="figure">{value}</Text>
                            <Text variant="caption" color="textMuted">
                                {unit}
                            </Text>
                        </HStack>
                    ) : (
                        <Icon icon={BluetoothSearching} color="textMuted" />
                    )
                }
            />
            {isContactLost && (
                <VStack style={styles.warning}>
                    <Notice
                        isInset
                        tone="warning"
                        icon={Droplets}
                        message={t('recording:preSession.wetCoat')}
                    />
                </VStack>
            )}
        </VStack>
    );
}

function FetlockTile({ sensor }: { sensor: Sensor }): ReactElement {
    const { t } = useTranslation('sensors');
    const status = useSensorStatus(sensor);
    const disconnectedText = useDisconnectedText();
    const linkText = status.isConnected ? t('status.connected') : disconnectedText;
    const connectedIcon = status.isBatteryLow ? (
        <Icon icon={BatteryLow} size={20} color="warning" />
    ) : (
        <Icon icon={Check} size={20} color="success" />
    );

    return (
        <Card
            variant="tile"
            gap={1}
            style={styles.tile}
            aria-label={`${formatSensorPosition(sensor.limb)}: ${linkText}`}
        >
            <VStack isFlexible>
                <Text variant="bodyStrong">{sensor.limb}</Text>
                <Text variant="caption" color="textMuted">
                    {(status.isConnected && formatBattery(status, 'batteryShort')) || linkText}
                </Text>
            </VStack>
            {status.isConnected ? (
                connectedIcon
            ) : (
                <Icon icon={BluetoothSearching} size={20} color="textMuted" />
            )}
        </Card>
    );
}

export function FetlockChecks({ sensors }: { sensors: Sensor[] }): ReactElement {
    return (
        <VStack gap={2} style={styles.tiles}>
            {chunk(sensors, 2).map((pair) => (
                <HStack key={pair[0].id} gap={2} align="stretch">
                    {pair.map((sensor) => (
                        <FetlockTile key={sensor.id} sensor={sensor} />
                    ))}
                </HStack>
            ))}
        </VStack>
    );
}

export function useIsGpsWeak(): boolean {
    return useLiveState(
        ({ gpsAccuracyM }) => gpsAccuracyM !== null && gpsAccuracyM > GOOD_ACCURACY_M,
    );
}

export function GpsCheck(): ReactElement {
    const { t } = useTranslation('recording');
    const format = useFormat();
    const isPrepared = useRecorderState((state) => state.phase === 'draft');
    const isOff = useRecorderState(
        ({ locationStatus }) => locationStatus === 'denied' || locationStatus === 'failed',
    );
    const accuracyM = useLiveState((state) => state.gpsAccuracyM);
    const isWeak = useIsGpsWeak();
    const rowProps = { icon: Satellite, title: t('gps.title') };

    if (isOff) {
        return (
            <Row
                {...rowProps}
                subtitle={t('gps.unavailable')}
                right={<Badge label={t('gps.off')} />}
            />
        );
    }
    if (accuracyM === null) {
        return <Row {...rowProps} subtitle={t(isPrepared ? 'gps.searching' : 'gps.waiting')} />;
    }
    return (
        <Row
            {...rowProps}
            subtitle={t('gps.accuracy', { distance: format.formatLength(accuracyM) })}
            right={
                <Badge
                    tone={isWeak ? 'warning' : 'success'}
                    label={t(isWeak ? 'gps.weak' : 'gps.good')}
                />
            }
        />
    );
}
