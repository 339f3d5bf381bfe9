import { nanoid } from 'nanoid';

import { unwrapResponse, type ApiClient } from '@/api/client';
import type { Horse, HorseInput, Schemas, Track, TrackInput } from '@/api/types';
import { LIMBS } from '@/metrics/types';
import type { Entitlement, PlanId } from '@/services/billing/types';

import type { Credentials } from '../../demo-accounts';
import { createEntitlement } from '../../fakes/billing';
import { FakeClock } from '../../fakes/clock';
import { FAKE_KITS } from '../../fakes/kits';
import type { SensorSlot } from '../../fakes/settings';
import { fetchInbox, waitForCode } from '../../inbox';
import { getKitSensor } from '../../replay/kit-sensors';
import { HOME_TRACK } from '../../simulator/course';
import {
    createAccount,
    createUniqueCredentials,
    getOrCreateAccount,
    type SeedAccount,
} from './accounts';

export interface SeedMember extends SeedAccount {
    membershipId: string;
}

export interface SeedStable {
    id: string;
    trainer: SeedMember;
    /** The default track, on which the simulated horses run. */
    trackId: string;
    /** Authenticated as the trainer. */
    api: ApiClient;
    /** The `params` of a stable-scoped request. */
    params: { query: { stableId: string } };
    /** Fixes the stable's time zone, and the day from which `daysAgo` counts. */
    clock: FakeClock;
}

export interface StableOptions extends Partial<
    Pick<Schemas['StableCreate'], 'name' | 'country' | 'units'>
> {
    plan?: PlanId;
    trainer?: Credentials;
    /** Defaults to Sydney's, as in the end-to-end tests. */
    timeZone?: string;
}

export async function createStable(
    apiUrl: string,
    options: StableOptions = {},
): Promise<SeedStable> {
    const { name = 'Demo Stable', country = 'AU', units = 'metric', plan = 'free' } = options;
    const account = await createAccount(apiUrl, options.trainer);
    const id = nanoid();
    const defaultTrack = {
        id: nanoid(),
        name: 'Course Proper',
        surface: 'turf',
        ...HOME_TRACK,
    } as const;
    const membership = await unwrapResponse(
        account.api.POST('/stables', { body: { id, name, country, units, defaultTrack } }),
    );
    const stable = {
        id,
        trainer: { ...account, membershipId: membership.id },
        trackId: defaultTrack.id,
        api: account.api,
        params: { query: { stableId: id } },
        clock: new FakeClock({ wallTimeMs: Date.now(), timeZone: options.timeZone }),
    };
    if (plan !== 'free') await setPlan(stable, plan);
    return stable;
}

export async function setPlan(
    { api, params }: SeedStable,
    plan: PlanId,
    status: Entitlement['status'] = 'active',
): Promise<void> {
    const { receipt } = createEntitlement(plan, status);
    await unwrapResponse(api.POST('/plans/purchases', { params, body: { receipt } }));
}

export function addHorse({ api, params }: SeedStable, horse: HorseInput): Promise<Horse> {
    return unwrapResponse(api.POST('/horses', { params, body: { id: nanoid(), ...horse } }));
}

export function addTrack({ api, params }: SeedStable, track: TrackInput): Promise<Track> {
    return unwrapResponse(api.POST('/tracks', { params, body: { id: nanoid(), ...track } }));
}

/** Pairs the sensors in `slots` of a fake kit. */
export async function addKit(
    { api, params }: SeedStable,
    kit = FAKE_KITS[0],
    slots: SensorSlot[] = ['girth', ...LIMBS],
): Promise<void> {
    const sensorSetId = nanoid();
    await unwrapResponse(
        api.POST('/sensor-sets', { params, body: { id: sensorSetId, name: kit.name } }),
    );
    for (const slot of slots) {
        const name = slot === 'girth' ? 'Girth' : `Fetlock ${slot}`;
        const body = { ...getKitSensor(kit, slot), id: nanoid(), name, sensorSetId };
        await unwrapResponse(api.POST('/sensors', { params, body }));
    }
}

/** Invites an account, which is a new one by default, and redeems its code. */
export async function addMember(
    { api, params, trainer }: SeedStable,
    role: 'jockey' | 'owner',
    horseIds: string[] = [],
    credentials = createUniqueCredentials(role === 'jockey' ? 'Demo Rider' : 'Demo Owner'),
): Promise<SeedMember> {
    const emails = [credentials.email];
    const earlierMessages = await fetchInbox(trainer.apiUrl, credentials.email);
    await unwrapResponse(api.POST('/memberships', { params, body: { emails, role, horseIds } }));
    const account = await getOrCreateAccount(trainer.apiUrl, credentials);
    const code = await waitForCode(trainer.apiUrl, credentials.email, earlierMessages.length);
    const membership = await unwrapResponse(
        account.api.POST('/invites/redeem', { body: { code } }),
    );
    return { ...account, membershipId: membership.id };
}

/** A stable that is ready to record: one horse, the default track and the first kit. */
export async function createSmallStable(
    apiUrl: string,
    options: StableOptions = {},
): Promise<SeedStable & { horse: Horse }> {
    const stable = await createStable(apiUrl, options);
    const foalYear = new Date().getFullYear() - 4;
    const horse = await addHorse(stable, {
        name: 'Harbour Light',
        foalYear,
        sex: 'filly',
        colour: 'bay',
    });
    await addKit(stable);
    return { ...stable, horse };
}
