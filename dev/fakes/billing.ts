import type { BillingService, Entitlement, PlanId, PlanOffer } from '@/services/billing/types';

import type { SettingsStore } from './settings';

const OFFERS: PlanOffer[] = [
    { plan: 'free', priceText: '$0' },
    { plan: 'hobby', priceText: '$19' },
    { plan: 'small', priceText: '$49' },
    { plan: 'medium', priceText: '$119' },
    { plan: 'large', priceText: '$299' },
];

/** The receipt has the format that the verifier in `server/dev` accepts. */
export function createEntitlement(plan: PlanId, status: Entitlement['status']): Entitlement {
    return { plan, status, receipt: `fake:${plan}:${status}` };
}

export function createFakeBilling(settings: SettingsStore): BillingService {
    const getEntitlement = async (): Promise<Entitlement | null> => settings.getState().entitlement;

    return {
        getPlans: async () => (settings.getState().billingOutcome === 'unavailable' ? [] : OFFERS),
        purchase: async (plan) => {
            const { billingOutcome } = settings.getState();
            if (billingOutcome === 'cancel') return { outcome: 'cancelled' };
            if (billingOutcome === 'refusal') return { outcome: 'refused' };
            if (billingOutcome === 'unavailable') return { outcome: 'unavailable' };

            const status = billingOutcome === 'past_due' ? 'past_due' : 'active';
            const entitlement = createEntitlement(plan, status);
            settings.setState({ entitlement });
            return { outcome: 'purchased', entitlement };
        },
        restore: getEntitlement,
        currentEntitlement: getEntitlement,
    };
}
