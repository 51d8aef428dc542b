from shiftmark.core.errors import (
    ConflictError,
    ForbiddenError,
    InvalidInputError,
    TooManyRequestsError,
)
from shiftmark.core.translation import mark_translatable


class AdminRequiredError(ForbiddenError):
    code = "admin_required"
    message = mark_translatable("Only an admin can change roles, or invite and remove managers.")


class DuplicateMemberError(ConflictError):
    code = "duplicate_member"
    message = mark_translatable("This person is already on your team or has been invited.")
    field = "email"


class AlreadyInOrganisationError(ConflictError):
    code = "already_in_organisation"
    message = mark_translatable("You already belong to an organisation.")


class NotInvitedError(ConflictError):
    code = "not_invited"
    message = mark_translatable("This invitation was already accepted or revoked.")


class MemberRemovedError(ConflictError):
    code = "member_removed"
    message = mark_translatable("This person is no longer on your team.")


class LastAdminError(ConflictError):
    code = "last_admin"
    message = mark_translatable("Your organisation needs an admin. Make someone else admin first.")


class UnknownSiteError(InvalidInputError):
    code = "unknown_site"
    message = mark_translatable("One of these sites is no longer available.")
    field = "siteIds"


class TooManyResendsError(TooManyRequestsError):
    code = "too_many_resends"
    message = mark_translatable("This invitation was resent too often. Try again tomorrow.")
