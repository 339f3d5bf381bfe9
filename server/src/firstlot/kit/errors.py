"""The error body of the API, and the exception that produces it."""

from collections.abc import Mapping
from enum import StrEnum, auto

from firstlot.kit.schemas import Schema


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHORIZED = auto()
    INVALID_CREDENTIALS = auto()
    FORBIDDEN = auto()
    MEMBERSHIP_REVOKED = auto()
    NOT_FOUND = auto()
    STABLE_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ID_CONFLICT = auto()
    EMAIL_TAKEN = auto()
    DUPLICATE_NAME = auto()
    ALREADY_MEMBER = auto()
    INVITE_NOT_PENDING = auto()
    HORSE_NOT_FOUND = auto()
    HORSE_LIMIT_REACHED = auto()
    HORSE_READ_ONLY = auto()
    PURCHASE_UNAVAILABLE = auto()
    RECORD_DELETED = auto()
    BODY_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_CODE = auto()
    INVALID_RECEIPT = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.MEMBERSHIP_REVOKED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.STABLE_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.DUPLICATE_NAME: 409,
    ErrorCode.ALREADY_MEMBER: 409,
    ErrorCode.INVITE_NOT_PENDING: 409,
    ErrorCode.HORSE_NOT_FOUND: 409,
    ErrorCode.HORSE_LIMIT_REACHED: 409,
    ErrorCode.HORSE_READ_ONLY: 409,
    ErrorCode.PURCHASE_UNAVAILABLE: 409,
    ErrorCode.RECORD_DELETED: 410,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_CODE: 422,
    ErrorCode.INVALID_RECEIPT: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class FieldError(Schema):
    field: str
    message: str


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    """Refuses the request and rolls back its transaction. `field` is a camelCase path."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field: str | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        field_errors = [FieldError(field=field, message=message)] if field else []
        self.body = ErrorBody(code=code, message=message, field_errors=field_errors)
        self.headers = headers
