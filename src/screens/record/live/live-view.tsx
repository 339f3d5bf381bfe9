import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, HoldButton, Notice, requestConfirmation, Screen, Text } from '@/components';
import { useLiveState, useRecorder, useRecorderState } from '@/hooks/use-recorder';
import { formatElapsed } from '@/locale';
import { MIN_SESSION_DURATION_MS } from '@/recording/constants';

import { FigureRow } from '../components/hero-figures';
import { ScreenAwakeNotice, SessionHeader } from '../components/session-header';
import { LiveHeartRate, LiveMap, LiveSectionals, LiveSpeed, LiveStrides } from './live-figures';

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
        <Notice
            tone="warning"
            icon={Timer}
            title={t('stationary.title')}
            message={t('stationary.message')}
            action={{ label: t('live.keepRecording'), onPress: recorder.dismissStationaryPrompt }}
        />
    ) : null;
}

export function LiveView(): ReactElement {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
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
            header={<LiveHeader hasLocation={hasLocation} />}
            footer={<HoldButton icon={Square} label={t('live.stop')} onHold={stopSession} />}
        >
            <StationaryPrompt />
            <FigureRow>
                <LiveSpeed />
                <LiveHeartRate />
            </FigureRow>
            {hasMotionSensors && <LiveStrides />}
            <ScreenAwakeNotice />
            {hasLocation ? (
                <>
                    <LiveMap />
                    <LiveSectionals />
                </>
            ) : (
                <EmptyState
                    icon={MapPinOff}
                    title={t('live.noLocationTitle')}
                    message={t('live.noLocation')}
                />
            )}
        </Screen>
    );
}
