from shiftmark.core.errors import ConflictError, InvalidInputError
from shiftmark.core.translation import mark_translatable


class StartRequiredError(InvalidInputError):
    field = "startAt"
    message = mark_translatable("Enter when the shift started.")


class EndRequiredError(InvalidInputError):
    field = "endAt"
    message = mark_translatable("Enter when the shift ended.")


class SiteRequiredError(InvalidInputError):
    field = "siteId"
    message = mark_translatable("Choose the site of the missing shift.")


class ShiftRequiredError(InvalidInputError):
    field = "shiftId"
    message = mark_translatable("Choose the shift to remove.")


class SkippedLocalTimeError(InvalidInputError):
    code = "skipped_local_time"
    message = mark_translatable("The clocks went forward that night, so there was no {time}.")


class EndNotAfterStartError(InvalidInputError):
    field = "endAt"
    message = mark_translatable("The shift must end after it starts.")


class EndInFutureError(InvalidInputError):
    field = "endAt"
    message = mark_translatable("The shift can't end in the future.")


class ShiftTooLongError(InvalidInputError):
    field = "endAt"
    message = mark_translatable("A shift can't be longer than {hours} hours.")


class BreaksExceedShiftError(InvalidInputError):
    field = "unpaidBreakMin"
    message = mark_translatable("The breaks are longer than the shift.")


class ShiftOverlapError(ConflictError):
    code = "shift_overlap"
    message = mark_translatable("These times overlap another shift. Correct that shift first.")


class ShiftVoidedError(ConflictError):
    code = "shift_voided"
    message = mark_translatable("This shift has been removed from the timesheet.")


class MemberNotJoinedError(ConflictError):
    code = "member_not_joined"
    message = mark_translatable("You can add shifts once this person has joined.")


class PeriodLockedError(ConflictError):
    code = "period_locked"
    message = mark_translatable("That day is locked for payroll. Unlock it to change the shift.")
