from shiftmark.core.errors import ForbiddenError
from shiftmark.core.translation import mark_translatable


class NotAMemberError(ForbiddenError):
    code = "not_a_member"
    message = mark_translatable("Join or create an organisation first.")


class DeletionPendingError(ForbiddenError):
    code = "deletion_pending"
    message = mark_translatable("Your account is being deleted. Cancel the deletion to continue.")
