from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from firstlot.jobs.models import Job
from firstlot.kit.codes import generate_id
from firstlot.kit.events import publish_event
from firstlot.kit.models import JsonObject, get_current_time

CLAIM_BATCH_SIZE = 20


@dataclass(frozen=True)
class JobEnqueued:
    job_id: str


def enqueue_job(
    db: Session,
    kind: str,
    payload: JsonObject,
    *,
    expires_at: datetime | None = None,
    user_id: str | None = None,
    membership_id: str | None = None,
) -> None:
    """Store a job in the caller's transaction. It runs at least once, so it must be idempotent."""
    job = Job(
        id=generate_id(),
        kind=kind,
        payload=payload,
        due_at=get_current_time(),
        expires_at=expires_at,
        user_id=user_id,
        membership_id=membership_id,
    )
    db.add(job)
    publish_event(db, JobEnqueued(job.id))


def claim_jobs(db: Session, lease: timedelta, job_id: str | None) -> list[Job]:
    """Take due jobs. If the process dies, they become due again when `lease` has passed."""
    now = get_current_time()
    query = select(Job).where(Job.due_at <= now).order_by(Job.due_at).limit(CLAIM_BATCH_SIZE)
    if job_id is not None:
        query = query.where(Job.id == job_id)
    jobs = list(db.scalars(query.with_for_update(skip_locked=True)))
    for job in jobs:
        job.attempt_count += 1
        job.due_at = now + lease
    return jobs


def reschedule_job(db: Session, job_id: str, delay: timedelta) -> None:
    db.execute(update(Job).where(Job.id == job_id).values(due_at=get_current_time() + delay))


def delete_job(db: Session, job_id: str) -> None:
    db.execute(delete(Job).where(Job.id == job_id))
