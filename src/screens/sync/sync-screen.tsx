import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { useStableContexts } from '@/hooks/use-outbox-entries';
import { useSyncNow } from '@/hooks/use-sync';

import { StableEntries } from './stable-entries';
import { StatusCard } from './status-card';

export function SyncScreen(): ReactElement {
    const { t } = useTranslation('sync');
    const contexts = useStableContexts();
    const syncNow = useSyncNow();

    return (
        <Screen title={t('title')} onRefresh={syncNow}>
            <StatusCard />
            {contexts.map((context) => (
                <StableEntries key={context.stableId} context={context} />
            ))}
        </Screen>
    );
}
