import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { ErrorState, LoadingState, OfflineState } from '@/components';
import { useIsOnline } from '@/hooks/use-sync';

/** The loading, offline or error state of a session details `query` that has no data. */
export function DetailsState({ query }: { query: UseQueryResult }): ReactElement {
    const { t } = useTranslation('summary');
    const isOnline = useIsOnline();
    const retryQuery = (): void => void query.refetch();
    if (query.isFetching) return <LoadingState />;
    if (!isOnline) {
        return (
            <OfflineState
                title={t('details.offlineTitle')}
                message={t('details.offlineMessage')}
                onRetry={retryQuery}
            />
        );
    }
    return (
        <ErrorState
            title={t('details.errorTitle')}
            message={getErrorMessage(query.error)}
            onRetry={retryQuery}
        />
    );
}
