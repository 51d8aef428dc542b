from shiftmark.core.errors import ConflictError, InvalidInputError
from shiftmark.core.translation import mark_translatable


class DateOrderError(InvalidInputError):
    message = mark_translatable("The last day can't be before the first day.")
    field = "endDate"


class LeaveTooLongError(InvalidInputError):
    message = mark_translatable("One request can cover a year at most.")
    field = "endDate"


class NoWorkingDaysError(InvalidInputError):
    code = "no_working_days"
    message = mark_translatable("These dates have no working days, so you don't need leave.")
    field = "endDate"


class LeaveOverlapError(ConflictError):
    code = "leave_overlap"
    message = mark_translatable("These dates overlap leave that is already approved for {dates}.")
