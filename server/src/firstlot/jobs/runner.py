"""Runs jobs on the event loop. No connection or thread is held while a job awaits a service."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Mapping
from datetime import timedelta

from firstlot.jobs.models import Job
from firstlot.jobs.service import JobEnqueued, claim_jobs, delete_job, reschedule_job
from firstlot.kit.database import ConnectionPool
from firstlot.kit.models import JsonObject, get_current_time
from firstlot.settings import Settings

JobHandler = Callable[[JsonObject], Awaitable[None]]

MAX_RETRY_DELAY = timedelta(hours=1)
MAX_BACKOFF_EXPONENT = 20

logger = logging.getLogger(__name__)


class JobRunner:
    def __init__(
        self, pool: ConnectionPool, settings: Settings, handlers: Mapping[str, JobHandler]
    ) -> None:
        self._pool = pool
        self._settings = settings
        self._handlers = handlers

    async def run_enqueued_job(self, event: JobEnqueued) -> None:
        await self.run_due_jobs(event.job_id)

    async def poll_jobs(self) -> None:
        while True:
            try:
                while await self.run_due_jobs():
                    pass
            except Exception:
                logger.exception("Polling for jobs failed")
            await asyncio.sleep(self._settings.job_poll_interval_s)

    async def run_due_jobs(self, job_id: str | None = None) -> int:
        """Run one batch of due jobs, or only `job_id`, and return the job count."""
        lease = timedelta(seconds=2 * self._settings.job_timeout_s)
        jobs = await self._pool.run_transaction(lambda db: claim_jobs(db, lease, job_id))
        await asyncio.gather(*map(self._run_job, jobs))
        return len(jobs)

    async def _run_job(self, job: Job) -> None:
        log_fields = {"fields": {"job_id": job.id, "kind": job.kind, "attempt": job.attempt_count}}
        try:
            if job.expires_at is not None and job.expires_at < get_current_time():
                logger.error("Job expired", extra=log_fields)
            else:
                async with asyncio.timeout(self._settings.job_timeout_s):
                    await self._handlers[job.kind](job.payload)
        except Exception:
            logger.warning("Job failed and will be retried", exc_info=True, extra=log_fields)
            delay = self._get_retry_delay(job.attempt_count)
            await self._pool.run_transaction(lambda db: reschedule_job(db, job.id, delay))
        else:
            await self._pool.run_transaction(lambda db: delete_job(db, job.id))

    def _get_retry_delay(self, attempt_count: int) -> timedelta:
        factor = 2 ** min(attempt_count - 1, MAX_BACKOFF_EXPONENT)
        return min(timedelta(seconds=self._settings.job_retry_delay_s * factor), MAX_RETRY_DELAY)
