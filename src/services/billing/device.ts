import type { BillingService } from './types';

/** The app is not connected to a store, so nothing is for sale and the operator sets each plan. */
export function createDeviceBilling(): BillingService {
    return {
        getPlans: async () => [],
        purchase: async () => ({ outcome: 'unavailable' }),
        restore: async () => null,
        currentEntitlement: async () => null,
    };
}
