import type { Schemas } from '@/api/types';
import type { PlanId } from '@/services/billing/types';

export function getPlanInForce({ plan, planStatus }: Schemas['Entitlement']): PlanId {
    return planStatus === 'cancelled' ? 'free' : plan;
}
