"""Synthetic `POST /sessions` bodies with realistic sizes and noise, for tests and benchmarks."""

import math
import random
from collections.abc import Iterable
from itertools import pairwise

from firstlot.kit.codes import generate_id
from firstlot.kit.models import JsonObject

LIMBS = ("LF", "RF", "LH", "RH")
# 10,000 strides from four limbs in 30 minutes.
STRIDE_INTERVAL_MS = 720
FURLONG_M = 201.168
MEAN_SPEED_MS = 4


def encode_deltas(values: Iterable[float]) -> str:
    return ",".join(str(after - before) for before, after in pairwise([0, *map(round, values)]))


def _create_timed_distance(generator: random.Random, distance_m: float) -> JsonObject:
    raw_s = round(distance_m / generator.uniform(15, 17), 2)
    return {
        "distanceM": distance_m,
        "rawS": raw_s,
        "adjustedS": raw_s,
        "bearingsDeg": [generator.randrange(360) for _ in range(round(distance_m / 200))],
        "isEstimated": False,
    }


def create_metrics(generator: random.Random, duration_s: int) -> JsonObject:
    def draw_value(minimum: float, maximum: float) -> float:
        return round(generator.uniform(minimum, maximum), 2)

    best_distances = [200, 400, 600, 1000, *(round(n * FURLONG_M, 3) for n in (1, 2, 3, 5))]
    return {
        "metricsVersion": 1,
        "durationMs": duration_s * 1000,
        "distanceM": duration_s * draw_value(3, 5),
        "topSpeedMs": draw_value(15, 18),
        "fastWorkDistanceM": draw_value(600, 1600),
        "peakHr": generator.randint(190, 230),
        "load": draw_value(20, 60),
        "heartRateGapMs": 0,
        "isLoadIncomplete": False,
        "recoveryHr": {f"s{s}": generator.randint(80, 180) for s in (30, 60, 120, 240)},
        "recoveryScore": generator.randint(55, 85),
        "recoveryOrigin": "stop",
        "symmetryIndex": draw_value(0, 8),
        "symmetryLimb": generator.choice(LIMBS),
        "v200Ms": draw_value(11, 14),
        "strideLengthAt15M": draw_value(6, 7),
        "longestStrideM": draw_value(7, 8),
        "fastestEffortDistanceM": draw_value(1000, 1600),
        "fastestEffortDurationS": draw_value(60, 110),
        "closingTimes": [_create_timed_distance(generator, m) for m in (600, 603.504)],
        "bests": [_create_timed_distance(generator, m) for m in best_distances],
    }


def _create_sectionals(duration_s: int, length_m: float) -> list[JsonObject]:
    return [
        {
            "index": index,
            "distanceM": (index + 1) * length_m,
            "endTimeMs": (index + 1) * 12_000,
            "rawS": 12,
            "adjustedS": 12,
            "bearingDeg": index * 45 % 360,
            "isEstimated": False,
        }
        for index in range(int(duration_s * MEAN_SPEED_MS / length_m))
    ]


def _create_breakdown(generator: random.Random, duration_s: int) -> JsonObject:
    effort = {
        "startTimeMs": 0,
        "endTimeMs": 50_000,
        "finishTimeMs": 45_000,
        "startDistanceM": 0,
        "distanceM": 700,
        "topSpeedMs": 17,
        "closingTimes": [_create_timed_distance(generator, m) for m in (200, 400, 600)],
    }
    return {
        "sectionals": _create_sectionals(duration_s, 200),
        "furlongSectionals": _create_sectionals(duration_s, FURLONG_M),
        "efforts": [effort],
        "fastestEffortIndex": 0,
        "recoveryOriginTimeMs": duration_s * 1000,
        "recoveryHrAfterStop": None,
        "symmetry": None,
    }


def _create_samples(generator: random.Random, duration_s: int) -> JsonObject:
    seconds = range(duration_s)
    noise = generator.gauss
    return {
        "locations": {
            "timeMs": encode_deltas(s * 1000 + generator.randrange(20) for s in seconds),
            "latE7": encode_deltas(
                -339_051_234 + 30_000 * math.sin(s / 80) + noise(0, 100) for s in seconds
            ),
            "lonE7": encode_deltas(
                1_512_281_234 + 30_000 * math.cos(s / 80) + noise(0, 100) for s in seconds
            ),
            "speedMsE2": encode_deltas(
                900 + 700 * math.sin(s / 200) + noise(0, 25) for s in seconds
            ),
            "accuracyME1": encode_deltas(generator.uniform(30, 60) for _ in seconds),
        },
        "heartRates": {
            "timeMs": encode_deltas(s * 1000 + generator.randrange(40) for s in seconds),
            "bpm": encode_deltas(140 + 70 * math.sin(s / 200) + noise(0, 2) for s in seconds),
        },
    }


def _create_strides(generator: random.Random, duration_s: int, limb: str) -> JsonObject:
    times = range(0, duration_s * 1000, STRIDE_INTERVAL_MS)
    noise = generator.gauss
    return {
        "limb": limb,
        "timeMs": encode_deltas(time + generator.randrange(40) for time in times),
        "contactMsE1": encode_deltas(noise(2000, 80) for _ in times),
        "peakLoadGE2": encode_deltas(noise(600, 40) for _ in times),
        "isSaturated": encode_deltas(generator.random() < 0.05 for _ in times),
        "loadCurve": [
            encode_deltas(noise(15 + 75 * math.sin(math.pi * point / 15), 4) for _ in times)
            for point in range(16)
        ],
    }


def create_manual_body(horse_id: str, *, duration_s: int = 600, seed: int = 0) -> JsonObject:
    return {
        "id": generate_id(),
        "horseId": horse_id,
        "entryMethod": "manual",
        "workType": "swim",
        "startedAt": "2026-03-02T19:10:00Z",
        "endedAt": "2026-03-02T19:40:00Z",
        "localDate": "2026-03-03",
        "utcOffsetMinutes": 660,
        "gapIntensity": 2,
        "metrics": create_metrics(random.Random(seed), duration_s),
    }


def create_recorded_body(horse_id: str, *, duration_s: int = 120, seed: int = 0) -> JsonObject:
    generator = random.Random(seed)
    return create_manual_body(horse_id, duration_s=duration_s, seed=seed) | {
        "entryMethod": "recorded",
        "workType": "gallop",
        "gapIntensity": None,
        "breakdown": _create_breakdown(generator, duration_s),
        "dropouts": [{"sensorId": "174630000192", "limb": "LF", "from": 5_000, "to": 9_000}],
        "stopTimeMs": duration_s * 1000,
        "samples": _create_samples(generator, duration_s),
        "strideEvents": [_create_strides(generator, duration_s, limb) for limb in LIMBS],
    }
