from shiftmark.core.errors import ConflictError, InvalidInputError
from shiftmark.core.translation import mark_translatable


class LockDateNotPastError(InvalidInputError):
    field = "lockedThrough"
    message = mark_translatable("Choose a day before today.")


class UnlockReasonRequiredError(InvalidInputError):
    field = "reason"
    message = mark_translatable("Say why you are unlocking.")


class UnresolvedShiftsError(ConflictError):
    code = "unresolved_shifts"
    message = mark_translatable(
        "Some shifts in this period are still open, flagged or waiting for a correction."
    )
