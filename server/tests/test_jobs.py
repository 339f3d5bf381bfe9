import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from firstlot.jobs.service import claim_jobs
from firstlot.kit.models import get_current_time
from firstlot.models import Job

EMAIL = "rider@example.com"


@pytest.fixture
def failed_job(trainer, fakes):
    fakes.mailer.mode = "fail"
    trainer.invite(EMAIL)
    fakes.mailer.mode = "ok"


@pytest.mark.parametrize("mode", ["fail", "hang"])
def test_mail_is_sent_when_the_service_recovers(api, settings, trainer, fakes, mode):
    settings.job_timeout_s = 0.1
    fakes.mailer.mode = mode
    trainer.invite(EMAIL)
    fakes.mailer.mode = "ok"

    api.retry_jobs()

    assert (len(fakes.mailer.list_messages(EMAIL)), api.count_rows(Job)) == (1, 0)


def test_unsent_reset_mail_is_deleted_with_the_account(api, fakes):
    user = api.create_user()
    fakes.mailer.mode = "fail"
    user.post("/auth/password-reset", {"email": user.email})

    user.delete("/account")

    assert api.count_rows(Job) == 0


@pytest.mark.usefixtures("failed_job")
class TestFailedJob:
    def test_is_not_retried_before_it_is_due(self, api):
        assert api.client.portal.call(api.state.job_runner.run_due_jobs) == 0

    def test_delay_doubles(self, api, db, settings, fakes):
        fakes.mailer.mode = "fail"
        start_time = get_current_time()

        api.retry_jobs()

        delay = db.scalar(select(Job.due_at)) - start_time
        assert delay >= timedelta(seconds=2 * settings.job_retry_delay_s)

    def test_is_dropped_when_it_has_expired(self, api, db, fakes):
        db.execute(update(Job).values(expires_at=get_current_time()))

        api.retry_jobs()

        assert (fakes.mailer.list_messages(), api.count_rows(Job)) == ([], 0)

    def test_is_deleted_with_the_stable(self, api, trainer):
        trainer.delete("/account")

        assert api.count_rows(Job) == 0

    def test_is_deleted_when_the_invite_is_revoked(self, api, trainer):
        trainer.post(f"/memberships/{trainer.invite(EMAIL)['id']}/revoke")

        assert api.count_rows(Job) == 0

    def test_is_run_by_one_of_several_workers(self, api, db, fakes):
        db.execute(update(Job).values(due_at=get_current_time()))

        async def run_workers():
            await asyncio.gather(*(api.state.job_runner.run_due_jobs() for _ in range(5)))

        api.client.portal.call(run_workers)

        assert len(fakes.mailer.list_messages()) == 1

    def test_is_claimed_again_when_its_lease_has_passed(self, db):
        db.execute(update(Job).values(due_at=get_current_time()))
        claim_jobs(db, timedelta(0), None)

        assert len(claim_jobs(db, timedelta(0), None)) == 1
