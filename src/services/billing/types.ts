export type PlanId = 'free' | 'hobby' | 'small' | 'medium' | 'large';

/** A plan that the store sells. Horse limits come from the server. */
export interface PlanOffer {
    plan: PlanId;
    /** The monthly price as the store formats it. */
    priceText: string;
}

/** What the store reports. The plan changes only after the server has verified `receipt`. */
export interface Entitlement {
    plan: PlanId;
    status: 'active' | 'past_due' | 'cancelled';
    receipt: string;
}

export type PurchaseResult =
    | { outcome: 'purchased'; entitlement: Entitlement }
    | { outcome: 'cancelled' | 'refused' | 'unavailable' };

export interface BillingService {
    /** Resolves to an empty list when purchase is unavailable. */
    getPlans(): Promise<PlanOffer[]>;
    purchase(plan: PlanId): Promise<PurchaseResult>;
    restore(): Promise<Entitlement | null>;
    currentEntitlement(): Promise<Entitlement | null>;
}
