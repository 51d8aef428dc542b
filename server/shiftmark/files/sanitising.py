"""Judges an upload's type by its content, and removes the metadata of images."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import PureWindowsPath

from PIL import Image, ImageOps

from shiftmark.files.errors import TooManyPixelsError, UnsupportedFileError
from shiftmark.files.uploads import Upload

PDF_SIGNATURE = b"%PDF-"
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 25
MAX_STORED_SIDE_PX = 3000
JPEG_QUALITY = 85
MAX_STEM_LENGTH = 100


@dataclass(frozen=True)
class SanitisedFile:
    stem: str
    extension: str
    content_type: str
    content: bytes


def sanitise_upload(upload: Upload) -> SanitisedFile:
    stem = _sanitise_stem(upload.name)
    if upload.content.startswith(PDF_SIGNATURE):
        return SanitisedFile(stem, "pdf", "application/pdf", upload.content)
    try:
        image = Image.open(BytesIO(upload.content), formats=IMAGE_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise TooManyPixelsError(limit_megapixels=MAX_MEGAPIXELS)
        if image.format == "PNG" or image.has_transparency_data:
            return SanitisedFile(stem, "png", "image/png", _encode_pixels(image, "PNG"))
        return SanitisedFile(stem, "jpg", "image/jpeg", _encode_pixels(image, "JPEG"))
    except Image.DecompressionBombError:
        raise TooManyPixelsError(limit_megapixels=MAX_MEGAPIXELS) from None
    except (OSError, SyntaxError, ValueError):
        raise UnsupportedFileError from None


def _encode_pixels(image: Image.Image, image_format: str) -> bytes:
    """Encode `image` upright and without its EXIF, XMP or comments, which can hold a position."""
    image.thumbnail((MAX_STORED_SIDE_PX, MAX_STORED_SIDE_PX))
    upright = ImageOps.exif_transpose(image)
    upright.info = {name: value for name, value in image.info.items() if name == "transparency"}
    output = BytesIO()
    upright.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()


def _sanitise_stem(name: str) -> str:
    # PureWindowsPath splits at both kinds of slash.
    stem = "".join(filter(str.isprintable, PureWindowsPath(name).stem))
    return stem[:MAX_STEM_LENGTH].strip(" .") or "file"
