from shiftmark.core.errors import InvalidInputError
from shiftmark.core.translation import mark_translatable


class TooManyDecimalsError(InvalidInputError):
    message = mark_translatable("Use at most {decimal_places} decimal places.")
    field = "total"
