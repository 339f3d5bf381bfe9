import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Horse } from './horse';
import type { Notification } from './notification';
import type { Random } from './random';

const NOTIFICATION_PERIOD_MS = 1000;
const FLAGS = { contactDetected: 0x02, contactSupported: 0x04, intervalsPresent: 0x10 };
const INTERVAL_UNITS_PER_MS = 1024 / 1000;
const BPM_NOISE = 0.6;
const POOR_CONTACT_ARTEFACT_PROBABILITY = 0.3;

/** With `dry` the sensor reads 0 bpm; with `poor` it misplaces beats, which spoils an HRV reading. */
export type GirthContact = 'good' | 'poor' | 'dry';

/** One subscription to the Heart Rate Measurement characteristic, `2A37`, of a girth sensor. */
export class HeartRateSensor {
    contact: GirthContact = 'good';
    private nextTimeMs: number;
    private beatIndex: number;

    constructor(
        private readonly horse: Horse,
        private readonly random: Random,
        startTimeMs = 0,
    ) {
        horse.advanceTo(startTimeMs);
        this.nextTimeMs = Math.round(startTimeMs + random.drawUniform(100, 500));
        this.beatIndex = sortedIndexBy(
            horse.beats,
            { timeMs: startTimeMs, intervalMs: 0 },
            'timeMs',
        );
    }

    /** Returns the notifications that have arrived by `timeMs` and were not returned before. */
    readUntil(timeMs: number): Notification[] {
        const notifications: Notification[] = [];
        for (; this.nextTimeMs <= timeMs; this.nextTimeMs += NOTIFICATION_PERIOD_MS) {
            notifications.push({ timeMs: this.nextTimeMs, payload: this.measure(this.nextTimeMs) });
        }
        return notifications;
    }

    private measure(timeMs: number): Uint8Array {
        const { bpm } = this.horse.getState(timeMs);
        const intervalsMs = this.takeIntervals(timeMs);
        if (this.contact === 'dry') return Uint8Array.of(FLAGS.contactSupported, 0);

        const { maxHr } = this.horse.profile;
        const payload = new Uint8Array(2 + 2 * intervalsMs.length);
        const view = new DataView(payload.buffer);
        payload[0] = FLAGS.contactSupported | FLAGS.contactDetected;
        if (intervalsMs.length > 0) payload[0] |= FLAGS.intervalsPresent;
        payload[1] = Math.round(bpm < maxHr ? this.random.drawNormal(bpm, BPM_NOISE) : maxHr);
        intervalsMs.forEach((intervalMs, index) => {
            view.setUint16(2 + 2 * index, Math.round(intervalMs * INTERVAL_UNITS_PER_MS), true);
        });
        return payload;
    }

    private takeIntervals(timeMs: number): number[] {
        const { beats } = this.horse;
        const intervalsMs: number[] = [];
        for (; beats[this.beatIndex].timeMs <= timeMs; this.beatIndex++) {
            const { intervalMs } = beats[this.beatIndex];
            if (
                this.contact === 'poor' &&
                this.random.drawBoolean(POOR_CONTACT_ARTEFACT_PROBABILITY)
            ) {
                // A spurious detection splits the interval in two.
                const firstPartMs = intervalMs * this.random.drawUniform(0.3, 0.6);
                intervalsMs.push(firstPartMs, intervalMs - firstPartMs);
            } else {
                intervalsMs.push(intervalMs);
            }
        }
        return intervalsMs;
    }
}
