"""Unauthenticated routes that control the fakes and support the seed."""

from fastapi import APIRouter
from sqlalchemy import func, select

from dev.fakes.faults import FaultMode
from dev.fakes.mail import InboxMessage
from dev.fakes.services import Fakes
from firstlot.access import lock_stable
from firstlot.kit.database import Database
from firstlot.kit.errors import ApiError, ErrorCode
from firstlot.kit.schemas import PathId, Schema
from firstlot.plans.schemas import Entitlement, PlanId, PlanStatus
from firstlot.plans.service import set_plan
from firstlot.stables.models import Stable


class Faults(Schema):
    weather: FaultMode = "ok"
    mail: FaultMode = "ok"


class PlanUpdate(Schema):
    plan: PlanId | None = None
    status: PlanStatus = "active"


def create_dev_router(fakes: Fakes) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/inbox")
    async def list_inbox(to: str | None = None) -> list[InboxMessage]:
        return fakes.mailer.list_messages(to)

    @router.put("/faults", status_code=204)
    async def set_faults(body: Faults) -> None:
        fakes.weather.mode = body.weather
        fakes.mailer.mode = body.mail

    @router.get("/stables/count")
    def count_stables(db: Database) -> int:
        return db.execute(select(func.count(Stable.id))).scalar_one()

    @router.put("/stables/{id}/plan")
    def set_stable_plan(db: Database, stable_id: PathId, body: PlanUpdate) -> Entitlement:
        stable = lock_stable(db, stable_id)
        if stable is None:
            raise ApiError(ErrorCode.STABLE_NOT_FOUND, f"Stable {stable_id} was not found")
        set_plan(db, stable, body.plan or stable.plan, body.status)
        return Entitlement.model_validate(stable)

    return router
