import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Horse } from '@/api/types';
import { Button, HStack, SelectSheet, VStack } from '@/components';
import { useRecentHistories } from '@/hooks/use-history';
import { useToday } from '@/hooks/use-today';
import { formatNumber } from '@/locale';
import { createHorseOption } from '@/screens/shared/horse-options';

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

function openReading(horseId: string): void {
    router.push(`/horses/${horseId}/hrv`);
}

/** The two jobs that a trainer does for the whole stable each day. */
export function DailyActions({ horses }: { horses: Horse[] }): ReactElement {
    const { t } = useTranslation(['horses', 'readiness']);
    const [isChoosingHorse, setIsChoosingHorse] = useState(false);
    const histories = useRecentHistories();
    const today = useToday();

    function describeReading(horse: Horse): string | undefined {
        const reading = histories.get(horse.id)?.hrvReadings.find(({ date }) => date === today);
        return (
            reading && t('readiness:capture.takenToday', { value: formatNumber(reading.rmssdMs) })
        );
    }

    return (
        <HStack gap={2} isWrapping>
            <VStack style={styles.action}>
                <Button
                    variant="secondary"
                    size="small"
                    icon={HeartPulse}
                    label={t('list.morningReadings')}
                    onPress={() =>
                        horses.length === 1 ? openReading(horses[0].id) : setIsChoosingHorse(true)
                    }
                />
            </VStack>
            <VStack style={styles.action}>
                <Button
                    variant="secondary"
                    size="small"
                    icon={NotebookPen}
                    label={t('list.logWork')}
                    onPress={() => router.push('/log-work')}
                />
            </VStack>
            <SelectSheet
                title={t('readiness:capture.title')}
                isOpen={isChoosingHorse}
                onClose={() => setIsChoosingHorse(false)}
                options={horses.map((horse) => ({
                    ...createHorseOption(horse),
                    description: describeReading(horse),
                }))}
                value={null}
                onChange={openReading}
            />
        </HStack>
    );
}
