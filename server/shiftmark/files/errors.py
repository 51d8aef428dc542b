from shiftmark.core.errors import InvalidInputError, TooLargeError, TooManyRequestsError
from shiftmark.core.translation import mark_translatable


class MissingFileError(InvalidInputError):
    field = "file"
    message = mark_translatable("Choose a file.")


class FileTooLargeError(TooLargeError):
    field = "file"
    message = mark_translatable("This file is larger than {limit_mb} MB. Choose a smaller one.")


class UnsupportedFileError(InvalidInputError):
    code = "unsupported_file"
    field = "file"
    message = mark_translatable(
        "We can't open this file. Choose a PDF, or a JPEG, PNG or WebP image."
    )


class TooManyPixelsError(TooLargeError):
    code = "too_many_pixels"
    field = "file"
    message = mark_translatable(
        "This image has more than {limit_megapixels} megapixels. Choose a smaller one."
    )


class TooManyUploadsError(TooManyRequestsError):
    message = mark_translatable("You've uploaded a lot of files today. Try again tomorrow.")


class ReceiptUnavailableError(InvalidInputError):
    code = "file_unavailable"
    field = "receiptKey"
    message = mark_translatable("This receipt is no longer available. Add it again.")


class DocumentUnavailableError(InvalidInputError):
    code = "file_unavailable"
    field = "documentKey"
    message = mark_translatable("This document is no longer available. Attach it again.")
