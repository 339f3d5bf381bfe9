import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { formatElapsed, i18n } from '@/locale';
import type { LostSensor } from '@/sensors/dropout-tracker';

import { formatSensorPosition } from './sensor-text';

/** More lost fetlock sensors than this share one banner. */
const MAX_FETLOCK_BANNER_COUNT = 2;

type Loss = Pick<LostSensor, 'limb' | 'sinceTimeMs'>;

/** Returns lines such as `Fetlock LF lost 00:12 ago`, the girth's first. */
export function describeDropouts(lostSensors: Loss[], elapsedS: number): string[] {
    function describeLoss(sensor: string, sinceTimeMs: number): string {
        const time = formatElapsed(Math.round(elapsedS - sinceTimeMs / 1000) * 1000);
        return i18n.t('recording:live.lost', { sensor, time });
    }
    function describeEach(losses: Loss[]): string[] {
        return losses.map((loss) =>
            describeLoss(formatSensorPosition(loss.limb), loss.sinceTimeMs),
        );
    }

    const girthLines = describeEach(lostSensors.filter((loss) => loss.limb === null));
    const fetlocks = lostSensors.filter((loss) => loss.limb !== null);
    if (fetlocks.length <= MAX_FETLOCK_BANNER_COUNT) {
        return [...girthLines, ...describeEach(fetlocks)];
    }
    const limbs = fetlocks.map((loss) => loss.limb).join(', ');
    const sinceTimeMs = Math.max(...fetlocks.map((loss) => loss.sinceTimeMs));
    return [...girthLines, describeLoss(i18n.t('recording:live.fetlocks', { limbs }), sinceTimeMs)];
}

interface DropoutBannersProps {
    lostSensors: Loss[];
    elapsedS: number;
}

export function DropoutBanners({ lostSensors, elapsedS }: DropoutBannersProps): ReactElement {
    return (
        <>
            {describeDropouts(lostSensors, elapsedS).map((message, index) => (
                <Banner key={index} icon={BluetoothOff} message={message} />
            ))}
        </>
    );
}
