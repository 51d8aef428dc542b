from shiftmark.core.errors import NotFoundError
from shiftmark.core.translation import mark_translatable


class UnknownAssigneeError(NotFoundError):
    message = mark_translatable("One of these people isn't in your team.")
    field = "memberIds"
