import { HORSES, READINESS_AND_LOAD } from './horses';
import { createLiveGroup } from './live';
import { GALLOP_SCENES } from './recording';
import { OWNER, REPORTS } from './reports';
import type { Scene, SceneGroup } from './scene';
import { signInAs } from './scene-stable';
import { SESSIONS } from './sessions';
import { SENSORS_AND_TRACKS, SETTINGS } from './settings';

const LONGEST_NAMES = {
    stable: 'Demo Thoroughbred Racing and Pre-Training Partnership of the Southern Highlands',
    horse: 'Whispering Meadowbrook Commander Warwick',
    track: 'Woodchip Hill Gallop beside the Homebush',
    kit: 'Blue saddlecloth kit in the second tack room',
    trainer: 'Demo Trainer With-A-Hyphenated Family Name Of Considerable Length',
    rider: 'Demo Rider With-A-Hyphenated Family Name Of Considerable Length',
    owner: 'Demo Owners’ Syndicate Number Twenty-Seven of Western Australia',
    emailPrefix: 'thoroughbred.racing.partnership.office.',
};

function pickScenes(group: SceneGroup, names: string[]): Scene[] {
    return group.scenes
        .filter(({ name }) => names.includes(name))
        .map((scene) => ({ ...scene, name: `${group.name}-${scene.name}` }));
}

/** Repeats the scenes that show a name. */
export const LONGEST_NAME_GROUPS: SceneGroup[] = [
    {
        name: 'longest-names-horses',
        setUp: signInAs('trainer', LONGEST_NAMES),
        scenes: [
            ...pickScenes(HORSES, ['list', 'history', 'compare', 'edit', 'delete-confirmation']),
            ...pickScenes(READINESS_AND_LOAD, ['readiness', 'reading']),
            ...pickScenes(SESSIONS, ['edit']),
        ],
    },
    {
        name: 'longest-names-settings',
        setUp: signInAs('trainer', LONGEST_NAMES),
        scenes: [
            ...pickScenes(SETTINGS, ['settings', 'account', 'team', 'member']),
            ...pickScenes(SENSORS_AND_TRACKS, ['sensors', 'edit-sensor', 'tracks']),
            ...pickScenes(REPORTS, ['list', 'readers', 'builder']),
        ],
    },
    {
        name: 'longest-names-owner',
        setUp: signInAs('owner', LONGEST_NAMES),
        scenes: pickScenes(OWNER, ['home', 'report']),
    },
    {
        name: 'longest-names-recording',
        setUp: signInAs('rider', LONGEST_NAMES),
        scenes: GALLOP_SCENES,
    },
    createLiveGroup('longest-names-live', LONGEST_NAMES),
];
