from datetime import timedelta
from pathlib import Path

from sqlalchemy import Select, select
from sqlalchemy.orm import Session, selectinload

from firstlot.access import Access, reset_access
from firstlot.accounts.models import User
from firstlot.files import enqueue_file_deletion
from firstlot.horses.models import Horse
from firstlot.horses.service import get_referenced_horse, require_writable_horse
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.models import get_current_time
from firstlot.mail.service import enqueue_mail
from firstlot.mail.templates import create_report_mail
from firstlot.memberships.models import Membership
from firstlot.reports import schemas
from firstlot.reports.models import Report, ReportRecipient
from firstlot.reports.recipients import select_received_report_ids
from firstlot.sync.records import (
    delete_records,
    find_created_record,
    find_undeleted_record,
    get_record,
    save_record,
)

MAIL_RETRY_PERIOD = timedelta(days=2)


def select_visible_reports(access: Access) -> Select[Report]:
    """The trainer gets all of the stable's reports. Only an owner is ever a recipient."""
    query = select(Report).where(Report.stable_id == access.stable.id)
    if access.role == "trainer":
        return query
    return query.where(Report.id.in_(select_received_report_ids(access.membership)))


def get_visible_report(db: Session, access: Access, report_id: str) -> Report:
    return get_record(db, access, Report, select_visible_reports(access), report_id)


def _find_unread_recipient(access: Access, report: Report) -> ReportRecipient | None:
    for recipient in report.recipients:
        if recipient.owner_id == access.membership.id and recipient.opened_at is None:
            return recipient
    return None


def serialize_report(access: Access, report: Report) -> schemas.Report:
    return schemas.Report.model_validate(
        {
            "id": report.id,
            "revision": report.revision,
            "stable_id": report.stable_id,
            "horse_id": report.horse_id,
            "from": report.from_date,
            "to": report.to_date,
            "sections": report.sections,
            "comment": report.comment,
            "snapshot": report.snapshot,
            "published_at": report.published_at,
            "has_image": report.image_path is not None,
            "is_unread": _find_unread_recipient(access, report) is not None,
            "recipients": report.recipients if access.role == "trainer" else None,
        }
    )


def list_reports(db: Session, access: Access, since_revision: int = 0) -> list[schemas.Report]:
    query = (
        select_visible_reports(access)
        .options(selectinload(Report.recipients))
        .where(Report.revision > since_revision)
        .order_by(Report.published_at)
    )
    return [serialize_report(access, report) for report in db.scalars(query)]


def _validate_content(body: schemas.ReportCreate) -> None:
    if body.to < body.from_:
        raise ApiError(ErrorCode.VALIDATION_FAILED, "`to` must not precede `from`", field="to")
    kinds = [content.kind for content in body.snapshot.contents]
    if sorted(kinds) != sorted(set(body.sections)):
        message = "The snapshot must hold each of `sections` once, and no other section"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="snapshot.contents")


def _get_owners(horse: Horse, owner_ids: list[str]) -> list[Membership]:
    owners = [item for item in horse.members if item.role == "owner" and item.id in owner_ids]
    if len(owners) < len(set(owner_ids)):
        message = f"Each of `ownerIds` must be an owner of horse {horse.id}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, field="ownerIds")
    return owners


def _enqueue_report_mail(db: Session, report: Report, horse: Horse, owner: Membership) -> None:
    has_joined = owner.status == "active"
    mail = create_report_mail(
        to=db.get_one(User, owner.user_id).email if has_joined else owner.email,
        stable_name=owner.stable_name,
        horse_name=horse.name,
        has_joined=has_joined,
    )
    enqueue_mail(db, owner, mail, expires_at=report.published_at + MAIL_RETRY_PERIOD)


def publish_report(db: Session, access: Access, body: schemas.ReportCreate) -> schemas.Report:
    report = find_created_record(db, access, Report, select_visible_reports(access), body.id)
    if report is None:
        _validate_content(body)
        horse = get_referenced_horse(db, access, body.horse_id)
        require_writable_horse(horse)
        owners = _get_owners(horse, body.owner_ids)
        report = Report(
            id=body.id,
            horse_id=horse.id,
            from_date=body.from_,
            to_date=body.to,
            sections=[content.kind for content in body.snapshot.contents],
            comment=body.comment,
            snapshot=body.snapshot.model_dump(mode="json", by_alias=True),
            recipients=[ReportRecipient(owner_id=owner.id) for owner in owners],
        )
        save_record(db, access.stable, report)
        for owner in owners:
            _enqueue_report_mail(db, report, horse, owner)
    return serialize_report(access, report)


def save_read_receipt(
    db: Session, access: Access, report_id: str, body: schemas.ReadReceipt
) -> None:
    """Keep the first receipt. Its time is clamped, because the phone's clock can be wrong."""
    report = get_visible_report(db, access, report_id)
    access.require_role("owner")
    recipient = _find_unread_recipient(access, report)
    if recipient is not None:
        recipient.opened_at = min(max(body.opened_at, report.published_at), get_current_time())
        save_record(db, access.stable, report)


def withdraw_report(db: Session, access: Access, report_id: str) -> None:
    report = find_undeleted_record(db, access, Report, select_visible_reports(access), report_id)
    if report is None:
        return
    for recipient in report.recipients:
        reset_access(db, db.get_one(Membership, recipient.owner_id))
    if report.image_path is not None:
        enqueue_file_deletion(db, Path(report.image_path))
    delete_records(db, access.stable, Report, Report.id == report_id)
