import type { Recording, SessionBreakdown } from '@/metrics/types';

import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type User = Schemas['User'];
export type AccountMembership = Schemas['AccountMembership'];
export type Membership = Schemas['Membership'];
export type Role = Membership['role'];
export type Stable = Schemas['Stable'];
export type Horse = Schemas['Horse'];
export type Track = Schemas['Track'];
export type Sensor = Schemas['Sensor'];
export type SensorSet = Schemas['SensorSet'];
export type HrvReading = Schemas['HrvReading'];
export type Report = Schemas['Report'];
export type SyncPage = Schemas['SyncPage'];

/** A session's summary, which syncs to the phone. */
export type Session = Schemas['SessionSummary'];
export type WorkType = Session['workType'];

export type HorseInput = Omit<Schemas['HorseCreate'], 'id'>;
export type TrackInput = Omit<Schemas['TrackCreate'], 'id'>;
export type SensorInput = Omit<Schemas['SensorCreate'], 'id'>;
export type SensorSetInput = Omit<Schemas['SensorSetCreate'], 'id'>;
export type HrvReadingInput = Omit<Schemas['HrvReadingCreate'], 'id'>;

/** The part of a recorded session that loads on demand. */
export interface SessionDetails {
    breakdown: SessionBreakdown;
    recording: Recording;
}

/** A `Recording` as the delta-encoded columns in which it travels and is stored. */
export interface EncodedRecording {
    stopTimeMs: number;
    dropouts: Schemas['Dropout'][];
    samples: Schemas['SampleColumns'];
    strideEvents: Schemas['StrideColumns'][];
}

export interface EncodedSessionDetails extends EncodedRecording {
    breakdown: SessionBreakdown;
}
