from typing import Any, NotRequired

import structlog
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy import exc
from starlette.exceptions import HTTPException
from typing_extensions import TypedDict

from shiftmark.core.errors import (
    ApiError,
    InvalidInputError,
    MethodNotAllowedError,
    NotFoundError,
    TooLargeError,
    UnavailableError,
)
from shiftmark.core.field_messages import render_field_message
from shiftmark.core.translation import negotiate_language, use_language

logger = structlog.get_logger()


class ErrorBody(TypedDict):
    """Clients branch on `code` and show `message`. `fields` maps an input name to its message.

    `details` holds the values that a client needs to act on some codes.
    """

    code: str
    message: str
    fields: NotRequired[dict[str, str]]
    details: NotRequired[dict[str, str]]


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {
        "model": ErrorBody,
        "description": "401 not signed in, 403 not allowed, 404 unknown or not visible, "
        "409 state conflict, 413 too large, 422 invalid input, 429 wait for Retry-After",
    },
    503: {"model": ErrorBody, "description": "A backing service is unavailable"},
}
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
FRAMEWORK_ERRORS_BY_STATUS: dict[int, type[ApiError]] = {
    404: NotFoundError,
    405: MethodNotAllowedError,
    413: TooLargeError,
}


def register_error_handlers(app: FastAPI) -> None:
    handled_classes = (ApiError, RequestValidationError, HTTPException, *DATABASE_OUTAGE_ERRORS)
    # Starlette re-raises what only the `Exception` handler catches, so that uvicorn logs it.
    for exception_class in (*handled_classes, Exception):
        app.add_exception_handler(exception_class, handle_exception)


async def handle_exception(connection: HTTPConnection, exception: Exception) -> JSONResponse:
    error = _convert_exception(exception)
    # The handler of unexpected exceptions runs outside the middleware that sets the language.
    with use_language(negotiate_language(connection.headers.get("accept-language", ""))):
        body = ErrorBody(code=error.code, message=error.render_message())
        if isinstance(exception, RequestValidationError):
            _add_validation_messages(body, exception)
        elif error.field:
            body["fields"] = {error.field: body["message"]}
    if error.details:
        body["details"] = error.details
    return JSONResponse(body, error.status_code, error.headers, background=error.background_tasks)


def _convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return InvalidInputError()
    if isinstance(exception, HTTPException):
        error = FRAMEWORK_ERRORS_BY_STATUS.get(exception.status_code, InvalidInputError)()
        error.headers.update(exception.headers or {})
        return error
    if isinstance(exception, DATABASE_OUTAGE_ERRORS):
        logger.error("database_unavailable", error_type=type(exception.__cause__).__name__)
        return UnavailableError()
    return ApiError()


def _add_validation_messages(body: ErrorBody, exception: RequestValidationError) -> None:
    for details in exception.errors():
        # `loc` starts with the source (body, query, path). List indexes are not input names.
        input_name = ".".join(
            to_camel(part) for part in details["loc"][1:] if isinstance(part, str)
        )
        if input_name:
            body.setdefault("fields", {}).setdefault(input_name, render_field_message(details))
        elif details["type"] == "value_error":
            body["message"] = render_field_message(details)
