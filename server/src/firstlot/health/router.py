from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from firstlot.kit.database import Database
from firstlot.kit.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(db: Database) -> Health:
    """Succeed when the database answers a query; otherwise respond with 503."""
    db.execute(select(1))
    return Health(status="ok")
