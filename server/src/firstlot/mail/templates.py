from datetime import timedelta

from firstlot.kit.codes import format_code
from firstlot.mail.mailer import Mail
from firstlot.memberships.schemas import Role


def create_invite_mail(
    *, to: str, trainer_name: str, stable_name: str, role: Role, code: str, lifetime: timedelta
) -> Mail:
    purpose = "record work as a rider" if role == "jockey" else "read reports on your horses"
    return Mail(
        to=to,
        subject=f"Join {stable_name} on Firstlot",
        text=(
            f"{trainer_name} has invited you to {stable_name} on Firstlot, "
            f"where you can {purpose}.\n\n"
            f"Your invite code: {format_code(code)}\n\n"
            "Open the Firstlot app, create an account or sign in, and enter the code. "
            f"It works once, within {lifetime.days} days.\n"
        ),
    )


def create_password_reset_mail(*, to: str, code: str, lifetime: timedelta) -> Mail:
    return Mail(
        to=to,
        subject="Reset your Firstlot password",
        text=(
            f"Your reset code: {format_code(code)}\n\n"
            "Enter it in the Firstlot app to choose a new password. "
            f"It works once, within {lifetime // timedelta(minutes=1)} minutes.\n\n"
            "If you didn't ask for it, ignore this e-mail. Your password hasn't changed.\n"
        ),
    )


def create_report_mail(*, to: str, stable_name: str, horse_name: str, has_joined: bool) -> Mail:
    """The mail holds none of the report's content, because it cannot be withdrawn."""
    instruction = (
        "Open the Firstlot app to read it."
        if has_joined
        else "To read it, open the Firstlot app and enter the invite code from your invitation."
    )
    return Mail(
        to=to,
        subject=f"New training report on {horse_name}",
        text=f"{stable_name} has sent you a training report on {horse_name}.\n\n{instruction}\n",
    )
