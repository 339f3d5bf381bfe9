import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/types';
import { EmptyState, Screen } from '@/components';
import { useSession } from '@/hooks/use-history';
import { usePermissions } from '@/hooks/use-permissions';
import { useHorse } from '@/hooks/use-records';
import { useSyncStatus } from '@/hooks/use-sync';
import { MissingRecord } from '@/screens/shared/missing-record';

export function useCanEditSession(session: Session | null): boolean {
    const { canEditSession } = usePermissions();
    const horse = useHorse(session?.horseId);
    return session !== null && canEditSession(session) && !horse?.isReadOnly;
}

function MissingSession(): ReactElement {
    const { t } = useTranslation('summary');
    const { isSyncing } = useSyncStatus();
    return (
        <MissingRecord
            title={t('missing.title')}
            message={t('missing.message')}
            isLoading={isSyncing}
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
    if (session === null) return <MissingSession />;
    if (canEdit || !isEditor) return <Component key={session.id} session={session} />;
    return (
        <Screen>
            <EmptyState
                icon={Lock}
                title={t('edit.readOnlyTitle')}
                message={t('edit.readOnlyMessage')}
            />
        </Screen>
    );
}
