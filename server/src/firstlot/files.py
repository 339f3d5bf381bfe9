"""Uploaded files, stored under `FIRSTLOT_FILE_DIRECTORY/<stable id>/<horse id>/`."""

import shutil
from pathlib import Path

from anyio import to_thread
from sqlalchemy.orm import Session

from firstlot.jobs.service import enqueue_job
from firstlot.kit.models import JsonObject

DELETE_FILES_JOB = "delete_files"


def enqueue_file_deletion(db: Session, relative_path: Path) -> None:
    """Delete a file or directory once the transaction has committed."""
    enqueue_job(db, DELETE_FILES_JOB, {"path": relative_path.as_posix()})


def _delete_path(path: Path) -> None:
    if path.is_dir():
        shutil.rmtree(path)
    else:
        path.unlink(missing_ok=True)


async def delete_files(file_directory: Path, payload: JsonObject) -> None:
    await to_thread.run_sync(_delete_path, file_directory / payload["path"])
