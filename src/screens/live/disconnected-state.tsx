import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, OfflineState } from '@/components';
import { useIsOnline } from '@/hooks/use-sync';
import { useRuntime } from '@/runtime/runtime-provider';

/** Says why live figures have stopped: as a notice above content, or filling an empty screen. */
export function DisconnectedState({ isCompact }: { isCompact: boolean }): ReactElement {
    const { t } = useTranslation(['live', 'common']);
    const { liveViewer } = useRuntime();
    const isOnline = useIsOnline();
    const cause = isOnline ? 'unreachable' : 'offline';
    const text = { title: t(`${cause}.title`), message: t(`${cause}.message`) };

    if (!isCompact)
        return <OfflineState {...text} onRetry={isOnline ? liveViewer.reconnect : undefined} />;
    const retry = { label: t('common:actions.retry'), onPress: liveViewer.reconnect };
    return (
        <Notice tone="warning" icon={CloudOff} {...text} action={isOnline ? retry : undefined} />
    );
}
