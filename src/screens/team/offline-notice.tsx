import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useIsOnline } from '@/hooks/use-sync';

export function OfflineNotice(): ReactElement | null {
    const { t } = useTranslation('team');
    return useIsOnline() ? null : <Notice tone="neutral" icon={CloudOff} message={t('offline')} />;
}
