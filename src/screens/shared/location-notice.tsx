import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import type { LocationStatus } from '@/recording/types';
import { useServices } from '@/runtime/runtime-provider';

/** Explains what a session lacks without precise location. Renders nothing when it has it. */
export function LocationNotice({ status }: { status: LocationStatus }): ReactElement | null {
    const { t } = useTranslation(['sensors', 'common']);
    const { lifecycle } = useServices();
    if (status === 'active' || status === 'unknown') {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon={MapPinOff}
            title={t(`location.${status}.title`)}
            message={t(`location.${status}.message`)}
            action={{ label: t('common:actions.openSettings'), onPress: lifecycle.openSettings }}
        />
    );
}
