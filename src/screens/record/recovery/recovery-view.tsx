import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
    Button,
    Card,
    HStack,
    Metric,
    ProgressRing,
    RecoveryChart,
    RecoveryFigures,
    requestConfirmation,
    Screen,
    Text,
} from '@/components';
import { useHorseSessions } from '@/hooks/use-history';
import { useHistoryAccess } from '@/hooks/use-history-access';
import { useLiveState, useRecorder, useRecorderState } from '@/hooks/use-recorder';
import { useHorse } from '@/hooks/use-records';
import { formatCountdown, measureHeartRate } from '@/locale';
import { MAX_HEART_RATE_INTERVAL_MS, RECOVERY_DURATION_MS } from '@/metrics/constants';
import type { HeartRateSample } from '@/metrics/types';
import { getUsualRecovery, type UsualRecovery } from '@/metrics/usual-recovery';

import { ScreenAwakeNotice, SessionHeader } from '../session-header';
import { useDensity, type Density } from '../use-density';

const RING_SIZE = { regular: 240, compact: 164 };
const CHART_HEIGHT = { regular: 132, compact: 100 };

const styles = StyleSheet.create({
    countdown: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});

function Countdown({ density }: { density: Density }): ReactElement {
    const { t } = useTranslation('recording');
    const remainingMs = useLiveState((state) => state.recoveryRemainingS ?? 0) * 1000;
    const time = formatCountdown(remainingMs);
    const isCompact = density === 'compact';
    return (
        <View
            accessible
            role="timer"
            aria-label={t('recovery.remainingLabel', { time })}
            style={styles.countdown}
        >
            <ProgressRing
                size={RING_SIZE[density]}
                progress={1 - remainingMs / RECOVERY_DURATION_MS}
            >
                <Text variant={isCompact ? 'figureLarge' : 'figureHero'}>{time}</Text>
                <Text variant={isCompact ? 'caption' : 'detail'} color="textMuted">
                    {t('recovery.remaining')}
                </Text>
            </ProgressRing>
        </View>
    );
}

function CurrentHeartRate(): ReactElement {
    const { t } = useTranslation('recording');
    const bpm = useLiveState((state) => state.heartRateBpm);
    return (
        <Metric
            size="large"
            color="heartRate"
            label={t('recovery.now')}
            {...measureHeartRate(bpm)}
        />
    );
}

function useUsualRecovery(): UsualRecovery | null {
    const horseId = useRecorderState((state) => state.setup?.horseId ?? '');
    const startedAtMs = useRecorder().getHeader()?.startedAtMs;
    const sessions = useHorseSessions(horseId);
    const hasHistory = useHistoryAccess(useHorse(horseId)) === 'complete';
    return useMemo(
        () =>
            hasHistory && startedAtMs !== undefined
                ? getUsualRecovery(sessions, { startedAt: new Date(startedAtMs).toISOString() })
                : null,
        [hasHistory, sessions, startedAtMs],
    );
}

/** Converts samples to seconds of recovery, with a `null` point in each gap. */
function buildCurve(
    samples: HeartRateSample[],
    originTimeMs: number,
): { x: number; y: number | null }[] {
    return samples.flatMap(({ timeMs, bpm }, index) => {
        const point = { x: (timeMs - originTimeMs) / 1000, y: bpm };
        const followsGap =
            index > 0 && timeMs - samples[index - 1].timeMs > MAX_HEART_RATE_INTERVAL_MS;
        return followsGap ? [{ x: point.x - 1, y: null }, point] : [point];
    });
}

function RecoveryProgress({ density }: { density: Density }): ReactElement | null {
    const { t } = useTranslation('recording');
    const recovery = useLiveState(({ metrics }) => metrics?.recovery);
    const samples = useLiveState((state) => state.recoverySamples);
    const usualRecovery = useUsualRecovery();
    if (!recovery) {
        return null;
    }
    const isTimedFromStop = recovery.origin === 'stop';
    return (
        <>
            <RecoveryChart
                heartRates={recovery.heartRates}
                curve={buildCurve(samples, recovery.originTimeMs)}
                comparison={usualRecovery}
                originLabel={isTimedFromStop ? undefined : t('recovery.hardWorkEnd')}
                height={CHART_HEIGHT[density]}
            />
            <RecoveryFigures heartRates={recovery.heartRates} />
            {!isTimedFromStop && (
                <Text variant="caption" color="textMuted">
                    {t('recovery.timedFromHardWork')}
                </Text>
            )}
        </>
    );
}

export function RecoveryView(): ReactElement {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
    const density = useDensity();
    const peakHr = useLiveState(({ metrics }) => metrics?.peakHr ?? null);
    const hasScore = useLiveState(({ metrics }) => (metrics?.recovery?.score ?? null) !== null);

    async function finishRecovery(): Promise<void> {
        const shouldFinish =
            hasScore ||
            (await requestConfirmation({
                title: t('recovery.finishEarlyTitle'),
                message: t('recovery.finishEarlyMessage'),
                confirmLabel: t('recovery.finish'),
                cancelLabel: t('recovery.keepWaiting'),
            }));
        if (shouldFinish) {
            recorder.finishRecovery();
        }
    }

    return (
        <Screen
            header={<SessionHeader subtitle={t('recovery.title')} />}
            footer={
                <Button
                    size="large"
                    variant={hasScore ? 'primary' : 'secondary'}
                    label={t(hasScore ? 'recovery.finish' : 'recovery.finishEarly')}
                    onPress={finishRecovery}
                />
            }
        >
            <ScreenAwakeNotice />
            <Countdown density={density} />
            <Card gap={2}>
                <HStack justify="space-between" align="flex-end">
                    <CurrentHeartRate />
                    <Metric
                        label={t('recovery.peak')}
                        align="right"
                        {...measureHeartRate(peakHr)}
                    />
                </HStack>
                <RecoveryProgress density={density} />
            </Card>
        </Screen>
    );
}
