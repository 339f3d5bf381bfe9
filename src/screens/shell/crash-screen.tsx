import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState, HoldButton, Screen } from '@/components';
import { useIsRecording } from '@/hooks/use-account';
import { MIN_SESSION_DURATION_MS } from '@/recording/constants';
import { useRuntime } from '@/runtime/runtime-provider';

/**
 * Replaces a screen that threw while rendering. The recorder lives outside React and keeps running,
 * so this screen offers Stop, in case it is the live screen that fails.
 */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    const { recorder } = useRuntime();
    const isRecording = useIsRecording();
    const isLive = useStore(recorder.store, ({ phase }) => phase === 'live');
    const isLongEnough = useStore(
        recorder.liveStore,
        ({ elapsedS }) => elapsedS * 1000 >= MIN_SESSION_DURATION_MS,
    );
    return (
        <Screen
            footer={
                isLive &&
                isLongEnough && (
                    <HoldButton
                        label={t('crash.stop')}
                        icon={Square}
                        onHold={() => recorder.stop()}
                    />
                )
            }
        >
            <EmptyState
                icon={CircleAlert}
                title={t('crash.title')}
                message={t(isRecording ? 'crash.recordingMessage' : 'crash.message')}
                action={{ label: t('actions.retry'), onPress: () => void retry() }}
            />
        </Screen>
    );
}
