import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/error-messages';
import { isApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import {
    Button,
    ErrorState,
    LoadingState,
    Notice,
    OfflineState,
    requestConfirmation,
    Screen,
    showToast,
} from '@/components';
import { useHorses, useStable } from '@/hooks/use-records';

import { CurrentPlan } from './current-plan';
import { getPlanInForce } from './plan-in-force';
import { TierList } from './tier-list';
import { useBilling, usePlanTiers, type PlanTier } from './use-billing';

function Plans({ entitlement }: { entitlement: Schemas['Entitlement'] }): ReactElement {
    const { t } = useTranslation('plans');
    const horses = useHorses().filter(({ archived }) => !archived);
    const tiers = usePlanTiers();
    const { submit, isPending, outcome, error } = useBilling(entitlement);
    const [selectedTier, setSelectedTier] = useState<PlanTier | null>(null);
    const isStoreAvailable = tiers.data?.some(({ priceText }) => priceText !== null);
    const TierFailure = isApiError(tiers.error, 'network') ? OfflineState : ErrorState;

    function handlePlanChanged(): void {
        setSelectedTier(null);
        showToast(t('changed'));
    }

    async function purchaseTier({ id, horseLimit }: PlanTier): Promise<void> {
        const excessCount = horses.length - horseLimit;
        const isConfirmed =
            excessCount <= 0 ||
            (await requestConfirmation({
                title: t('downgrade.title', { plan: t(`names.${id}`) }),
                message: t('downgrade.message', { count: excessCount }),
                confirmLabel: t('downgrade.confirm'),
            }));
        if (isConfirmed) submit(id, handlePlanChanged);
    }

    const footer = isStoreAvailable && (
        <>
            {error && <Notice tone="danger" message={getErrorMessage(error)} />}
            {outcome && outcome !== 'changed' && outcome !== 'cancelled' && (
                <Notice tone="danger" message={t(outcome)} />
            )}
            {selectedTier && (
                <Button
                    label={t('choose', { plan: t(`names.${selectedTier.id}`) })}
                    isLoading={isPending}
                    onPress={() => purchaseTier(selectedTier)}
                />
            )}
            <Button
                variant="plain"
                size="small"
                label={t('restore')}
                isDisabled={isPending}
                onPress={() => submit('restore', handlePlanChanged)}
            />
        </>
    );

    return (
        <Screen title={t('title')} footer={footer}>
            <CurrentPlan entitlement={entitlement} horses={horses} />
            {isStoreAvailable === false && <Notice tone="neutral" message={t('unavailable')} />}
            {tiers.isPending && <LoadingState />}
            {tiers.isLoadingError && <TierFailure onRetry={() => void tiers.refetch()} />}
            {tiers.data && (
                <TierList
                    tiers={tiers.data}
                    currentPlan={getPlanInForce(entitlement)}
                    selectedPlan={selectedTier?.id}
                    onSelect={setSelectedTier}
                />
            )}
        </Screen>
    );
}

export function PlansScreen(): ReactElement {
    const { t } = useTranslation('plans');
    const entitlement = useStable()?.entitlement;
    if (!entitlement) {
        return (
            <Screen title={t('title')}>
                <LoadingState />
            </Screen>
        );
    }
    return <Plans entitlement={entitlement} />;
}
