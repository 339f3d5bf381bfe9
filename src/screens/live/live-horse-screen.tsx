import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Screen } from '@/components';
import { useSession } from '@/hooks/use-history';
import { useLiveConnection, useLiveSession } from '@/hooks/use-live-board';
import { useHorse } from '@/hooks/use-records';

import { DisconnectedState } from './disconnected-state';
import { EndedState } from './ended-state';
import { LiveHorse } from './live-horse';

export function LiveHorseScreen(): ReactElement {
    const { t } = useTranslation('live');
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    const status = useLiveConnection();
    const liveSession = useLiveSession(sessionId);
    const finishedSession = useSession(sessionId);
    const horse = useHorse(finishedSession?.horseId);
    const isSynced = finishedSession !== null;

    function renderState(): ReactElement {
        if (isSynced || status === 'connected')
            return <EndedState sessionId={sessionId} isSynced={isSynced} />;
        return status === 'connecting' ? <LoadingState /> : <DisconnectedState isCompact={false} />;
    }

    if (liveSession !== null && !isSynced) {
        return <LiveHorse session={liveSession} isDisconnected={status === 'disconnected'} />;
    }
    return <Screen title={horse?.name ?? t('title')}>{renderState()}</Screen>;
}
