from shiftmark.core.errors import InvalidInputError
from shiftmark.core.translation import mark_translatable


class ReversedRangeError(InvalidInputError):
    message = mark_translatable("The last day can't be before the first day.")
    field = "to"
