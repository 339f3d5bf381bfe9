import range from 'lodash/range';

import { roundTo } from '@/metrics/rounding';

import { HOME_COURSE, type Course } from '../simulator/course';
import { drawHorseProfile, type HorseProfile } from '../simulator/horse-profile';
import { createRandom, type Random } from '../simulator/random';
import { addHrvReading, addManualSession, addRecordedSession, type SeedStable } from './builders';
import type { DemoHorse, Trend } from './demo-horses';
import { drawCanterWorkout, drawGallopWorkout } from './demo-workouts';

/** Every week is alike, so a horse's ACWR is near 1 whichever day the seed runs on. */
const WEEK = ['gallop', 'swim', 'rest', 'canter', 'gallop', 'rest', 'rest'] as const;
/** Covers the 28-day ACWR chart and its chronic window. Earlier weeks hold one gallop. */
const FULL_WEEK_DAY_COUNT = 56;
const TURF_CONDITIONS = ['good3', 'good4', 'good4', 'soft5', 'good4', 'soft6'] as const;
const GALLOP_NOTES = [
    'Travelled well on the bridle.',
    '',
    '',
    'Keen early, settled after the 800.',
    '',
    'Finished off strongly.',
    '',
];
const FIRST_LOT_MINUTE_OF_DAY = 5 * 60 + 20;
const LOT_INTERVAL_MINUTES = 17;
const SAMPLE_RATE_HZ = 104;

export interface Upload {
    daysAgo: number;
    send(): Promise<unknown>;
}

export interface HistoryOptions {
    stable: SeedStable;
    horse: DemoHorse;
    /** Seeds the horse's traits, and staggers its week and its start times. */
    horseIndex: number;
    horseId: string;
    riderId: string;
    sandTrack: { id: string; course: Course };
}

interface HistoryContext extends HistoryOptions {
    random: Random;
    profile: HorseProfile;
}

function getTrendValue([first, last]: Trend, { workDays }: DemoHorse, daysAgo: number): number {
    return first + ((last - first) * (workDays[0] - daysAgo)) / (workDays[0] - workDays[1]);
}

function getMinuteOfDay({ horseIndex, random }: HistoryContext): number {
    return FIRST_LOT_MINUTE_OF_DAY + horseIndex * LOT_INTERVAL_MINUTES + random.drawUniform(0, 10);
}

/** `gallopIndex` counts back from the latest gallop, and is `null` for a canter. */
function planRecording(
    context: HistoryContext,
    daysAgo: number,
    gallopIndex: number | null,
): Upload {
    const { stable, horse, horseIndex, horseId, riderId, sandTrack, random } = context;
    const isGallop = gallopIndex !== null;
    const isOnTurf = isGallop && gallopIndex % 3 !== 2;
    const finishSpeedMs =
        getTrendValue(horse.finishSpeedMs, horse, daysAgo) *
        random.drawNormal(isOnTurf ? 1 : 0.98, 0.012);
    const fitnessFactor =
        getTrendValue(horse.fitness, horse, daysAgo) * random.drawNormal(1, 0.012);
    const asymmetry = (isGallop && horse.asymmetries?.[gallopIndex]) || null;
    const hasStrides = isGallop && gallopIndex < horse.strideSessionCount;

    const input = {
        horseId,
        riderId,
        daysAgo,
        minuteOfDay: getMinuteOfDay(context),
        workType: isGallop ? 'gallop' : 'canter',
        trackId: isOnTurf ? stable.trackId : sandTrack.id,
        trackCondition: isOnTurf ? TURF_CONDITIONS[daysAgo % TURF_CONDITIONS.length] : null,
        notes: isGallop ? GALLOP_NOTES[(gallopIndex + horseIndex) % GALLOP_NOTES.length] : '',
    } as const;
    const simulation = {
        seed: horseIndex * 1000 + daysAgo,
        profile: { ...context.profile, fitnessFactor, asymmetry },
        course: isOnTurf ? HOME_COURSE : sandTrack.course,
        workout: isGallop ? drawGallopWorkout(random, finishSpeedMs) : drawCanterWorkout(random),
        motion: hasStrides ? { sampleRateHz: SAMPLE_RATE_HZ } : undefined,
    };
    return { daysAgo, send: () => addRecordedSession(stable, input, simulation) };
}

function planSessions(context: HistoryContext): Upload[] {
    const { stable, horse, horseIndex, horseId, random } = context;
    const [firstDay, lastDay] = horse.workDays;
    let gallopCount = 0;

    return range(lastDay, firstDay + 1).flatMap((daysAgo) => {
        const dayIndex = (daysAgo + 3 * horseIndex) % WEEK.length;
        const work = WEEK[dayIndex];
        if (work === 'rest' || (daysAgo > FULL_WEEK_DAY_COUNT && dayIndex > 0)) return [];
        if (work === 'gallop') return planRecording(context, daysAgo, gallopCount++);
        if (work === 'canter') return planRecording(context, daysAgo, null);

        const minutes = Math.round(random.drawUniform(5, 8));
        const entry = {
            horseId,
            daysAgo,
            minutes,
            workType: work,
            minuteOfDay: getMinuteOfDay(context),
        };
        return { daysAgo, send: () => addManualSession(stable, { ...entry, intensity: 2 }) };
    });
}

function planOverload({ stable, horse, horseId }: HistoryContext): Upload[] {
    const entry = {
        horseId,
        minuteOfDay: 15 * 60,
        minutes: 8,
        intensity: 2,
        workType: 'treadmill',
    } as const;
    return range(horse.isOverloaded ? WEEK.length : 0).map((daysAgo) => ({
        daysAgo,
        send: () => addManualSession(stable, { ...entry, daysAgo }),
    }));
}

function planHrvReadings({ stable, horse, horseId, profile, random }: HistoryContext): Upload[] {
    return range(horse.hrvDayCount).map((daysAgo) => {
        const ratio = horse.hrvRatios[daysAgo] ?? random.drawNormal(1, 0.05);
        const rmssdMs = roundTo(profile.restingRmssdMs * ratio, 1);
        const meanHr = Math.round(profile.restingHr / Math.sqrt(ratio));
        return {
            daysAgo,
            send: () => addHrvReading(stable, { horseId, daysAgo, rmssdMs, meanHr }),
        };
    });
}

export function planHistory(options: HistoryOptions): Upload[] {
    const random = createRandom(options.horseIndex);
    const context = { ...options, random, profile: drawHorseProfile(random) };
    return [...planSessions(context), ...planOverload(context), ...planHrvReadings(context)];
}
