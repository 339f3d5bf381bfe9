import type { Horse, HrvReading, Membership, Session, Stable, User } from '@/api/types';
import { createManualMetrics } from '@/metrics/analyze-recording';
import { SESSION_DEFAULTS } from '@/sync/actions';

const CREATED_AT = '2026-01-01T00:00:00Z';
const SESSION_DURATION_MS = 1_200_000;

export const TEST_USER: User = {
    id: 'user',
    email: 'trainer@example.com',
    displayName: 'Demo Trainer',
    createdAt: CREATED_AT,
};

export const TEST_STABLE: Stable = {
    id: 'stable',
    name: 'Demo Stable',
    country: 'AU',
    units: 'metric',
    defaultTrackId: null,
    entitlement: { plan: 'large', planStatus: 'active', horseLimit: 100 },
};

export const TEST_MEMBERSHIP: Membership = {
    id: 'membership',
    revision: 1,
    email: TEST_USER.email,
    displayName: TEST_USER.displayName,
    role: 'trainer',
    status: 'active',
    horseIds: [],
    inviteExpiresAt: null,
};

export function buildHorse(fields: Pick<Horse, 'id'> & Partial<Horse>): Horse {
    return {
        revision: 1,
        name: `Horse ${fields.id}`,
        foalYear: 2023,
        foalingHemisphere: 'southern',
        sex: 'filly',
        colour: 'bay',
        notes: '',
        isResting: false,
        archived: false,
        isReadOnly: false,
        isHistoryVisible: true,
        ownerIds: [],
        riderIds: [],
        createdAt: CREATED_AT,
        ...fields,
    };
}

/** Builds a manual entry with a load of 20, unless `fields` say otherwise. */
export function buildSession(
    fields: Pick<Session, 'id' | 'horseId' | 'localDate'> & Partial<Session>,
): Session {
    return {
        ...SESSION_DEFAULTS,
        entryMethod: 'manual',
        workType: 'canter',
        startedAt: `${fields.localDate}T06:00:00Z`,
        endedAt: `${fields.localDate}T06:20:00Z`,
        utcOffsetMinutes: 0,
        gapIntensity: 1,
        metrics: createManualMetrics(SESSION_DURATION_MS),
        weatherStatus: 'unavailable',
        ...fields,
    };
}

export function buildHrvReading(
    fields: Pick<HrvReading, 'id' | 'horseId' | 'date'> & Partial<HrvReading>,
): HrvReading {
    const measuredAt = `${fields.date}T05:00:00Z`;
    return { revision: 1, measuredAt, rmssdMs: 50, meanHr: 32, ...fields };
}
