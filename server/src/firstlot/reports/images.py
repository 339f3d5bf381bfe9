"""The exported image of a report, stored on the server's disk."""

from pathlib import Path
from typing import BinaryIO

from sqlalchemy.orm import Session

from firstlot.access import Access
from firstlot.files import enqueue_file_deletion
from firstlot.kit.codes import generate_id
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.reports.service import get_visible_report
from firstlot.sync.records import save_record

IMAGE_MEDIA_TYPE = "image/png"
MAX_IMAGE_BODY_BYTES = 8 * 1024 * 1024
# The signature with the header of the IHDR chunk, and the whole IEND chunk.
PNG_PREFIX = b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR"
PNG_SUFFIX = b"\x00\x00\x00\x00IEND\xaeB`\x82"


def save_image(
    db: Session, access: Access, file_directory: Path, report_id: str, file: BinaryIO
) -> None:
    """Check the type by content. The client's file name and media type are not used."""
    report = get_visible_report(db, access, report_id)
    content = file.read()
    if not (content.startswith(PNG_PREFIX) and content.endswith(PNG_SUFFIX)):
        message = "The image must be a complete PNG file"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="image")

    relative_path = Path(report.stable_id, report.horse_id, f"{generate_id()}.png")
    path = file_directory / relative_path
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    if report.image_path is not None:
        enqueue_file_deletion(db, Path(report.image_path))
    report.image_path = relative_path.as_posix()
    save_record(db, access.stable, report)


def get_image_path(db: Session, access: Access, file_directory: Path, report_id: str) -> Path:
    report = get_visible_report(db, access, report_id)
    if report.image_path is None or not (file_directory / report.image_path).is_file():
        raise ApiError(ErrorCode.NOT_FOUND, f"Report {report_id} has no image")
    return file_directory / report.image_path
