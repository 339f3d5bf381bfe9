import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Button, HStack, Row, RowGroup, SelectSheet, Text, Touchable } from '@/components';
import type { SensorKitChoice } from '@/hooks/use-sensor-kit';

import { FetlockChecks, GirthCheck, GpsCheck } from './sensor-checks';

const styles = StyleSheet.create((theme) => ({
    heading: { minHeight: theme.size.target, paddingHorizontal: theme.space(1) },
    kitButton: { flexShrink: 1, minHeight: theme.size.target, justifyContent: 'center' },
}));

export function SensorsSection({ kitChoice }: { kitChoice: SensorKitChoice }): ReactElement {
    const { t } = useTranslation('recording');
    const { kits, kit, girth, sensors, selectKit } = kitChoice;
    const [isKitListOpen, setIsKitListOpen] = useState(false);
    const fetlocks = sensors.filter((sensor) => sensor.type === 'motion');
    const needsKitChoice = kit === null && kits.length > 0;

    function openSensors(): void {
        setIsKitListOpen(false);
        router.push('/settings/sensors');
    }

    return (
        <>
            <HStack gap={3} justify="space-between" style={styles.heading}>
                <Text role="heading" variant="section">
                    {t('preSession.sensors')}
                </Text>
                {kit && (
                    <Touchable
                        hitSlop={10}
                        style={styles.kitButton}
                        onPress={() => setIsKitListOpen(true)}
                    >
                        <Text variant="detail" color="textMuted" align="right">
                            {t('preSession.changeKit', { name: kit.name })}
                        </Text>
                    </Touchable>
                )}
            </HStack>
            <RowGroup>
                {girth ? (
                    <GirthCheck sensor={girth} />
                ) : (
                    <Row
                        icon={HeartPulse}
                        iconColor="heartRate"
                        title={t(needsKitChoice ? 'preSession.chooseKit' : 'preSession.pairGirth')}
                        subtitle={t(
                            needsKitChoice
                                ? 'preSession.chooseKitMessage'
                                : 'preSession.pairGirthMessage',
                        )}
                        onPress={needsKitChoice ? () => setIsKitListOpen(true) : openSensors}
                    />
                )}
                {fetlocks.length > 0 && <FetlockChecks sensors={fetlocks} />}
                <GpsCheck />
            </RowGroup>
            <SelectSheet
                title={t('preSession.kit')}
                isOpen={isKitListOpen}
                onClose={() => setIsKitListOpen(false)}
                options={kits.map(({ id, name, sensors: kitSensors }) => ({
                    value: id,
                    label: name,
                    description: t('preSession.kitSensorCount', { count: kitSensors.length }),
                }))}
                value={kit?.id}
                onChange={selectKit}
            >
                <Button
                    variant="secondary"
                    label={t('preSession.manageSensors')}
                    onPress={openSensors}
                />
            </SelectSheet>
        </>
    );
}
