import Droplets from 'lucide-react-native/icons/droplets';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccentHeader, Banner, Notice } from '@/components';
import { useLiveState, useRecorderState } from '@/hooks/use-recorder';
import { DropoutBanners } from '@/screens/shared/dropout-banners';

function FaultBanners(): ReactElement {
    const { t } = useTranslation('recording');
    const lostSensors = useRecorderState((state) => state.lostSensors);
    const journalFault = useRecorderState((state) => state.journalFault);
    const isGirthContactLost = useLiveState((state) => state.isGirthContactLost);
    const elapsedS = useLiveState((state) => (lostSensors.length > 0 ? state.elapsedS : 0));
    return (
        <>
            <DropoutBanners lostSensors={lostSensors} elapsedS={elapsedS} />
            {isGirthContactLost && <Banner icon={Droplets} message={t('live.noHeartbeat')} />}
            {journalFault && <Banner icon={HardDrive} message={t(`journal.${journalFault}`)} />}
        </>
    );
}

/** The horse's name in the accent block, and a banner for each current fault. */
export function SessionHeader(props: { subtitle: string; right?: ReactNode }): ReactElement {
    const { t } = useTranslation('recording');
    const horseName = useRecorderState((state) => state.setup?.horseName ?? '');
    return (
        <>
            <AccentHeader title={horseName} minimiseLabel={t('live.minimise')} {...props} />
            <FaultBanners />
        </>
    );
}

export function ScreenAwakeNotice(): ReactElement | null {
    const { t } = useTranslation('recording');
    const isScreenHeldAwake = useRecorderState((state) => state.isScreenHeldAwake);
    return isScreenHeldAwake ? (
        <Notice tone="warning" title={t('live.screenAwakeTitle')} message={t('live.screenAwake')} />
    ) : null;
}
