from shiftmark.core.errors import InvalidInputError
from shiftmark.core.translation import mark_translatable


class TimeOrderError(InvalidInputError):
    message = mark_translatable("The end time must be after the start time.")
    field = "toTime"
