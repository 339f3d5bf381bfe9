import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, CheckRow, Row, RowGroup } from '@/components';
import { joinFacts } from '@/locale';
import type { PlanId } from '@/services/billing/types';

import type { PlanTier } from './use-billing';

interface TierListProps {
    tiers: PlanTier[];
    currentPlan: PlanId;
    selectedPlan: PlanId | undefined;
    onSelect: (tier: PlanTier) => void;
}

export function TierList({
    tiers,
    currentPlan,
    selectedPlan,
    onSelect,
}: TierListProps): ReactElement {
    const { t } = useTranslation('plans');

    function renderTier(tier: PlanTier): ReactElement {
        const { id, horseLimit, priceText } = tier;
        const isForSale = id !== 'free' && priceText !== null;
        const text = {
            title: t(`names.${id}`),
            subtitle: joinFacts(
                t('limit', { count: horseLimit }),
                isForSale && t('monthlyPrice', { price: priceText }),
            ),
        };
        if (id === currentPlan) {
            return <Row key={id} {...text} right={<Badge tone="info" label={t('current')} />} />;
        }
        if (!isForSale) return <Row key={id} {...text} />;
        return (
            <CheckRow
                key={id}
                role="radio"
                {...text}
                value={id === selectedPlan}
                onChange={() => onSelect(tier)}
            />
        );
    }

    return <RowGroup hint={t('included')}>{tiers.map(renderTier)}</RowGroup>;
}
