import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, TabScreen } from '@/components';
import { useSessionsOfDate } from '@/hooks/use-history';
import { useLiveConnection, useLiveSessionIds } from '@/hooks/use-live-board';
import { useSyncNow } from '@/hooks/use-sync';
import { useToday } from '@/hooks/use-today';

import { DisconnectedState } from './disconnected-state';
import { EmptyBoard } from './empty-board';
import { FinishedSessions } from './finished-sessions';
import { LiveCard } from './live-card';
import { useSyncAfterSessions } from './use-sync-after-sessions';

export function LiveBoardScreen(): ReactElement {
    const { t } = useTranslation('live');
    const status = useLiveConnection();
    const finishedSessions = useSessionsOfDate(useToday());
    // A session that was finished without signal can be uploaded before its card expires.
    const liveSessionIds = useLiveSessionIds().filter(
        (sessionId) => !finishedSessions.some(({ id }) => id === sessionId),
    );
    const syncNow = useSyncNow();
    useSyncAfterSessions();

    const liveCount = liveSessionIds.length;
    const hasFinishedSessions = finishedSessions.length > 0;

    return (
        <TabScreen
            title={t('title')}
            right={
                liveCount > 0 && (
                    <Badge tone="info" label={t('onTrackCount', { count: liveCount })} />
                )
            }
            onRefresh={syncNow}
        >
            {status === 'disconnected' && (
                <DisconnectedState isCompact={liveCount > 0 || hasFinishedSessions} />
            )}
            {status !== 'disconnected' && liveCount === 0 && (
                <EmptyBoard
                    isConnecting={status === 'connecting'}
                    isCompact={hasFinishedSessions}
                />
            )}
            {liveSessionIds.map((sessionId) => (
                <LiveCard key={sessionId} sessionId={sessionId} />
            ))}
            {hasFinishedSessions && <FinishedSessions sessions={finishedSessions} />}
        </TabScreen>
    );
}
