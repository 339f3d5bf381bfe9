"""The opaque `since` value: how much of a stable's data one phone has received."""

import re
from dataclasses import dataclass
from typing import NamedTuple

_ID = r"([A-Za-z0-9_-]*)"
_REVISION = r"([0-9]{1,18})"
CURSOR_PATTERN = re.compile(r"\.".join([_ID, _REVISION, _REVISION, _ID, _REVISION, _ID]))


class Position(NamedTuple):
    """The last row received. The id breaks ties, since a bulk change gives rows one revision."""

    revision: int
    id: str


@dataclass(frozen=True)
class Cursor:
    epoch: str
    # The stable's revision at the previous page, which covers the collections without paging.
    revision: int
    sessions: Position
    hrv_readings: Position


def get_position_after(revision: int) -> Position:
    """Return the position that follows every row up to and including `revision`."""
    return Position(revision + 1, "")


def create_complete_cursor(epoch: str, revision: int) -> Cursor:
    return Cursor(epoch, revision, get_position_after(revision), get_position_after(revision))


def encode_cursor(cursor: Cursor) -> str:
    parts = (cursor.epoch, cursor.revision, *cursor.sessions, *cursor.hrv_readings)
    return ".".join(map(str, parts))


def decode_cursor(text: str) -> Cursor | None:
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        return None
    epoch, revision, session_revision, session_id, reading_revision, reading_id = match.groups()
    return Cursor(
        epoch=epoch,
        revision=int(revision),
        sessions=Position(int(session_revision), session_id),
        hrv_readings=Position(int(reading_revision), reading_id),
    )
