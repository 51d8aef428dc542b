from shiftmark.core.errors import ForbiddenError, InvalidInputError, TooManyRequestsError
from shiftmark.core.translation import mark_translatable


class NotAMemberError(ForbiddenError):
    code = "not_a_member"
    message = mark_translatable("Join or create an organisation first.")


class DeletionPendingError(ForbiddenError):
    code = "deletion_pending"
    message = mark_translatable("Your account is being deleted. Cancel the deletion to continue.")


class InvalidCodeError(InvalidInputError):
    code = "invalid_code"
    message = mark_translatable("That code is wrong or has expired.")
    field = "code"
    # The count of wrong codes must survive the refusal.
    commits_transaction = True


class TooManyWrongCodesError(TooManyRequestsError):
    code = "too_many_wrong_codes"
    message = mark_translatable("Too many wrong codes. Wait 15 minutes, then ask for a new one.")


class TooManyCodesError(TooManyRequestsError):
    code = "too_many_codes"
    message = mark_translatable(
        "You asked for too many codes. Use the latest one, or wait a few minutes."
    )
