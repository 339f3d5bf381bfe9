/**
 * Inputs and outputs of the session analysis.
 *
 * Every `...TimeMs` value is an integer count of milliseconds from Start. A missing value is `null`.
 */

export const LIMBS = ['LF', 'RF', 'LH', 'RH'] as const;
export type Limb = (typeof LIMBS)[number];
export type LimbPair = 'fore' | 'hind';
export type Gait = 'walk' | 'trot' | 'canter' | 'gallop';
export type UnitSystem = 'metric' | 'imperial';

export interface Coordinate {
    lat: number;
    lon: number;
}

export interface FinishLine {
    from: Coordinate;
    to: Coordinate;
}

export interface TimeRange {
    startTimeMs: number;
    endTimeMs: number;
}

export interface LocationSample extends Coordinate {
    timeMs: number;
    /** Doppler speed reported by the receiver. */
    speedMs: number | null;
    accuracyM: number;
}

export interface HeartRateSample {
    timeMs: number;
    /** Greater than 0: a sensor reading of 0 is a gap and has no sample. */
    bpm: number;
}

export interface StrideEvent {
    /** Hoof-on time. */
    timeMs: number;
    limb: Limb;
    contactMs: number;
    peakLoadG: number;
    /** 16 points over the stance phase, each an integer percentage of `peakLoadG`. */
    loadCurve: number[];
    /** The accelerometer clipped during stance, so `peakLoadG` is a lower bound. */
    isSaturated: boolean;
}

export interface Dropout {
    sensorId: string;
    /** `null` for the girth sensor. */
    limb: Limb | null;
    /** Milliseconds from Start. */
    from: number;
    to: number;
}

/** Everything measured in one session. Every figure can be recomputed from it. */
export interface Recording {
    stopTimeMs: number;
    locations: LocationSample[];
    /** Continues after `stopTimeMs`, through recovery. */
    heartRates: HeartRateSample[];
    strides: StrideEvent[];
    dropouts: Dropout[];
}

/** One second of a recording, derived for maps, charts and exports. */
export interface Sample {
    timeMs: number;
    distanceM: number | null;
    lat: number | null;
    lon: number | null;
    speedMs: number | null;
    hr: number | null;
    strideLenM: number | null;
    strideRateHz: number | null;
}

export interface Sectional {
    index: number;
    /** Distance from Start to the end of the sectional: 200, 400, ... or multiples of 201.168. */
    distanceM: number;
    endTimeMs: number;
    rawS: number;
    /** Equals `rawS` until the server applies the session's weather. */
    adjustedS: number;
    bearingDeg: number;
    isEstimated: boolean;
}

/** A closing time or a best. */
export interface TimedDistance {
    distanceM: number;
    rawS: number;
    /** Equals `rawS` until the server applies the session's weather. */
    adjustedS: number;
    /** Integer bearing of each 200 m or furlong within the distance, in running order. */
    bearingsDeg: number[];
    isEstimated: boolean;
}

export interface Effort extends TimeRange {
    finishTimeMs: number;
    startDistanceM: number;
    /** From `startTimeMs` to `finishTimeMs`. */
    distanceM: number;
    topSpeedMs: number;
    /** The last 200, 400, 600, 800 and 1000 m and 1 to 5 furlongs, as far as the effort reaches. */
    closingTimes: TimedDistance[];
}

export interface RecoveryHeartRates {
    s30: number | null;
    s60: number | null;
    s120: number | null;
    s240: number | null;
}

export interface SymmetryComparison {
    pair: LimbPair;
    measure: 'contact' | 'load';
    /** Median contact time in ms, or median peak load in g. */
    left: number;
    right: number;
    indexPercent: number;
}

export interface LimbFingerprint {
    limb: Limb;
    contactMs: number;
    peakLoadG: number;
    isSaturated: boolean;
    /** Median 16-point load curve in g of each successive group of strides. */
    rings: number[][];
}

export interface SymmetryAssessment {
    basis: 'trot' | 'trotBeforeEffort' | 'trotAfterEffort' | 'gallop';
    strideCount: number;
    indexPercent: number;
    /** The limb with the lower value in the comparison that set `indexPercent`. */
    affectedLimb: Limb;
    /** Holds only what was assessed: a saturated pair has no `load` comparison. */
    comparisons: SymmetryComparison[];
    fingerprints: LimbFingerprint[];
}

/** The figures that sync to every phone: all that lists, trends, bests and readiness need. */
export interface SessionMetrics {
    metricsVersion: number;
    durationMs: number;
    distanceM: number | null;
    topSpeedMs: number | null;
    fastWorkDistanceM: number | null;
    peakHr: number | null;
    load: number | null;
    /** Time within `durationMs` that has no heart rate, and so adds no load. */
    heartRateGapMs: number;
    isLoadIncomplete: boolean;
    recoveryHr: RecoveryHeartRates;
    recoveryScore: number | null;
    recoveryOrigin: 'stop' | 'hardWorkEnd' | null;
    /** Percent. The symmetry flag is derived from the horse's history and is not stored. */
    symmetryIndex: number | null;
    symmetryLimb: Limb | null;
    v200Ms: number | null;
    strideLengthAt15M: number | null;
    longestStrideM: number | null;
    fastestEffortDistanceM: number | null;
    fastestEffortDurationS: number | null;
    /** The last 600 m and the last 3 furlongs of the fastest effort. */
    closingTimes: TimedDistance[];
    /** Fastest rolling 200, 400, 600 and 1000 m and 1, 2, 3 and 5 furlongs; never estimated. */
    bests: TimedDistance[];
}

/** The figures that load on demand, with the recording. */
export interface SessionBreakdown {
    sectionals: Sectional[];
    furlongSectionals: Sectional[];
    efforts: Effort[];
    fastestEffortIndex: number | null;
    recoveryOriginTimeMs: number | null;
    /** Set when `recoveryOrigin` is `hardWorkEnd`. */
    recoveryHrAfterStop: RecoveryHeartRates | null;
    symmetry: SymmetryAssessment | null;
}

export interface SessionAnalysis {
    metrics: SessionMetrics;
    breakdown: SessionBreakdown;
}

export interface AnalysisOptions {
    finishLine: FinishLine | null;
    /** The part of the recording that counts. Its bounds act as Start and Stop. */
    trim: TimeRange | null;
}

/** A heart rate zone, which is also its load weight per minute. */
export type Intensity = 1 | 2 | 3 | 4;

/** The part of a session summary that bests and trends read. */
export interface HistorySession {
    id: string;
    /** `YYYY-MM-DD` on the recording phone at Start. */
    localDate: string;
    /** ISO 8601. */
    startedAt: string;
    gapIntensity: number | null;
    metrics: SessionMetrics;
}

/** The part of a session summary that ACWR, readiness and the symmetry flag read. */
export interface WorkloadRow {
    id: string;
    localDate: string;
    /** The result of `getSessionLoad`. */
    load: number | null;
    peakHr: number | null;
    recoveryScore: number | null;
    symmetryIndex: number | null;
    symmetryLimb: Limb | null;
}

export interface DailyHrv {
    /** `YYYY-MM-DD`. */
    date: string;
    rmssdMs: number;
}
