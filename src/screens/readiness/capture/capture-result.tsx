import Check from 'lucide-react-native/icons/check';
import HeartOff from 'lucide-react-native/icons/heart-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import type { Horse } from '@/api/types';
import { Badge, EmptyState, HStack, Metric, VStack } from '@/components';
import { useHorseStatus } from '@/hooks/use-horse-status';
import { useToday } from '@/hooks/use-today';
import { formatMeasurement, formatNumber, measureHeartRate } from '@/locale';
import type { HrvRejectionReason } from '@/metrics/hrv';

import { FlagNotice, ScoreCard } from '../score-card';

const styles = StyleSheet.create((theme) => ({
    headline: { flexGrow: 1, paddingVertical: theme.space(4) },
}));

export function RejectedReading({ reason }: { reason: HrvRejectionReason }): ReactElement {
    const { t } = useTranslation('readiness');
    return (
        <EmptyState
            icon={HeartOff}
            title={t('capture.rejectedTitle')}
            message={t(`capture.rejection.${reason}`)}
        />
    );
}

interface AcceptedReadingProps {
    horse: Horse;
    rmssdMs: number;
    restingBpm: number;
    isSaved: boolean;
}

export function AcceptedReading({
    horse,
    rmssdMs,
    restingBpm,
    isSaved,
}: AcceptedReadingProps): ReactElement {
    const { t } = useTranslation('readiness');
    const status = useHorseStatus(horse);
    const today = useToday();
    return (
        <>
            <VStack align="center" justify="center" gap={2} style={styles.headline}>
                <Metric
                    size="hero"
                    align="center"
                    label={t('component.hrv')}
                    value={formatNumber(rmssdMs)}
                    unit={t('milliseconds')}
                />
                <HStack gap={1} justify="center" isWrapping>
                    {isSaved && <Badge tone="success" icon={Check} label={t('capture.saved')} />}
                    <Badge
                        label={t('capture.restingHeartRate', {
                            heartRate: formatMeasurement(measureHeartRate(restingBpm)),
                        })}
                    />
                </HStack>
            </VStack>
            {isSaved && status?.symmetryFlag && (
                <FlagNotice flag={status.symmetryFlag} today={today} />
            )}
            {isSaved && status && <ScoreCard horse={horse} status={status} today={today} />}
        </>
    );
}
