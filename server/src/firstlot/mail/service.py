from dataclasses import asdict
from datetime import datetime

from sqlalchemy.orm import Session

from firstlot.jobs.service import enqueue_job
from firstlot.kit.models import JsonObject
from firstlot.mail.mailer import Mail, Mailer

SEND_MAIL_JOB = "send_mail"


def enqueue_mail(db: Session, mail: Mail, *, expires_at: datetime) -> None:
    enqueue_job(db, SEND_MAIL_JOB, asdict(mail), expires_at=expires_at)


async def send_mail(mailer: Mailer, payload: JsonObject) -> None:
    await mailer.send_mail(Mail(**payload))
