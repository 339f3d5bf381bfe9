import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { getHorseAge } from '@/metrics/horse-age';

import { DEMO_ACCOUNTS } from '../demo-accounts';
import { FAKE_KITS } from '../fakes/kits';
import { createTrackCourse, HOME_TRACK, type TemplateTrack } from '../simulator/course';
import { addHorse, addKit, addMember, addReport, addTrack, type SeedStable } from './builders';
import { planHistory, type Upload } from './demo-history';
import { DEMO_HORSES, type DemoHorse } from './demo-horses';

/** Keeps the server busy while the next session is simulated. */
const CONCURRENT_UPLOAD_COUNT = 3;
const SAND_TRACK: TemplateTrack = {
    ...HOME_TRACK,
    outline: { ...HOME_TRACK.outline, lengthM: 1400 },
};
const STRAIGHT_TRACK: TemplateTrack = {
    lat: HOME_TRACK.lat + 0.005,
    lon: HOME_TRACK.lon,
    outline: { kind: 'straight', lengthM: 1200, headingDeg: 100 },
};

function getFoalYear(ageYears: number): number {
    const now = new Date();
    const year = now.getUTCFullYear() - 1;
    return year - ageYears + getHorseAge(year, 'southern', now.toISOString().slice(0, 10));
}

/** Sends the newest first, so that the app is useful before the seed has finished. */
async function sendUploads(uploads: Upload[]): Promise<void> {
    const queue = sortBy(uploads, (upload) => upload.daysAgo).values();
    await Promise.all(
        times(CONCURRENT_UPLOAD_COUNT, async () => {
            for (const upload of queue) await upload.send();
        }),
    );
}

/** Adds the demo horses, tracks, kits, members, history and reports to an empty stable. */
export async function populateDemoStable(stable: SeedStable): Promise<void> {
    const { id: sandTrackId } = await addTrack(stable, {
        name: 'Inner Sand',
        surface: 'sand',
        ...SAND_TRACK,
    });
    await addTrack(stable, { name: 'Uphill Straight', surface: 'synthetic', ...STRAIGHT_TRACK });
    for (const kit of FAKE_KITS) await addKit(stable, kit);

    const horseIds: string[] = [];
    for (const { record, ageYears } of DEMO_HORSES) {
        const { id } = await addHorse(stable, { ...record, foalYear: getFoalYear(ageYears) });
        horseIds.push(id);
    }
    const selectHorseIds = (key: keyof DemoHorse): string[] =>
        horseIds.filter((_, index) => DEMO_HORSES[index][key]);
    const [rider, owner] = await Promise.all([
        addMember(stable, 'jockey', selectHorseIds('isRiddenByDemoRider'), DEMO_ACCOUNTS.rider),
        addMember(stable, 'owner', selectHorseIds('isOwnedByDemoOwner'), DEMO_ACCOUNTS.owner),
    ]);

    const sandTrack = { id: sandTrackId, course: createTrackCourse(SAND_TRACK) };
    await sendUploads(
        DEMO_HORSES.flatMap((horse, horseIndex) =>
            planHistory({
                stable,
                horse,
                horseIndex,
                horseId: horseIds[horseIndex],
                riderId: (horse.isRiddenByDemoRider ? rider : stable.trainer).membershipId,
                sandTrack,
            }),
        ),
    );

    for (const horseId of selectHorseIds('isOwnedByDemoOwner')) {
        await addReport(stable, { horseId, ownerIds: [owner.membershipId], dayCount: 90 });
    }
}
