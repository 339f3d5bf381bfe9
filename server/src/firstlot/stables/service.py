from pathlib import Path

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstlot.access import Access, load_access, reset_access
from firstlot.accounts.models import User
from firstlot.files import enqueue_file_deletion
from firstlot.kit.codes import generate_id
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.memberships.models import Membership
from firstlot.memberships.schemas import AccountMembership
from firstlot.plans.schemas import Entitlement
from firstlot.stables import schemas
from firstlot.stables.models import Stable
from firstlot.sync.records import apply_changes, resolve_reference, save_record
from firstlot.tracks.models import Track
from firstlot.tracks.service import create_track


def serialize_stable(access: Access) -> schemas.Stable:
    stable = access.stable
    return schemas.Stable(
        id=stable.id,
        name=stable.name,
        country=stable.country,
        units=stable.units,
        default_track_id=stable.default_track_id,
        entitlement=Entitlement.model_validate(stable) if access.role == "trainer" else None,
    )


def create_stable(db: Session, user: User, body: schemas.StableCreate) -> AccountMembership:
    stable = db.scalar(
        insert(Stable)
        .values(
            **body.model_dump(exclude={"default_track"}),
            trainer_id=user.id,
            default_track_id=body.default_track.id,
        )
        .on_conflict_do_nothing()
        .returning(Stable)
    )
    if stable is None:
        if db.get_one(Stable, body.id).trainer_id != user.id:
            raise ApiError(ErrorCode.ID_CONFLICT, "The id is already in use", field="id")
        return AccountMembership.model_validate(load_access(db, user.id, body.id).membership)

    membership = Membership(
        id=generate_id(),
        user_id=user.id,
        email=user.email,
        display_name=user.display_name,
        role="trainer",
        status="active",
    )
    save_record(db, stable, membership)
    create_track(db, Access(stable, membership), body.default_track)
    return AccountMembership.model_validate(membership)


def update_stable(db: Session, access: Access, body: schemas.StableUpdate) -> schemas.Stable:
    changes = body.get_changes()
    if body.default_track_id is not None:
        changes["default_track_id"] = resolve_reference(db, access, Track, body.default_track_id)
    apply_changes(access.stable, changes)
    return serialize_stable(access)


def delete_stable(db: Session, stable: Stable) -> None:
    """Delete the stable's files and, through cascading foreign keys, all of its rows."""
    for membership in db.scalars(select(Membership).where(Membership.stable_id == stable.id)).all():
        reset_access(db, membership)
    enqueue_file_deletion(db, Path(stable.id))
    db.execute(delete(Stable).where(Stable.id == stable.id))
