import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { EmptyState, goBack, LoadingState, Screen } from '@/components';
import { useSession } from '@/hooks/use-history';
import { usePermissions } from '@/hooks/use-permissions';
import { useHorse } from '@/hooks/use-records';
import { useSyncStatus } from '@/hooks/use-sync';

export function useCanEditSession(session: Session | null): boolean {
    const { canEditSession } = usePermissions();
    const horse = useHorse(session?.horseId);
    return session !== null && canEditSession(session) && !horse?.isReadOnly;
}

function MissingSession(): ReactElement {
    const { t } = useTranslation(['summary', 'common']);
    const { isSyncing } = useSyncStatus();
    if (isSyncing) return <LoadingState />;
    return (
        <EmptyState
            icon={SearchX}
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('common:notFound.back'), onPress: goBack }}
        />
    );
}

interface SessionRouteProps {
    component: ComponentType<{ session: Session }>;
    isEditor?: boolean;
}

/** Renders `component` for the route's `sessionId`, or the state that prevents it. */
export function SessionRoute({
    component: Component,
    isEditor = false,
}: SessionRouteProps): ReactElement {
    const { t } = useTranslation('summary');
    const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
    const session = useSession(sessionId);
    const canEdit = useCanEditSession(session);
    if (session !== null && (canEdit || !isEditor))
        return <Component key={session.id} session={session} />;
    return (
        <Screen>
            {session === null ? (
                <MissingSession />
            ) : (
                <EmptyState
                    icon={Lock}
                    title={t('edit.readOnlyTitle')}
                    message={t('edit.readOnlyMessage')}
                />
            )}
        </Screen>
    );
}
