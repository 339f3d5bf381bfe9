from fastapi import APIRouter

from firstlot.access import TrainerAccess
from firstlot.horses.schemas import Horse
from firstlot.horses.service import list_horses
from firstlot.kit.database import Database
from firstlot.plans import schemas, service
from firstlot.services import AppServices

router = APIRouter(prefix="/plans", tags=["plans"])


@router.get("")
async def list_plans() -> list[schemas.Plan]:
    return [
        schemas.Plan(id=plan, horse_limit=horse_limit)
        for plan, horse_limit in schemas.HORSE_LIMITS.items()
    ]


@router.post("/purchases")
def verify_purchase(
    db: Database, services: AppServices, access: TrainerAccess, body: schemas.PurchaseRequest
) -> schemas.Entitlement:
    """Set the stable's plan to what the store says that the receipt grants."""
    return service.apply_receipt(db, services.receipt_verifier, access.stable, body.receipt)


@router.put("/active-horses")
def set_active_horses(
    db: Database, access: TrainerAccess, body: schemas.ActiveHorsesUpdate
) -> list[Horse]:
    """Choose the horses that stay writable. Spare capacity keeps other horses writable."""
    service.set_active_horses(db, access.stable, body.horse_ids)
    return list_horses(db, access)
