from functools import cache

from sqlalchemy import func, select, update

from firstlot.accounts.passwords import hash_password
from firstlot.accounts.tokens import issue_token
from firstlot.kit.codes import generate_id
from firstlot.kit.models import get_current_time
from firstlot.models import Job, User
from tests.support.actor import Actor, create_stable_body, get_json

PASSWORD = "correct horse battery"


@cache
def _get_password_hash():
    return hash_password(PASSWORD)


class Api:
    """Sets up people and stables on the app under test."""

    def __init__(self, client, db, fakes):
        self.client = client
        self.db = db
        self.fakes = fakes
        self.state = client.app.state

    def create_user(self, display_name="Demo User"):
        """Insert the account directly, because sign-up spends 0.2 s on hashing."""
        user = User(
            id=generate_id(),
            email=f"{generate_id()}@example.com".lower(),
            display_name=display_name,
            password_hash=_get_password_hash(),
        )
        self.db.add(user)
        actor = Actor(self.client, issue_token(self.db, self.state.settings, user), user.email)
        self.db.commit()
        return actor

    def create_trainer(self):
        trainer = self.create_user("Demo Trainer")
        membership = get_json(trainer.post("/stables", create_stable_body()))
        trainer.stable_id, trainer.membership_id = membership["stableId"], membership["id"]
        trainer.set_plan("small")
        return trainer

    def create_member(self, trainer, role, horse_ids=()):
        member = self.create_user(f"Demo {role.title()}")
        trainer.invite(member.email, role, horse_ids)
        membership = get_json(member.post("/invites/redeem", {"code": self.get_code(member.email)}))
        member.stable_id, member.membership_id = membership["stableId"], membership["id"]
        return member

    def get_code(self, email):
        return self.fakes.mailer.list_messages(email)[0].code

    def log_in(self, email, password=PASSWORD):
        return self.client.post("/auth/login", json={"email": email, "password": password})

    def retry_jobs(self):
        self.db.execute(update(Job).values(due_at=get_current_time()))
        self.client.portal.call(self.state.job_runner.run_due_jobs)

    def count_rows(self, table):
        return self.db.scalar(select(func.count()).select_from(table))
