import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { useOnlineMutation } from '@/hooks/use-online-mutation';
import { useRuntime, useServices } from '@/runtime/runtime-provider';
import type { Entitlement, PlanId } from '@/services/billing/types';

export interface PlanTier extends Readonly<Schemas['Plan']> {
    /** `null` when the store does not sell the plan. */
    priceText: string | null;
}

export type BillingOutcome =
    'changed' | 'cancelled' | 'refused' | 'unavailable' | 'unconfirmed' | 'nothingToRestore';

interface Billing {
    /** Buys `plan`, or restores the store account's subscription. */
    submit(request: PlanId | 'restore', onChanged: () => void): void;
    isPending: boolean;
    outcome: BillingOutcome | undefined;
    error: Error | null;
}

/** Joins the server's horse limits with the store's prices. */
export function usePlanTiers(): UseQueryResult<PlanTier[]> {
    const { api, services } = useRuntime();
    return useQuery({
        queryKey: ['planTiers'],
        queryFn: async () => {
            const [plans, offers] = await Promise.all([
                unwrapResponse(api.GET('/plans')),
                services.billing.getPlans(),
            ]);
            return plans.map((plan) => ({
                ...plan,
                priceText: offers.find((offer) => offer.plan === plan.id)?.priceText ?? null,
            }));
        },
    });
}

export function useBilling({ plan, planStatus }: Schemas['Entitlement']): Billing {
    const { billing } = useServices();
    const { mutateAsync: verifyReceipt } = useOnlineMutation(
        ({ api, stableId }, { receipt }: Entitlement) =>
            unwrapResponse(
                api.POST('/plans/purchases', {
                    params: { query: { stableId } },
                    body: { receipt },
                }),
            ),
    );

    const { mutate: refreshStatus } = useMutation({
        mutationFn: async () => {
            const entitlement = await billing.currentEntitlement();
            if (entitlement?.plan === plan && entitlement.status !== planStatus) {
                await verifyReceipt(entitlement);
            }
        },
    });
    // A payment can fail, or the subscription end, while the app is closed.
    useEffect(() => refreshStatus(), [refreshStatus]);

    async function purchasePlan(planId: PlanId): Promise<BillingOutcome> {
        const result = await billing.purchase(planId);
        if (result.outcome !== 'purchased') return result.outcome;
        try {
            await verifyReceipt(result.entitlement);
            return 'changed';
        } catch {
            return 'unconfirmed';
        }
    }

    async function restorePurchase(): Promise<BillingOutcome> {
        const entitlement = await billing.restore();
        if (entitlement === null) return 'nothingToRestore';
        await verifyReceipt(entitlement);
        return 'changed';
    }

    const { mutate, isPending, data, error } = useMutation({
        mutationFn: (request: PlanId | 'restore') =>
            request === 'restore' ? restorePurchase() : purchasePlan(request),
    });

    return {
        submit: (request, onChanged) =>
            mutate(request, { onSuccess: (outcome) => outcome === 'changed' && onChanged() }),
        isPending,
        outcome: data,
        error,
    };
}
