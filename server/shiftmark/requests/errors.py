from shiftmark.core.errors import ConflictError, ForbiddenError
from shiftmark.core.translation import mark_translatable


class NotPendingError(ConflictError):
    code = "not_pending"
    message = mark_translatable("This has already been decided or withdrawn.")


class StaleVersionError(ConflictError):
    code = "stale_version"
    message = mark_translatable("This request was edited after you opened it. Review it again.")


class OwnRequestError(ForbiddenError):
    code = "own_request"
    message = mark_translatable("This is your own, so another manager has to decide it.")


class NotRequestOwnerError(ForbiddenError):
    code = "not_request_owner"
    message = mark_translatable("Only the person who sent a request can edit or withdraw it.")
