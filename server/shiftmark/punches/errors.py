from datetime import datetime

from shiftmark.core.errors import ConflictError, InvalidInputError
from shiftmark.core.translation import mark_translatable


class PunchTooOldError(InvalidInputError):
    code = "punch_too_old"
    field = "deviceAt"
    message = mark_translatable("This punch is more than a year old, so it can't be recorded.")


class SendTimeMismatchError(ConflictError):
    code = "send_time_mismatch"
    message = mark_translatable("This punch was delayed, or the phone's clock is wrong.")

    def __init__(self, *, resend_by: datetime) -> None:
        super().__init__()
        self.details["resendBy"] = resend_by.isoformat()


class PunchConflictError(ConflictError):
    """Raised before the punch has written anything, so the commit keeps only a due auto-close."""

    commits_transaction = True


class ShiftAlreadyOpenError(PunchConflictError):
    code = "shift_already_open"
    message = mark_translatable("You were already clocked in.")


class NoOpenShiftError(PunchConflictError):
    code = "no_open_shift"
    message = mark_translatable("You weren't clocked in, or your shift had already been closed.")


class AlreadyOnBreakError(PunchConflictError):
    code = "already_on_break"
    message = mark_translatable("You were already on a break.")


class NotOnBreakError(PunchConflictError):
    code = "not_on_break"
    message = mark_translatable("You weren't on a break.")


class OutOfOrderError(PunchConflictError):
    code = "out_of_order"
    message = mark_translatable("A later punch is already on your timesheet.")


class PunchOverlapError(OutOfOrderError):
    message = mark_translatable("Your timesheet already has another shift at that time.")


class SiteUnavailableError(PunchConflictError):
    code = "site_unavailable"
    message = mark_translatable("This site is archived or no longer assigned to you.")


class PunchInLockedPeriodError(PunchConflictError):
    code = "period_locked"
    message = mark_translatable("That day is already locked for payroll.")
