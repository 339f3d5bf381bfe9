import type { Asymmetry } from './horse-profile';
import {
    CANTER_SPEED_MS,
    FULL_WORK,
    STANDING_START_GALLOP,
    TROT_SPEED_MS,
    type Workout,
} from './workouts';

export interface Scenario {
    label: string;
    workout: Workout;
    asymmetry?: Asymmetry;
}

export const SCENARIOS = {
    fullWork: { label: 'Full work', workout: FULL_WORK },
    gallop1000: { label: '1000 m from standing', workout: STANDING_START_GALLOP },
    loadAsymmetry: {
        label: 'Full work, LF load 20% low',
        workout: FULL_WORK,
        asymmetry: { limb: 'LF', measure: 'load', percent: 20 },
    },
    contactAsymmetry: {
        label: 'Gallop only, RF contact 20% short',
        workout: STANDING_START_GALLOP,
        asymmetry: { limb: 'RF', measure: 'contact', percent: 20 },
    },
    longCanter: {
        label: '30 minutes of trot and canter',
        workout: [
            { speedMs: TROT_SPEED_MS, durationS: 600 },
            { speedMs: CANTER_SPEED_MS, durationS: 900 },
            { speedMs: TROT_SPEED_MS, durationS: 300 },
        ],
    },
    resting: { label: 'Resting', workout: [] },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
