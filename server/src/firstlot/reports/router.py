from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from firstlot.access import MemberAccess, TrainerAccess
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId
from firstlot.reports import images, schemas, service
from firstlot.settings import AppSettings

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("")
def list_reports(db: Database, access: MemberAccess) -> list[schemas.Report]:
    access.require_role("trainer", "owner")
    return service.list_reports(db, access)


@router.post("", status_code=201)
def publish_report(
    db: Database, access: TrainerAccess, body: schemas.ReportCreate
) -> schemas.Report:
    """Publish a report and e-mail its owners. It cannot be changed afterwards."""
    return service.publish_report(db, access, body)


@router.delete("/{id}", status_code=204)
def withdraw_report(db: Database, access: TrainerAccess, report_id: PathId) -> None:
    service.withdraw_report(db, access, report_id)


@router.put("/{id}/read-receipt", status_code=204)
def save_read_receipt(
    db: Database, access: MemberAccess, report_id: PathId, body: schemas.ReadReceipt
) -> None:
    service.save_read_receipt(db, access, report_id, body)


@router.put("/{id}/image", status_code=204, max_body_size=images.MAX_IMAGE_BODY_BYTES)
def upload_report_image(
    db: Database, settings: AppSettings, access: TrainerAccess, report_id: PathId, image: UploadFile
) -> None:
    images.save_image(db, access, settings.file_directory, report_id, image.file)


@router.get("/{id}/image", responses={200: {"content": {images.IMAGE_MEDIA_TYPE: {}}}})
def download_report_image(
    db: Database, settings: AppSettings, access: MemberAccess, report_id: PathId
) -> FileResponse:
    access.require_role("trainer", "owner")
    return FileResponse(
        images.get_image_path(db, access, settings.file_directory, report_id),
        media_type=images.IMAGE_MEDIA_TYPE,
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
