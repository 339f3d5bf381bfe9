import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, goBack, LoadingState, Screen, showToast } from '@/components';
import { useRecorder, useRecorderState } from '@/hooks/use-recorder';

import { LiveView } from './live/live-view';
import { RecoveryView } from './recovery/recovery-view';

/** Follows the recorder: Live Session, then Recovery, then on to the Summary. */
export function SessionScreen(): ReactElement {
    const { t } = useTranslation('recording');
    const recorder = useRecorder();
    const phase = useRecorderState((state) => state.phase);
    const isUnsaved = useRecorderState(
        (state) => state.phase === 'complete' && state.unsavedSessionCount > 0,
    );
    const isOver = phase !== 'live' && phase !== 'recovering' && !isUnsaved;

    useFocusEffect(
        useCallback(() => {
            const {
                phase: currentPhase,
                sessionId,
                isRestored,
                journalFault,
            } = recorder.store.getState();
            if (!isOver) {
                if (isRestored && currentPhase === 'live') {
                    showToast(t('live.resumed'));
                    recorder.acknowledgeRestore();
                }
                return;
            }
            if (currentPhase === 'complete' && sessionId) {
                router.replace({ pathname: '/sessions/[sessionId]', params: { sessionId } });
            } else {
                goBack();
            }
            if (currentPhase === 'aborted') {
                showToast(t('live.discarded'));
            } else if (journalFault === 'damaged') {
                showToast(t('journal.damaged'));
            }
            if (currentPhase !== 'draft') {
                recorder.reset();
            }
        }, [isOver, recorder, t]),
    );

    if (phase === 'live') {
        return <LiveView />;
    }
    if (phase === 'recovering') {
        return <RecoveryView />;
    }
    return (
        <Screen>
            {isUnsaved ? (
                <ErrorState
                    title={t('journal.unsavedTitle')}
                    message={t('journal.unsavedMessage')}
                    onRetry={recorder.retrySave}
                />
            ) : (
                <LoadingState />
            )}
        </Screen>
    );
}
