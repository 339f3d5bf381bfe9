from dataclasses import asdict
from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session

from firstlot.accounts.models import User
from firstlot.jobs.models import Job
from firstlot.jobs.service import enqueue_job
from firstlot.kit.models import JsonObject
from firstlot.mail.mailer import Mail, Mailer
from firstlot.memberships.models import Membership

SEND_MAIL_JOB = "send_mail"


def enqueue_mail(
    db: Session, recipient: User | Membership, mail: Mail, *, expires_at: datetime
) -> None:
    """Deleting `recipient` deletes the mail, if it has not been sent by then."""
    enqueue_job(
        db,
        SEND_MAIL_JOB,
        asdict(mail),
        expires_at=expires_at,
        user_id=recipient.id if isinstance(recipient, User) else None,
        membership_id=recipient.id if isinstance(recipient, Membership) else None,
    )


def delete_unsent_mail(db: Session, membership: Membership) -> None:
    db.execute(delete(Job).where(Job.kind == SEND_MAIL_JOB, Job.membership_id == membership.id))


async def send_mail(mailer: Mailer, payload: JsonObject) -> None:
    await mailer.send_mail(Mail(**payload))
