"""Converts exceptions to `ErrorBody` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from calendula.errors import (
    ApiError,
    ErrorCode,
    FieldCode,
    FieldValueError,
    InvalidFieldsError,
    NotFoundError,
)
from calendula.middleware.security_headers import DEFAULT_HEADERS

logger = logging.getLogger(__name__)

_FIELD_CODE_BY_PYDANTIC_TYPE = {
    "missing": FieldCode.REQUIRED,
    "string_too_short": FieldCode.TOO_SHORT,
    "too_short": FieldCode.TOO_SHORT,
    "string_too_long": FieldCode.TOO_LONG,
    "too_long": FieldCode.TOO_LONG,
    "greater_than": FieldCode.OUT_OF_RANGE,
    "greater_than_equal": FieldCode.OUT_OF_RANGE,
    "less_than": FieldCode.OUT_OF_RANGE,
    "less_than_equal": FieldCode.OUT_OF_RANGE,
}
_ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.BODY_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(exclude_none=True), error.status, error.headers)


def _get_field_code(item: Mapping[str, Any]) -> FieldCode:
    context = item.get("ctx", {})
    if isinstance(context.get("error"), FieldValueError):
        return FieldCode(context["error"].code)
    if context.get("min_length") == 1:
        return FieldCode.REQUIRED
    return _FIELD_CODE_BY_PYDANTIC_TYPE.get(item["type"], FieldCode.INVALID)


def _get_field_path(item: Mapping[str, Any]) -> str:
    source, *path = item["loc"]
    if not path or item["type"] == "json_invalid":
        return str(source)
    return ".".join(map(str, path))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {_get_field_path(item): _get_field_code(item) for item in error.errors()}
        return build_error_response(InvalidFieldsError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
        return build_error_response(
            ApiError(error.status_code, code, error.detail, headers=error.headers)
        )

    @app.exception_handler(IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_deletion(_: Request, error: Exception) -> JSONResponse:
        """Report a row that another transaction deleted after this request had read it."""
        if isinstance(error, IntegrityError) and not isinstance(error.orig, ForeignKeyViolation):
            raise error
        return build_error_response(NotFoundError("Referenced record"))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        return build_error_response(
            ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                ErrorCode.SERVICE_UNAVAILABLE,
                "The database is unavailable.",
            )
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        """Runs outside all middleware. Starlette then raises again, so the server logs it."""
        return build_error_response(
            ApiError(
                HTTPStatus.INTERNAL_SERVER_ERROR,
                ErrorCode.INTERNAL_ERROR,
                "Unexpected error.",
                headers=DEFAULT_HEADERS,
            )
        )
