"""Plan limits. Every function needs the lock of `lock_stable`."""

from collections.abc import Collection

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from firstlot.horses.models import Horse
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.plans.receipts import ReceiptVerifier
from firstlot.plans.schemas import Entitlement, PlanId, PlanStatus
from firstlot.stables.models import Stable
from firstlot.sync.records import save_record


def _create_limit_error(stable: Stable, field: str | None = None) -> ApiError:
    message = f"The plan's horse limit is {stable.horse_limit}"
    return ApiError(ErrorCode.HORSE_LIMIT_REACHED, message, field=field)


def require_horse_capacity(db: Session, stable: Stable) -> None:
    query = select(func.count()).where(Horse.stable_id == stable.id, ~Horse.archived)
    if db.execute(query).scalar_one() >= stable.horse_limit:
        raise _create_limit_error(stable)


def apply_horse_limit(db: Session, stable: Stable, chosen_ids: Collection[str] = ()) -> None:
    """Keep `horse_limit` horses writable: the chosen, then those that are, then the earliest."""
    horses = db.scalars(select(Horse).where(Horse.stable_id == stable.id)).all()
    counted_horses = sorted(
        (horse for horse in horses if not horse.archived),
        key=lambda horse: (horse.id not in chosen_ids, horse.is_read_only, horse.created_at),
    )
    read_only_ids = {horse.id for horse in counted_horses[stable.horse_limit :]}
    for horse in horses:
        is_read_only = horse.id in read_only_ids
        if horse.is_read_only != is_read_only:
            horse.is_read_only = is_read_only
            save_record(db, stable, horse)


def set_active_horses(db: Session, stable: Stable, horse_ids: list[str]) -> None:
    chosen_ids = set(horse_ids)
    if len(chosen_ids) > stable.horse_limit:
        raise _create_limit_error(stable, field="horseIds")
    known_ids = db.scalars(select(Horse.id).where(Horse.stable_id == stable.id, ~Horse.archived))
    if unknown_ids := chosen_ids.difference(known_ids):
        message = f"Horse {min(unknown_ids)} was not found or is archived"
        raise ApiError(ErrorCode.HORSE_NOT_FOUND, message, field="horseIds")
    apply_horse_limit(db, stable, chosen_ids)


def set_plan(db: Session, stable: Stable, plan: PlanId, status: PlanStatus) -> None:
    stable.plan = plan
    stable.plan_status = status
    apply_horse_limit(db, stable)


def apply_receipt(
    db: Session, verifier: ReceiptVerifier | None, stable: Stable, receipt: str
) -> Entitlement:
    if verifier is None:
        raise ApiError(ErrorCode.PURCHASE_UNAVAILABLE, "This server does not accept purchases")
    purchase = verifier.verify_receipt(receipt, stable.id)
    if purchase is None:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "The store refused the receipt", field="receipt")
    set_plan(db, stable, purchase.plan, purchase.status)
    return Entitlement.model_validate(stable)
