"""Socket.IO payloads of a realistic size, for tests and benchmarks."""

from firstlot.kit.codes import generate_id
from firstlot.kit.models import JsonObject
from firstlot.live.schemas import MAX_SECTIONALS, MAX_TRACE_POINTS


def _create_point(index: int) -> JsonObject:
    position = {"lat": round(-33.9 + index / 1e4, 5), "lon": round(151.23 + index / 1e4, 5)}
    return position | {"timeMs": index * 1000, "speedMs": 16.4, "gapCount": 0}


def _create_sectional(index: int) -> JsonObject:
    times = {"endTimeMs": (index + 1) * 12_134, "rawS": 12.134, "adjustedS": 12.134}
    location = {"index": index, "distanceM": (index + 1) * 200, "bearingDeg": 87}
    return times | location | {"isEstimated": False}


def create_start_body(horse_id: str) -> JsonObject:
    return {"sessionId": generate_id(), "horseId": horse_id, "trackId": None}


def create_progress() -> JsonObject:
    """Return the largest progress that the server accepts."""
    sectionals = [_create_sectional(index) for index in range(MAX_SECTIONALS)]
    trace = [_create_point(index) for index in range(MAX_TRACE_POINTS)]
    return {"trace": trace, "sectionals": sectionals, "furlongSectionals": sectionals}


def create_metrics_body(
    session_id: str, elapsed_s: int = 1, progress: JsonObject | None = None
) -> JsonObject:
    readings = {
        "phase": "live",
        "elapsedS": elapsed_s,
        "recoveryRemainingS": None,
        "heartRate": 208,
        "peakHr": 214,
        "distanceM": elapsed_s * 16.4,
        "speedMs": 16.4,
        "topSpeedMs": 17.2,
        "recoveryHr": None,
        "position": _create_point(elapsed_s),
        "closingTimes": [
            {"distanceM": count * length_m, "rawS": count * 12.134, "isEstimated": False}
            for length_m in (200, 201.168)
            for count in range(1, 6)
        ],
        "lostSensors": [],
    }
    return {"sessionId": session_id, "readings": readings, "progress": progress}
