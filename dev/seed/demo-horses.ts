import type { HorseInput } from '@/api/types';

import type { Asymmetry } from '../simulator/horse-profile';

/** A value on the horse's first and last day of work, with a linear change between them. */
export type Trend = [first: number, last: number];

export interface DemoHorse {
    record: Omit<HorseInput, 'foalYear'>;
    ageYears: number;
    /** The first and last day of work, in days before today. */
    workDays: [first: number, last: number];
    /** See `HorseProfile.fitnessFactor`. */
    fitness: Trend;
    /** The target speed of the last 200 m of a gallop. */
    finishSpeedMs: Trend;
    /** How many of the latest gallops were recorded with fetlock sensors. */
    strideSessionCount: number;
    /** The asymmetry in the latest gallops, newest first. */
    asymmetries?: Asymmetry[];
    hrvDayCount: number;
    /** The latest readings relative to the horse's usual RMSSD, today's first. */
    hrvRatios: number[];
    /** The last week has an extra session every day. */
    isOverloaded?: boolean;
    isRiddenByDemoRider?: boolean;
    isOwnedByDemoOwner?: boolean;
}

export const DEMO_HORSES: DemoHorse[] = [
    {
        // Peaking.
        record: {
            name: 'Harbour Light',
            sex: 'filly',
            colour: 'bay',
            notes: 'Set for the 1400 m on Saturday week.',
        },
        ageYears: 3,
        workDays: [121, 0],
        fitness: [0.92, 1.08],
        finishSpeedMs: [15.6, 17.6],
        strideSessionCount: 6,
        hrvDayCount: 45,
        hrvRatios: [1.2, 1.18, 1.15],
        isRiddenByDemoRider: true,
        isOwnedByDemoOwner: true,
    },
    {
        // Overloaded.
        record: { name: 'Copper Canyon', sex: 'gelding', colour: 'chestnut' },
        ageYears: 4,
        workDays: [118, 0],
        fitness: [1.02, 0.93],
        finishSpeedMs: [16.9, 16.1],
        strideSessionCount: 1,
        hrvDayCount: 28,
        hrvRatios: [0.76, 0.8, 0.86, 0.9],
        isOverloaded: true,
        isRiddenByDemoRider: true,
    },
    {
        // Uneven.
        record: {
            name: 'Midnight Ledger',
            sex: 'colt',
            colour: 'black',
            notes: 'Reshod in front last week.',
        },
        ageYears: 3,
        workDays: [115, 0],
        fitness: [0.96, 1.02],
        finishSpeedMs: [16.2, 16.8],
        strideSessionCount: 4,
        asymmetries: [
            { limb: 'LF', measure: 'load', percent: 22 },
            { limb: 'LF', measure: 'load', percent: 12 },
        ],
        hrvDayCount: 14,
        hrvRatios: [0.95],
        isRiddenByDemoRider: true,
    },
    {
        // New.
        record: {
            name: 'First Frost',
            sex: 'filly',
            colour: 'grey',
            notes: 'Just in from the breakers.',
        },
        ageYears: 2,
        workDays: [8, 0],
        fitness: [0.9, 0.91],
        finishSpeedMs: [14.4, 14.8],
        strideSessionCount: 1,
        hrvDayCount: 2,
        hrvRatios: [1],
    },
    {
        // Resting.
        record: {
            name: 'Old Telegraph',
            sex: 'gelding',
            colour: 'brown',
            isResting: true,
            notes: 'Six weeks in the paddock.',
        },
        ageYears: 7,
        workDays: [120, 24],
        fitness: [1.04, 0.98],
        finishSpeedMs: [16.8, 16.3],
        strideSessionCount: 0,
        hrvDayCount: 0,
        hrvRatios: [],
    },
    {
        record: { name: 'Saltbush Road', sex: 'mare', colour: 'bay' },
        ageYears: 5,
        workDays: [112, 0],
        fitness: [0.95, 1.04],
        finishSpeedMs: [15.8, 17],
        strideSessionCount: 1,
        hrvDayCount: 14,
        hrvRatios: [1.03, 0.97],
        isOwnedByDemoOwner: true,
    },
    {
        record: { name: 'Paper Lantern', sex: 'filly', colour: 'chestnut' },
        ageYears: 3,
        workDays: [62, 0],
        fitness: [0.93, 1.01],
        finishSpeedMs: [15.4, 16.6],
        strideSessionCount: 1,
        hrvDayCount: 8,
        hrvRatios: [0.98],
        isRiddenByDemoRider: true,
    },
    {
        record: { name: 'Southerly Buster', sex: 'gelding', colour: 'grey' },
        ageYears: 6,
        workDays: [55, 0],
        fitness: [1.03, 0.96],
        finishSpeedMs: [16.9, 16],
        strideSessionCount: 1,
        hrvDayCount: 8,
        hrvRatios: [0.87],
    },
    {
        record: { name: 'Ironbark', sex: 'horse', colour: 'brown' },
        ageYears: 5,
        workDays: [48, 0],
        fitness: [0.99, 1.04],
        finishSpeedMs: [16.4, 17.1],
        strideSessionCount: 1,
        hrvDayCount: 8,
        hrvRatios: [1.01, 0.96],
    },
    {
        record: { name: 'Quiet Quarter', sex: 'mare', colour: 'roan' },
        ageYears: 4,
        workDays: [42, 0],
        fitness: [0.94, 0.99],
        finishSpeedMs: [15.5, 16.2],
        strideSessionCount: 0,
        hrvDayCount: 8,
        hrvRatios: [0.93],
    },
    {
        record: { name: 'Tin Roof Rain', sex: 'colt', colour: 'bay' },
        ageYears: 2,
        workDays: [36, 0],
        fitness: [0.92, 0.98],
        finishSpeedMs: [15, 16],
        strideSessionCount: 0,
        hrvDayCount: 6,
        hrvRatios: [1.05],
    },
    {
        record: { name: 'Wattle Day', sex: 'gelding', colour: 'chestnut' },
        ageYears: 4,
        workDays: [34, 0],
        fitness: [0.97, 1],
        finishSpeedMs: [15.9, 16.4],
        strideSessionCount: 0,
        hrvDayCount: 0,
        hrvRatios: [],
    },
];
