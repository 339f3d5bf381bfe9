from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from firstlot.kit.codes import Code
from firstlot.kit.schemas import STORABLE_TEXT, Email, Name, Schema
from firstlot.memberships.schemas import AccountMembership

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH), STORABLE_TEXT]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH),
    STORABLE_TEXT,
]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: Name


class LoginRequest(Schema):
    email: Email
    password: Password


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(Schema):
    email: Email
    code: Code
    password: NewPassword


class AccountUpdate(Schema):
    display_name: Name


class User(Schema):
    id: str
    email: str
    display_name: str
    created_at: datetime


class Account(Schema):
    user: User
    memberships: list[AccountMembership] = Field(description="Active memberships, oldest first.")


class AuthResponse(Account):
    token: str
