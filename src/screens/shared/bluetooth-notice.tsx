import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';
import { useBluetoothAvailability } from '@/hooks/use-sensor-status';
import { useServices } from '@/runtime/runtime-provider';

/** Explains why sensors cannot be reached. Renders nothing while Bluetooth is usable. */
export function BluetoothNotice(): ReactElement | null {
    const { t } = useTranslation(['sensors', 'common']);
    const { lifecycle } = useServices();
    const availability = useBluetoothAvailability();
    if (availability === 'available' || availability === 'unknown') {
        return null;
    }

    const message =
        availability === 'permissionDenied' && lifecycle.platform === 'android'
            ? t('bluetooth.permissionDenied.androidMessage')
            : t(`bluetooth.${availability}.message`);
    const action = { label: t('common:actions.openSettings'), onPress: lifecycle.openSettings };
    return (
        <Notice
            tone="danger"
            icon={BluetoothOff}
            title={t(`bluetooth.${availability}.title`)}
            message={message}
            action={availability === 'unsupported' ? undefined : action}
        />
    );
}
