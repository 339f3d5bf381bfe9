import range from 'lodash/range';

import { FAKE_KITS } from '@dev/fakes/kits';
import {
    addHorse,
    addHrvReading,
    addKit,
    addManualSession,
    addMember,
    addRecordedSession,
    addReport,
    addTrack,
    createStable,
    createUniqueCredentials,
    type SeedMember,
    type SeedStable,
} from '@dev/seed/builders';
import { HOME_TRACK } from '@dev/simulator/course';

import { unwrapResponse } from '@/api/client';

import type { RouteParams } from '../support/routes';
import type { SceneFixtures } from './scene';

const GALLOP_DAYS_AGO = [24, 18, 12, 6];
const CANTER_DAYS_AGO = [27, 21, 15, 9, 4, 2];
const HRV_DAY_COUNT = 6;

export const TYPICAL_NAMES = {
    stable: 'Demo Stable',
    horse: 'Harbour Light',
    track: 'Main turf',
    kit: 'Kit 1',
    trainer: 'Demo Trainer',
    rider: 'Demo Rider',
    owner: 'Demo Owner',
    emailPrefix: '',
};

export interface SceneStable extends SeedStable {
    rider: SeedMember;
    owner: SeedMember;
    /** Select the horse that has history, its latest gallop, and a record of each other kind. */
    routeParams: RouteParams;
    unworkedHorseId: string;
    manualSessionId: string;
}

/** Four weeks of work that end with an uneven gallop today. Returns two of the session ids. */
async function addHistory(stable: SeedStable, fields: { horseId; riderId; trackId }) {
    const { horseId } = fields;
    const [gallop, canter] = await Promise.all([
        addRecordedSession(
            stable,
            { ...fields, trackCondition: 'good4', notes: 'Hung in on the turn.' },
            {
                motion: { sampleRateHz: 104 },
                profile: { asymmetry: { limb: 'LF', measure: 'load', percent: 22 } },
            },
        ),
        ...CANTER_DAYS_AGO.map((daysAgo) =>
            addManualSession(stable, { horseId, daysAgo, minutes: 8, intensity: 2 }),
        ),
        ...GALLOP_DAYS_AGO.map((daysAgo) =>
            addRecordedSession(stable, { ...fields, daysAgo }, { seed: daysAgo }),
        ),
        ...range(HRV_DAY_COUNT).map((daysAgo) =>
            addHrvReading(stable, { horseId, daysAgo, rmssdMs: 52 - 2 * (daysAgo % 3) }),
        ),
    ]);
    return { sessionId: gallop.id, manualSessionId: canter.id };
}

/** A stable with a record of every kind. */
export async function createSceneStable(
    apiUrl: string,
    names = TYPICAL_NAMES,
): Promise<SceneStable> {
    function createCredentials(displayName: string) {
        const credentials = createUniqueCredentials(displayName);
        return { ...credentials, email: names.emailPrefix + credentials.email };
    }

    const trainer = createCredentials(names.trainer);
    const stable = await createStable(apiUrl, { name: names.stable, plan: 'small', trainer });
    const foalYear = new Date().getFullYear() - 4;
    const [{ id: horseId }, { id: unworkedHorseId }, { id: trackId }] = await Promise.all([
        addHorse(stable, { name: names.horse, foalYear, sex: 'filly', colour: 'bay' }),
        addHorse(stable, { name: 'Paper Lantern', foalYear, sex: 'gelding', colour: 'grey' }),
        addTrack(stable, { name: names.track, surface: 'turf', ...HOME_TRACK }),
        addKit(stable, { ...FAKE_KITS[0], name: names.kit }),
    ]);
    await unwrapResponse(
        stable.api.PATCH('/stables/{id}', {
            params: { path: { id: stable.id } },
            body: { defaultTrackId: trackId },
        }),
    );
    const [rider, owner, [kit]] = await Promise.all([
        addMember(stable, 'jockey', [horseId], createCredentials(names.rider)),
        addMember(stable, 'owner', [horseId], createCredentials(names.owner)),
        unwrapResponse(stable.api.GET('/sensor-sets', { params: stable.params })),
    ]);
    const riderId = rider.membershipId;
    const { sessionId, manualSessionId } = await addHistory(stable, { horseId, riderId, trackId });
    const report = await addReport(stable, {
        horseId,
        ownerIds: [owner.membershipId],
        sections: ['speed', 'bests', 'recovery', 'sectionals', 'load', 'symmetry', 'notes'],
        comment: 'She is finishing her work strongly. We plan to trial her this month.',
    });

    const routeParams = {
        horseId,
        sessionId,
        trackId,
        kitId: kit.id,
        membershipId: riderId,
        reportId: report.id,
        serialNumber: FAKE_KITS[0].serialNumbers.LF,
    };
    return { ...stable, rider, owner, routeParams, unworkedHorseId, manualSessionId };
}

/** A group's `setUp` that creates a scene stable and signs in as one of its members. */
export function signInAs(member: 'trainer' | 'rider' | 'owner', names = TYPICAL_NAMES) {
    return async ({ apiUrl, phone }: SceneFixtures): Promise<SceneStable> => {
        const stable = await createSceneStable(apiUrl, names);
        await phone.signIn(stable[member]);
        return stable;
    };
}
