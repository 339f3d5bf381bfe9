import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/theme/tokens';

import { Icon } from '../primitives/icon';

interface PendingCloudProps {
    state: 'pending' | 'refused' | null;
    color?: ColorName;
}

/** Marks a record that the server has not accepted. Renders nothing for a `null` state. */
export function PendingCloud({
    state,
    color = 'textMuted',
}: PendingCloudProps): ReactElement | null {
    const { t } = useTranslation();
    if (state === null) return null;
    const isRefused = state === 'refused';
    return (
        <Icon
            icon={isRefused ? CloudAlert : CloudUpload}
            size={20}
            color={isRefused ? 'danger' : color}
            label={t(`states.${state}`)}
        />
    );
}
