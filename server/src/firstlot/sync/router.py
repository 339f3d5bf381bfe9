from typing import Annotated

from fastapi import APIRouter, Query

from firstlot.access import MemberAccess
from firstlot.kit.database import Database
from firstlot.settings import AppSettings
from firstlot.sync import schemas, service

MAX_CURSOR_LENGTH = 500

router = APIRouter(tags=["sync"])


@router.get("/sync")
def get_sync_page(
    db: Database,
    settings: AppSettings,
    access: MemberAccess,
    since: Annotated[str, Query(max_length=MAX_CURSOR_LENGTH)] = "",
) -> schemas.SyncPage:
    """Return what changed after the cursor `since`. A missing or stale cursor starts again."""
    return service.get_sync_page(db, access, since, settings.sync_page_size)
