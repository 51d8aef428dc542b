from shiftmark.core.errors import InvalidInputError, NotFoundError
from shiftmark.core.translation import mark_translatable


class PasskeysNotConfiguredError(NotFoundError):
    code = "passkeys_not_configured"
    message = mark_translatable("Passkeys aren't set up on this server. Use an e-mailed code.")


class InvalidPasskeyError(InvalidInputError):
    code = "invalid_passkey"
    message = mark_translatable("That passkey didn't work. Try again, or use an e-mailed code.")
    # A failed ceremony also consumes its challenge.
    commits_transaction = True
