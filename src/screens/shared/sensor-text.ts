import type { SensorStatus } from '@/hooks/use-sensor-status';
import { i18n, joinFacts } from '@/locale';
import type { Limb } from '@/metrics/types';

/** `Girth` or `Fetlock LF`. */
export function formatSensorPosition(limb: Limb | null): string {
    return limb ? i18n.t('sensors:fetlock', { limb }) : i18n.t('sensors:girth');
}

/** `Battery 14% · low`, or `null` without a reading. */
export function formatBattery(
    { batteryPercent, isBatteryLow }: Pick<SensorStatus, 'batteryPercent' | 'isBatteryLow'>,
    key: 'battery' | 'batteryShort' = 'battery',
): string | null {
    if (batteryPercent === null) {
        return null;
    }
    return joinFacts(
        i18n.t(`sensors:${key}`, { percent: batteryPercent }),
        isBatteryLow && i18n.t('sensors:batteryLow'),
    );
}

/** Returns the first of `Kit 1`, `Kit 2`, ... that is not in `kitNames`. */
export function createKitName(kitNames: string[]): string {
    for (let number = 1; ; number++) {
        const name = i18n.t('sensors:kits.defaultName', { number });
        if (!kitNames.includes(name)) {
            return name;
        }
    }
}
