import type { Limb } from '@/metrics/types';
import type { Clock } from '@/services/clock/types';
import { createEmitter } from '@/services/emitter';
import type { LocationFix } from '@/services/location/types';
import type { Unsubscribe } from '@/services/types';

import type { Course } from '../simulator/course';
import { GpsReceiver } from '../simulator/gps-receiver';
import { HeartRateSensor } from '../simulator/heart-rate-sensor';
import { Horse, type HorseOptions, type HorseState } from '../simulator/horse';
import {
    DEFAULT_LOSS_PROBABILITY,
    MotionSensor,
    type MotionOptions,
} from '../simulator/motion-sensor';
import { createRandom, type Random } from '../simulator/random';
import type { Scenario } from '../simulator/scenarios';
import type { SensorSlot, SettingsStore } from './settings';

const POLL_INTERVAL_MS = { motion: 40, heartRate: 100, location: 250 };
const CONGESTION = { maxSampleRateHz: 104, lossProbability: 0.2 };

export type Channel = SensorSlot | 'location';
type PayloadListener = (payload: Uint8Array) => void;

/** Runs a simulated horse on `clock`, and streams what its sensors and the rider's phone measure. */
export class LiveHorse {
    /** Channels that carry only injected values, as during the playback of an event log. */
    mutedChannels: ReadonlySet<Channel> = new Set();
    readonly injectedPayloads = createEmitter<{ slot: SensorSlot; payload: Uint8Array }>();
    readonly injectedFixes = createEmitter<LocationFix>();
    private readonly horse: Horse;
    private readonly random: Random;
    private originTimeMs: number;

    constructor(
        private readonly clock: Clock,
        private readonly settings: SettingsStore,
        options: HorseOptions,
    ) {
        this.horse = new Horse(options);
        this.random = createRandom(~options.seed);
        this.originTimeMs = clock.getMonotonicTimeMs();
    }

    /** `elapsedMs` skips into the scenario, to continue it after a relaunch. */
    startScenario({ workout, asymmetry }: Omit<Scenario, 'label'>, elapsedMs = 0): void {
        this.horse.advanceTo(this.getTimeMs());
        this.horse.profile.asymmetry = asymmetry ?? null;
        this.horse.startWorkout(workout);
        this.originTimeMs -= elapsedMs;
    }

    /** Moves the horse to the beginning of `course`. */
    setCourse(course: Course): void {
        this.horse.advanceTo(this.getTimeMs());
        this.horse.setCourse(course);
    }

    getState(): HorseState {
        return this.horse.getState(this.getTimeMs());
    }

    getCurrentFix(): LocationFix {
        return {
            ...this.horse.getPosition(this.getTimeMs()),
            timestampMs: this.clock.getWallTimeMs(),
            speedMs: this.getState().speedMs,
            accuracyM: 5,
        };
    }

    streamHeartRate(listener: PayloadListener): Unsubscribe {
        const sensor = new HeartRateSensor(this.horse, this.random.fork(), this.getTimeMs());
        return this.streamPayloads('girth', POLL_INTERVAL_MS.heartRate, listener, () => {
            sensor.contact = this.settings.getState().girthContact;
            return sensor.readUntil(this.getTimeMs());
        });
    }

    streamMotion(limb: Limb, options: MotionOptions, listener: PayloadListener): Unsubscribe {
        // Each limb keeps its seed, so a reconnection changes neither its mounting nor its clock.
        const random = createRandom(limb.charCodeAt(0) * 256 + limb.charCodeAt(1));
        const sensor = new MotionSensor(this.horse, limb, random, options, this.getTimeMs());
        return this.streamPayloads(limb, POLL_INTERVAL_MS.motion, listener, () => {
            const isCongested =
                this.settings.getState().isBluetoothCongested &&
                options.sampleRateHz > CONGESTION.maxSampleRateHz;
            sensor.lossProbability = isCongested
                ? CONGESTION.lossProbability
                : DEFAULT_LOSS_PROBABILITY;
            return sensor.readUntil(this.getTimeMs());
        });
    }

    streamFixes(listener: (fix: LocationFix) => void): Unsubscribe {
        const receiver = new GpsReceiver(this.horse, this.random.fork(), this.getTimeMs());
        const stopInjection = this.injectedFixes.subscribe(listener);
        const stopPolling = this.clock.setInterval(() => {
            const nowMs = this.getTimeMs();
            receiver.signal = this.mutedChannels.has('location')
                ? 'lost'
                : this.settings.getState().gpsSignal;
            for (const { timeMs, ...fix } of receiver.readUntil(nowMs)) {
                listener({ ...fix, timestampMs: this.clock.getWallTimeMs() - (nowMs - timeMs) });
            }
        }, POLL_INTERVAL_MS.location);
        return () => {
            stopInjection();
            stopPolling();
        };
    }

    private streamPayloads(
        slot: SensorSlot,
        intervalMs: number,
        listener: PayloadListener,
        readNotifications: () => { payload: Uint8Array }[],
    ): Unsubscribe {
        const stopInjection = this.injectedPayloads.subscribe((injected) => {
            if (injected.slot === slot) listener(injected.payload);
        });
        const stopPolling = this.clock.setInterval(() => {
            for (const { payload } of readNotifications()) {
                if (!this.mutedChannels.has(slot)) listener(payload);
            }
        }, intervalMs);
        return () => {
            stopInjection();
            stopPolling();
        };
    }

    private getTimeMs(): number {
        return this.clock.getMonotonicTimeMs() - this.originTimeMs;
    }
}
