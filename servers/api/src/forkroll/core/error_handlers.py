"""Converts exceptions to `ErrorResponse` bodies."""

import logging
from collections.abc import Awaitable, Callable
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from obstore.exceptions import BaseError as StorageError
from redis import RedisError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from forkroll.core.errors import ApiError, ErrorCode, ErrorResponse, FieldError
from forkroll.core.pages import is_page_request, render_error_page

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError, RedisError, StorageError)
ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.BODY_TOO_LARGE}
MAX_FIELD_ERROR_COUNT = 20

ErrorHandler = Callable[[Request, Any], Awaitable[Response]]


def build_error_response(status_code: int, body: ErrorResponse) -> Response:
    response = Response(body.model_dump_json(), status_code, media_type="application/json")
    if body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(body.retry_after_seconds)
    return response


async def handle_api_error(request: Request, error: ApiError) -> Response:
    return build_error_response(error.status_code, error.body)


async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
    # The default handler echoes the input, which can be a password or an invalid string.
    details = error.errors()[:MAX_FIELD_ERROR_COUNT]
    fields = [
        FieldError(field=".".join(map(str, detail["loc"][1:])), code=detail["type"])
        for detail in details
    ]
    message = "; ".join(f"{field.field or 'body'}: {field.code}" for field in fields)
    return build_error_response(
        422, ErrorResponse(code=ErrorCode.INVALID_REQUEST, message=message, fields=fields)
    )


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    response = build_error_response(
        error.status_code, ErrorResponse(code=code, message=error.detail)
    )
    response.headers.update(error.headers or {})
    return response


async def handle_integrity_error(request: Request, error: exc.IntegrityError) -> Response:
    """Reports a write that lost a race, such as one with the deletion of its account."""
    logger.warning("Constraint violation: %s", type(error.orig).__name__)
    return build_error_response(
        409, ErrorResponse(code=ErrorCode.CONFLICT, message="A concurrent write conflicts")
    )


async def handle_missing_row(request: Request, error: exc.NoResultFound) -> Response:
    """Reports a read whose group or account was deleted after its access check."""
    logger.warning("A required row is missing", exc_info=error)
    return build_error_response(
        404, ErrorResponse(code=ErrorCode.NOT_FOUND, message="The resource was deleted")
    )


async def handle_outage(request: Request, error: Exception) -> Response:
    logger.warning("Dependency failure: %s.%s", type(error).__module__, type(error).__name__)
    return build_error_response(
        503, ErrorResponse(code=ErrorCode.SERVICE_UNAVAILABLE, message="A dependency is down")
    )


async def handle_unexpected_error(request: Request, error: Exception) -> Response:
    return build_error_response(
        500, ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="Internal server error")
    )


def register_error_handlers(app: FastAPI) -> None:
    def add_handler(error_class: type[Exception], handle_error: ErrorHandler) -> None:
        @app.exception_handler(error_class)
        async def respond_to_error(request: Request, error: Exception) -> Response:
            response = await handle_error(request, error)
            if is_page_request(request):
                return await render_error_page(request, response.status_code)
            return response

    add_handler(ApiError, handle_api_error)
    add_handler(RequestValidationError, handle_validation_error)
    add_handler(HTTPException, handle_http_error)
    add_handler(exc.IntegrityError, handle_integrity_error)
    add_handler(exc.NoResultFound, handle_missing_row)
    add_handler(Exception, handle_unexpected_error)
    for error_class in OUTAGE_ERRORS:
        add_handler(error_class, handle_outage)
