from shiftmark.core.errors import ConflictError
from shiftmark.core.translation import mark_translatable


class NotSharingError(ConflictError):
    code = "not_sharing"
    message = mark_translatable("Sharing is off, so your position wasn't saved.")


class NotWorkingError(ConflictError):
    code = "not_working"
    message = mark_translatable("Your position is only shared while you're on the clock.")
