from fastapi import APIRouter

from firstlot.access import StaffAccess, TrainerAccess
from firstlot.horses import schemas, service
from firstlot.kit.database import Database
from firstlot.kit.schemas import PathId

router = APIRouter(prefix="/horses", tags=["horses"])


@router.get("")
def list_horses(db: Database, access: StaffAccess) -> list[schemas.Horse]:
    return service.list_horses(db, access)


@router.post("", status_code=201)
def create_horse(db: Database, access: TrainerAccess, body: schemas.HorseCreate) -> schemas.Horse:
    return service.create_horse(db, access, body)


@router.patch("/{id}")
def update_horse(
    db: Database, access: TrainerAccess, horse_id: PathId, body: schemas.HorseUpdate
) -> schemas.Horse:
    return service.update_horse(db, access, horse_id, body)


@router.delete("/{id}", status_code=204)
def delete_horse(db: Database, access: TrainerAccess, horse_id: PathId) -> None:
    service.delete_horse(db, access, horse_id)
