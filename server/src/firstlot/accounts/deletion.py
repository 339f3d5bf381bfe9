from sqlalchemy import delete
from sqlalchemy.orm import Session

from firstlot.accounts.models import User
from firstlot.accounts.tokens import revoke_user_tokens
from firstlot.memberships.service import delete_membership, lock_user_memberships
from firstlot.stables.service import delete_stable


def delete_account(db: Session, user: User) -> None:
    for membership in lock_user_memberships(db, user):
        if membership.role == "trainer":
            delete_stable(db, membership.stable)
        else:
            delete_membership(db, membership)
    revoke_user_tokens(db, user)
    db.execute(delete(User).where(User.id == user.id))
