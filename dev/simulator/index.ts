export type { Footfall } from './footfalls';
export type { Asymmetry } from './horse-profile';
export { simulateSession, type SimulatedSession } from './simulate-session';
export { FULL_WORK, STANDING_START_GALLOP, type Workout } from './workouts';
