export { getFingerprintCurve, getUsualCurves } from './fingerprints';
export type { Lead } from './gait';
export type { MotionBlock } from './motion-block';
export { createStrideDetector, type StrideDetector } from './stride-detector';
export { createStrideRateLookup, getStrideLengthM } from './stride-rate';
export {
    createStrideTracker,
    type LiveStrideMetrics,
    type StrideBalance,
    type StrideTracker,
} from './stride-tracker';
export {
    assessSymmetry,
    getDecidingComparison,
    getSymmetryCoverage,
    type PairCoverage,
} from './symmetry';
export {
    CONSECUTIVE_SESSION_THRESHOLD_PERCENT,
    getSymmetryFlag,
    SINGLE_SESSION_THRESHOLD_PERCENT,
    type SymmetryFlag,
} from './symmetry-flag';
