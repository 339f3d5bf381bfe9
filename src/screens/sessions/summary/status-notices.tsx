import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse, Session } from '@/api/types';
import { Notice } from '@/components';
import { usePendingState } from '@/hooks/use-sync';
import { formatElapsed } from '@/locale';

export function StatusNotices({
    session,
    horse,
}: {
    session: Session;
    horse: Horse | null;
}): ReactElement {
    const { t } = useTranslation('summary');
    const pendingState = usePendingState('sessions', session.id);
    const { entryMethod, metrics, trim } = session;
    return (
        <>
            {pendingState === 'refused' && (
                <Notice
                    tone="danger"
                    icon={CloudAlert}
                    message={t('status.refused')}
                    action={{
                        label: t('status.fix'),
                        onPress: () => router.push('/settings/sync'),
                    }}
                />
            )}
            {horse?.isReadOnly && (
                <Notice icon={Lock} message={t('status.readOnlyHorse', { horse: horse.name })} />
            )}
            {entryMethod === 'manual' && <Notice icon={PencilLine} message={t('status.manual')} />}
            {entryMethod === 'recorded' && metrics.distanceM === null && (
                <Notice icon={HeartPulse} message={t('status.heartRateOnly')} />
            )}
            {trim && (
                <Notice
                    icon={Scissors}
                    message={t('status.trimmed', {
                        from: formatElapsed(trim.startTimeMs),
                        to: formatElapsed(trim.endTimeMs),
                    })}
                />
            )}
        </>
    );
}
