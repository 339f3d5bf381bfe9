import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import {
    Button,
    HoldButton,
    Notice,
    requestConfirmation,
    Screen,
    Text,
    VStack,
} from '@/components';
import { useLiveState, useRecorder, useRecorderState } from '@/hooks/use-recorder';
import { formatElapsed } from '@/locale';
import { MIN_SESSION_DURATION_MS } from '@/recording/constants';
import { FigureRow } from '@/screens/shared/hero-figures';

import { ScreenAwakeNotice, SessionHeader } from '../session-header';
import { useDensity } from '../use-density';
import { LiveHeartRate, LiveMap, LiveSectionals, LiveSpeed, LiveStrides } from './live-figures';

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });

function ElapsedTime(): ReactElement {
    const { t } = useTranslation('recording');
    const time = formatElapsed(useLiveState((state) => state.elapsedS) * 1000);
    return (
        <Text
            role="timer"
            aria-label={t('live.elapsed', { time })}
            variant="heading"
            color="onAccent"
            isTabular
        >
            {time}
        </Text>
    );
}

function LiveHeader({ hasLocation }: { hasLocation: boolean }): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const gait = useLiveState(({ metrics }) => metrics?.gait);
    const defaultSubtitle = t(hasLocation ? 'live.recording' : 'live.heartRateOnly');
    return (
        <SessionHeader
            subtitle={gait ? t(`common:gait.${gait}`) : defaultSubtitle}
            right={<ElapsedTime />}
        />
    );
}

function StationaryPrompt(): ReactElement | null {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
    const isDue = useRecorderState((state) => state.isStationaryPromptDue);
    return isDue ? (
        <VStack gap={2}>
            <Notice
                tone="warning"
                icon={Timer}
                title={t('stationary.title')}
                message={t('stationary.message')}
            />
            <Button
                size="large"
                variant="secondary"
                label={t('live.keepRecording')}
                onPress={recorder.dismissStationaryPrompt}
            />
        </VStack>
    ) : null;
}

export function LiveView(): ReactElement {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
    const density = useDensity();
    const hasLocation = useRecorderState(
        ({ locationStatus }) => locationStatus === 'active' || locationStatus === 'unknown',
    );
    const hasMotionSensors = useRecorderState(
        ({ setup }) => setup?.sensors.some((sensor) => sensor.type === 'motion') ?? false,
    );

    async function stopSession(): Promise<void> {
        const isLongEnough =
            recorder.liveStore.getState().elapsedS * 1000 >= MIN_SESSION_DURATION_MS;
        const shouldStop =
            isLongEnough ||
            (await requestConfirmation({
                title: t('live.discardTitle'),
                message: t('live.discardMessage'),
                confirmLabel: t('live.discard'),
                cancelLabel: t('live.keepRecording'),
                isDestructive: true,
            }));
        if (shouldStop) {
            recorder.stop();
        }
    }

    return (
        <Screen
            gap={density === 'compact' ? 2 : 4}
            header={<LiveHeader hasLocation={hasLocation} />}
            footer={<HoldButton icon={Square} label={t('live.stop')} onHold={stopSession} />}
        >
            <StationaryPrompt />
            <VStack gap={2} justify="space-evenly" style={styles.growing}>
                <FigureRow>
                    <LiveSpeed />
                    <LiveHeartRate />
                </FigureRow>
                {hasMotionSensors && <LiveStrides />}
            </VStack>
            <ScreenAwakeNotice />
            {hasLocation ? (
                <VStack gap={2} style={styles.growing}>
                    <LiveMap />
                    <LiveSectionals />
                </VStack>
            ) : (
                <Notice
                    icon={MapPinOff}
                    title={t('live.noLocationTitle')}
                    message={t('live.noLocation')}
                />
            )}
        </Screen>
    );
}
