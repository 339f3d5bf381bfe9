"""Converts every exception to the one error body."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from firstlot.kit.errors import STATUS_BY_CODE, ApiError, ErrorBody, ErrorCode, FieldError

MAX_FIELD_ERRORS = 20
CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}

logger = logging.getLogger(__name__)


def _create_response(body: ErrorBody, headers: Mapping[str, str] | None = None) -> Response:
    return Response(
        body.model_dump_json(by_alias=True),
        status_code=STATUS_BY_CODE[body.code],
        headers=headers,
        media_type="application/json",
    )


def _create_field_error(error: Mapping[str, Any]) -> FieldError:
    """Keep only the path and the message: the rejected input can be a password."""
    source, *path = error["loc"]
    is_whole_source = not path or error["type"] == "json_invalid"
    return FieldError(
        field=source if is_whole_source else ".".join(map(str, path)),
        message=error["msg"].removeprefix("Value error, ").encode(errors="replace").decode(),
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return _create_response(error.body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        field_errors = [_create_field_error(item) for item in error.errors()[:MAX_FIELD_ERRORS]]
        message = f"{field_errors[0].field}: {field_errors[0].message}"
        return _create_response(
            ErrorBody(code=ErrorCode.VALIDATION_FAILED, message=message, field_errors=field_errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return _create_response(ApiError(code, error.detail).body, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_: Request, error: OperationalError) -> Response:
        logger.error("The database is unavailable", exc_info=error)
        message = "The database is unavailable"
        return _create_response(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message).body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> Response:
        return _create_response(ApiError(ErrorCode.INTERNAL_ERROR, "Internal server error").body)
