import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components';
import { formatElapsed } from '@/locale';
import { RECOVERY_DURATION_MS } from '@/metrics/constants';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

const INITIAL_ROW_COUNT = 4;

export function DropoutList({
    trace: { recording, range },
}: {
    trace: SessionTrace;
}): ReactElement | null {
    const { t } = useTranslation('summary');
    const [isExpanded, setIsExpanded] = useState(false);
    const dropouts = recording.dropouts.filter(
        ({ from, to }) => to > range.startTimeMs && from < range.endTimeMs + RECOVERY_DURATION_MS,
    );
    if (dropouts.length === 0) return null;
    const listedDropouts = isExpanded ? dropouts : dropouts.slice(0, INITIAL_ROW_COUNT);
    return (
        <RowGroup>
            {listedDropouts.map(({ sensorId, limb, from, to }) => (
                <Row
                    key={`${sensorId}-${from}`}
                    icon={BluetoothOff}
                    title={limb === null ? t('dropouts.girth') : t('dropouts.fetlock', { limb })}
                    subtitle={t('times.range', {
                        from: formatElapsed(from),
                        to: formatElapsed(to),
                    })}
                />
            ))}
            {listedDropouts.length < dropouts.length && (
                <Row
                    title={t('dropouts.showAll', { count: dropouts.length })}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </RowGroup>
    );
}
