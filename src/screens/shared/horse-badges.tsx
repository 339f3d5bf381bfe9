import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Horse } from '@/api/types';
import { Badge, HStack } from '@/components';
import { formatNumber, joinFacts } from '@/locale';
import type { Acwr, AcwrBand } from '@/metrics/acwr';
import type { HorseStatus } from '@/metrics/horse-status';

export const ACWR_TONES = {
    low: 'warning',
    inRange: 'success',
    high: 'warning',
    veryHigh: 'danger',
} as const satisfies Record<AcwrBand, string>;

function LoadBadge({ acwr, isBrief }: { acwr: Acwr; isBrief: boolean }): ReactElement {
    const { t } = useTranslation('horses');
    if (acwr.state === 'building') return <Badge label={t('badge.building')} />;
    const load = t('badge.load', { ratio: formatNumber(acwr.ratio, 2) });
    const isBandNamed = !isBrief || acwr.band !== 'inRange';
    return (
        <Badge
            tone={ACWR_TONES[acwr.band]}
            label={joinFacts(load, isBandNamed && t(`band.${acwr.band}`))}
        />
    );
}

interface HorseBadgesProps {
    horse: Horse;
    status: HorseStatus | null;
}

/** The horse's symmetry flag, load and state. Renders nothing when there is nothing to show. */
export function HorseBadges({ horse, status }: HorseBadgesProps): ReactElement | null {
    const { t } = useTranslation('horses');
    const { archived, isResting, isReadOnly } = horse;
    if (!status && !archived && !isResting && !isReadOnly) return null;
    const activeStatus = archived ? null : status;
    const flag = activeStatus?.symmetryFlag;
    return (
        <HStack gap={1} isWrapping>
            {flag && (
                <Badge
                    tone="danger"
                    icon={Stethoscope}
                    label={t('badge.uneven', { percent: formatNumber(flag.indexPercent) })}
                />
            )}
            {archived && <Badge label={t('badge.archived')} />}
            {!archived && isResting && <Badge label={t('badge.resting')} />}
            {activeStatus && !isResting && (
                <LoadBadge acwr={activeStatus.acwr} isBrief={activeStatus.isPeaking || !!flag} />
            )}
            {activeStatus?.isPeaking && <Badge tone="info" label={t('badge.peaking')} />}
            {isReadOnly && <Badge icon={Lock} label={t('badge.readOnly')} />}
        </HStack>
    );
}
