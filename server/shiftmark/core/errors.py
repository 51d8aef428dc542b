"""One base class per HTTP status. A feature subclasses them, named after the rule it guards."""

from typing import ClassVar

from fastapi import BackgroundTasks

from shiftmark.core.translation import mark_translatable, translate


class ApiError(Exception):
    """A refusal. Keyword arguments fill the placeholders of `message`."""

    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    message: ClassVar[str] = mark_translatable("Something went wrong on our side. Try again.")
    # The camelCase name of the input under which a form shows the message.
    field: ClassVar[str | None] = None
    # True when the request's writes must survive the refusal.
    commits_transaction: ClassVar[bool] = False

    def __init__(self, **values: object) -> None:
        super().__init__(self.code)
        self.values = values
        self.details: dict[str, str] = {}
        self.headers: dict[str, str] = {}
        self.background_tasks: BackgroundTasks | None = None

    def render_message(self) -> str:
        return translate(self.message, **self.values)


class NotSignedInError(ApiError):
    status_code = 401
    code = "not_signed_in"
    message = mark_translatable("Sign in to continue.")

    def __init__(self) -> None:
        super().__init__()
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    message = mark_translatable("Your role doesn't allow this.")


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    message = mark_translatable("We couldn't find that. It may have been removed.")


class MethodNotAllowedError(ApiError):
    status_code = 405
    code = "method_not_allowed"
    message = mark_translatable("This action isn't available.")


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    message = mark_translatable("This changed in the meantime. Refresh and try again.")


class TooLargeError(ApiError):
    status_code = 413
    code = "too_large"
    message = mark_translatable("This is too large to send.")


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"
    message = mark_translatable("Check what you entered and try again.")


class TooManyRequestsError(ApiError):
    status_code = 429
    code = "too_many_requests"
    message = mark_translatable("Too many attempts. Wait a few minutes and try again.")

    def __init__(self, *, retry_after_s: int, **values: object) -> None:
        super().__init__(**values)
        self.headers["Retry-After"] = str(retry_after_s)


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    message = mark_translatable("Shiftmark is unavailable right now. Try again in a moment.")
