import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { EmptyState } from '@/components';
import { useHistoryAccess } from '@/hooks/use-history-access';

import { FirstSyncState } from './first-sync-state';

/** Replaces content that needs the whole history of `horse`, while it is syncing or hidden. */
export function PartialHistoryState({ horse }: { horse: Horse }): ReactElement {
    const { t } = useTranslation('readiness');
    const access = useHistoryAccess(horse);
    if (access !== 'hidden') return <FirstSyncState loadingMessage={t('loadingHistory')} />;
    const message = t('hiddenMessage', { name: horse.name });
    return <EmptyState icon={Lock} title={t('hiddenTitle')} message={message} />;
}
