from collections.abc import Set

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from firstlot.memberships.models import Membership
from firstlot.reports.models import Report, ReportRecipient
from firstlot.sync.records import update_records


def select_received_report_ids(membership: Membership) -> Select[str]:
    return select(ReportRecipient.report_id).where(ReportRecipient.owner_id == membership.id)


def remove_recipient(db: Session, membership: Membership, horse_ids: Set[str]) -> None:
    """End the member's access to the reports of `horse_ids`. A new assignment restores none."""
    if not horse_ids:
        return
    is_lost = Report.horse_id.in_(horse_ids) & Report.id.in_(select_received_report_ids(membership))
    update_records(db, membership.stable, Report, is_lost)
    db.execute(
        delete(ReportRecipient).where(
            ReportRecipient.owner_id == membership.id,
            ReportRecipient.report_id.in_(select(Report.id).where(Report.horse_id.in_(horse_ids))),
        )
    )
