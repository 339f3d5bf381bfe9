import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import {
    Badge,
    Card,
    HStack,
    LineChart,
    Metric,
    Notice,
    ProgressRing,
    Text,
    VStack,
} from '@/components';
import { formatCountdown, measureHeartRate } from '@/locale';
import { getSignalQuality, HRV_DURATION_MS } from '@/metrics/hrv';
import type { HrvCaptureState } from '@/recording/hrv-capture';

import { formatHrv } from '../readiness-text';

const RING_SIZE = 240;
const CHART_HEIGHT = 110;
const CHARTED_BEAT_COUNT = 30;
const QUALITY_TONES = { good: 'success', fair: 'warning', poor: 'danger' } as const;

const styles = StyleSheet.create((theme) => ({
    ring: { flexGrow: 1, paddingVertical: theme.space(3) },
}));

function BeatChart({ intervalsMs }: { intervalsMs: number[] }): ReactElement {
    const { t } = useTranslation('readiness');
    const firstIndex = Math.max(0, intervalsMs.length - CHARTED_BEAT_COUNT);
    const points = intervalsMs.slice(firstIndex).map((y, index) => ({ x: firstIndex + index, y }));
    return (
        <VStack gap={1}>
            <Text variant="caption" color="textMuted">
                {t('capture.beatsTitle')}
            </Text>
            <LineChart
                label={t('capture.beatsDescription', { count: points.length })}
                height={CHART_HEIGHT}
                xDomain={[firstIndex, firstIndex + CHARTED_BEAT_COUNT - 1]}
                yUnit={t('milliseconds')}
                formatX={(index) => t('capture.beat', { number: index + 1 })}
                series={[
                    {
                        points,
                        color: 'heartRate',
                        markers: 'last',
                        isSmooth: true,
                        formatValue: formatHrv,
                    },
                ]}
            />
        </VStack>
    );
}

interface CaptureProgressProps {
    state: HrvCaptureState | null;
    isConnected: boolean;
}

/** The countdown and the live heartbeat, before and during a reading. */
export function CaptureProgress({ state, isConnected }: CaptureProgressProps): ReactElement {
    const { t } = useTranslation('readiness');
    const isCapturing = state?.phase === 'capturing';
    const elapsedMs = (state?.elapsedS ?? 0) * 1000;
    const intervalsMs = state?.intervalsMs ?? [];
    const heartRateBpm = state?.heartRateBpm ?? null;
    const quality = heartRateBpm === null ? null : getSignalQuality(intervalsMs);

    function getAdvice(): string | null {
        if (state?.isGirthContactLost) return t('capture.noContact');
        if (isCapturing && heartRateBpm === null) return t('capture.lost');
        return quality === 'poor' ? t('capture.poorAdvice') : null;
    }

    const advice = getAdvice();
    return (
        <>
            <VStack align="center" justify="center" style={styles.ring}>
                <ProgressRing progress={elapsedMs / HRV_DURATION_MS} size={RING_SIZE}>
                    <Text role="timer" variant="figureHero">
                        {formatCountdown(HRV_DURATION_MS - elapsedMs)}
                    </Text>
                    <Text variant="detail" color="textMuted">
                        {t(isCapturing ? 'capture.remaining' : 'capture.duration')}
                    </Text>
                </ProgressRing>
            </VStack>
            {advice !== null && <Notice tone="warning" message={advice} />}
            <Card>
                <HStack gap={3} justify="space-between" isWrapping>
                    <Metric
                        size="large"
                        color="heartRate"
                        label={t('capture.heartRate')}
                        {...measureHeartRate(heartRateBpm)}
                    />
                    {quality === null ? (
                        <Badge
                            tone={isConnected ? 'success' : 'neutral'}
                            label={t(isConnected ? 'capture.connected' : 'capture.connecting')}
                        />
                    ) : (
                        <Badge
                            tone={QUALITY_TONES[quality]}
                            label={t(`capture.quality.${quality}`)}
                        />
                    )}
                </HStack>
                {intervalsMs.length > 1 && <BeatChart intervalsMs={intervalsMs} />}
            </Card>
        </>
    );
}
