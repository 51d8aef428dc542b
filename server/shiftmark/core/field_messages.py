"""Pydantic's validation errors as sentences for users. No message contains the input."""

from pydantic_core import ErrorDetails

from shiftmark.core.translation import mark_translatable, translate

REQUIRED_MESSAGE = mark_translatable("This is required.")
FALLBACK_MESSAGE = mark_translatable("This value isn't valid.")
MESSAGES_BY_ERROR_TYPE = {
    "missing": REQUIRED_MESSAGE,
    "string_too_short": mark_translatable("Use at least {min_length} characters."),
    "string_too_long": mark_translatable("Use at most {max_length} characters."),
    "too_short": mark_translatable("Add at least {min_length}."),
    "too_long": mark_translatable("Add no more than {max_length}."),
    "greater_than": mark_translatable("Must be more than {gt}."),
    "greater_than_equal": mark_translatable("Must be at least {ge}."),
    "less_than": mark_translatable("Must be less than {lt}."),
    "less_than_equal": mark_translatable("Must be at most {le}."),
    "decimal_max_places": mark_translatable("Use at most {decimal_places} decimal places."),
}


class FieldError(ValueError):
    """Raised by a schema validator, with a translated message for the user."""


def render_field_message(details: ErrorDetails) -> str:
    context = details.get("ctx", {})
    if isinstance(context.get("error"), FieldError):
        return str(context["error"])
    if context.get("min_length") == 1:
        return translate(REQUIRED_MESSAGE)
    values = {
        name: f"{value:g}" if isinstance(value, float) else value for name, value in context.items()
    }
    return translate(MESSAGES_BY_ERROR_TYPE.get(details["type"], FALLBACK_MESSAGE), **values)
