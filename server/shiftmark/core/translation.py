"""Translation of text for users. Messages are literal sentences with `{named}` placeholders."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from enum import StrEnum
from functools import cache, lru_cache
from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po

LOCALES_DIRECTORY = Path(__file__).parent.parent / "locales"


class Language(StrEnum):
    ENGLISH = "en"
    ARABIC = "ar"


_current_language = ContextVar("language", default=Language.ENGLISH)


def get_language() -> Language:
    return _current_language.get()


@contextmanager
def use_language(language: Language) -> Iterator[None]:
    """Translate into `language` within the block, e.g. for the recipient of a notification."""
    token = _current_language.set(language)
    try:
        yield
    finally:
        _current_language.reset(token)


@lru_cache
def negotiate_language(accept_language: str) -> Language:
    """Return the supported language with the highest weight in an Accept-Language header."""
    best_language, best_weight = Language.ENGLISH, 0.0
    for entry in accept_language.lower().replace(" ", "").split(","):
        tag, _, weight_text = entry.partition(";q=")
        try:
            language, weight = Language(tag.partition("-")[0]), float(weight_text or 1)
        except ValueError:
            continue
        if weight > best_weight:
            best_language, best_weight = language, weight
    return best_language


def translate(message: str, /, **values: object) -> str:
    return _load_translations(get_language()).gettext(message).format(**values)


def mark_translatable(message: str) -> str:
    """Mark a constant for catalogue extraction. Pass it to `translate` when it is shown."""
    return message


@cache
def _load_translations(language: Language) -> NullTranslations:
    if language is Language.ENGLISH:
        return NullTranslations()
    # Compiled in memory, so that a deployment has no build step and no stale .mo file.
    compiled_catalogue = BytesIO()
    with (LOCALES_DIRECTORY / f"{language}.po").open("rb") as catalogue_file:
        write_mo(compiled_catalogue, read_po(catalogue_file))
    compiled_catalogue.seek(0)
    return GNUTranslations(compiled_catalogue)
