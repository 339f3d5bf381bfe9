export { getUsualCurves } from './fingerprints';
export type { MotionBlock } from './motion-block';
export { createStrideDetector } from './stride-detector';
export { createStrideRateLookup, getStrideLengthM, type StrideRateLookup } from './stride-rate';
export { createStrideTracker, type LiveStrideMetrics } from './stride-tracker';
export {
    assessSymmetry,
    getDecidingComparison,
    getSymmetryCoverage,
    type PairCoverage,
} from './symmetry';
export {
    CONSECUTIVE_SESSION_THRESHOLD_PERCENT,
    getSymmetryFlag,
    type SymmetryFlag,
} from './symmetry-flag';
