import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, Metric, MetricGrid, Text } from '@/components';
import { useFormat } from '@/hooks/use-format';
import { formatMeasuredTime } from '@/locale';
import type { Sectional } from '@/metrics/types';

export function SplitsCard({ sectionals }: { sectionals: Sectional[] }): ReactElement {
    const { t } = useTranslation('live');
    const { formatDistance, sectionalLengthM } = useFormat();

    if (sectionals.length === 0) {
        const distance = formatDistance(sectionalLengthM);
        return (
            <Card>
                <CardHeading
                    title={t('horse.splits')}
                    subtitle={t('horse.splitsEmpty', { distance })}
                />
            </Card>
        );
    }
    return (
        <Card>
            <CardHeading
                title={t('horse.splits')}
                right={
                    <Text variant="detail" color="textMuted">
                        {t('horse.latestFirst')}
                    </Text>
                }
            />
            <MetricGrid columnCount={4}>
                {[...sectionals].reverse().map((sectional) => (
                    <Metric
                        key={sectional.index}
                        size="small"
                        label={t('horse.splitAt', {
                            distance: formatDistance(sectional.distanceM),
                        })}
                        value={formatMeasuredTime(sectional)}
                    />
                ))}
            </MetricGrid>
        </Card>
    );
}
