import { EMPTY_STABLE, ONBOARDING, SIGNED_OUT } from './account';
import { HORSES, READINESS_AND_LOAD } from './horses';
import { createLiveGroup } from './live';
import { LONGEST_NAME_GROUPS } from './longest-names';
import { RECORDING, RECORDING_FAULTS } from './recording';
import { OWNER, REPORTS } from './reports';
import { FIRST_SYNC, LAPSED_PLAN } from './restrictions';
import type { SceneGroup } from './scene';
import { SESSIONS } from './sessions';
import { SENSORS_AND_TRACKS, SETTINGS } from './settings';

/** Every screen in every state, for the screenshots and the accessibility tests. */
export const SCENE_GROUPS: SceneGroup[] = [
    SIGNED_OUT,
    ONBOARDING,
    EMPTY_STABLE,
    HORSES,
    READINESS_AND_LOAD,
    RECORDING,
    RECORDING_FAULTS,
    SESSIONS,
    createLiveGroup('live'),
    REPORTS,
    OWNER,
    SETTINGS,
    SENSORS_AND_TRACKS,
    LAPSED_PLAN,
    FIRST_SYNC,
    ...LONGEST_NAME_GROUPS,
];
