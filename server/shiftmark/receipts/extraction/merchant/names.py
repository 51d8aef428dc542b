"""Tells what a piece of text is, and cuts a business name out of it."""

import re
from functools import lru_cache

from rapidfuzz import fuzz

from shiftmark.receipts.extraction.country import US_STATES
from shiftmark.receipts.extraction.keywords import correct_word, join_spaced_letters
from shiftmark.receipts.extraction.layout import normalise_text
from shiftmark.receipts.extraction.merchant import vocabulary
from shiftmark.receipts.extraction.towns import get_town

MAX_FRAGMENT_LENGTH = 3
MIN_SIMILARITY = 85

# Registration, branch and telephone numbers that share a line with the name.
NUMBER_PATTERN = re.compile(
    r"\(?\b\d{3}\W{1,2}\d{3}\W\d{4}$|\([^()]*\d{3}[^()]*\)?|#\s?[A-Z]*\d[\d\-]*"
    r"|\d{5,}[.\-]?[A-Za-z]\b|(?<=[A-Za-z.'] )[\- ]*[A-Z]?\d[\d /\-]{2,}$"
)
CONTACT_PATTERN = re.compile(
    rf"(?i){vocabulary.CONTACT_LABEL_PATTERN.pattern}\W*[A-Z]{{0,3}}\W?\d.*"
)
BRANCH_PATTERN = re.compile(rf"(?i){vocabulary.BRANCH_LABEL_PATTERN.pattern}[ .:#]*\d[\d\-]*")
FIELD_LABEL_PATTERN = re.compile(r"^[^:]*:")
# Codes, telephone numbers, prices, times, dates, web addresses and labelled values.
DATA_PATTERN = re.compile(
    r"\d{5}|\$\d|\d[a-z]\d|\d{3}[ \-]\d{3}|\d[.,:/]\d\d|ww\.|\.com\b|\w@\w+\.|//|:(?![a-z]$)"
)
# A number before a word or beside a comma, or a British or US postal code.
NUMBERED_ADDRESS_PATTERN = re.compile(
    r"^(?:\d{3,5}|\d\d-\d{3}|\d{3} \d\d) [a-z]|^(?:no\W*)?\d[\w\-]*, ?[a-z]|"
    r"\b[a-z]{1,2}\d[a-z\d]? \d[a-z]{2}\b|"
    r"[a-z], ?\d{1,3}\b(?![.,:/])|\b[a-z]{2}[., ]+\d{5}(?:-\d{4})?$"
)
# Without a comma, "CO" is a company.
TOWN_AND_STATE_PATTERN = re.compile(
    rf"(?:, ?[A-Z]{{2}}| (?!CO)(?:{'|'.join(US_STATES.split())}))\.?$"
)
MISREAD_LETTER_REPLACEMENTS = {
    re.compile(r"(?<=[A-Z])0(?=[A-Z])|(?<=[A-Z]{3})0\b"): "O",
    re.compile(r"(?i)\bsp\W{0,2}[z2]\W?[o0]\W{0,2}[o0]\b"): "Sp. z o.o",
    re.compile(r"\bS[DO0]N\b(\W+)BH[O0]\b"): r"SDN\1BHD",
    # A row of asterisks beside a Latin name is read as Chinese characters.
    re.compile(r"^[\u4e00-\u9fff]+(?= ?[A-Za-z])|(?<=[A-Za-z]) ?[\u4e00-\u9fff]+$"): "",
    re.compile(r"(?<=[a-z])11(?!\d)"): "ll",
    re.compile(r"(?<=[a-z])[1\]](?!\d)"): "l",
}
# Phrases that only resemble "Inc", "S.A." and "Limited".
FALSE_LEGAL_FORM_PATTERN = re.compile(r"\binc\b.*(?:gst|vat|tax)|'s a\b|limited time")
LONG_WORD_PATTERN = re.compile(r"\w{7,}")


def extract_name(text: str) -> str | None:
    """Return `text` without the greeting and numbers around a name, or None if it is no name."""
    text = CONTACT_PATTERN.sub("", text)
    name = vocabulary.INTRODUCTION_PATTERN.split(text)[-1]
    name = NUMBER_PATTERN.sub("", BRANCH_PATTERN.sub("", name))
    for pattern, replacement in MISREAD_LETTER_REPLACEMENTS.items():
        name = pattern.sub(replacement, name)
    if legal_forms := list(vocabulary.LEGAL_FORM_PATTERN.finditer(name, pos=1)):
        if re.search(r"\d", name[legal_forms[-1].end() :]):
            name = name[: legal_forms[-1].end()]
        name = FIELD_LABEL_PATTERN.sub("", name)
    elif is_address(text):
        return None
    name = " ".join(name.replace("_", " ").split()).strip(" *=~_-,!·<>®™©•").lstrip(".: ")
    return name if _is_possible_name(normalise_text(name)) else None


def is_address(text: str) -> bool:
    text = normalise_text(text)
    last_word = NUMBER_PATTERN.sub("", text).strip(" .").rpartition(" ")[-1]
    if is_generic(last_word) and not re.match(r"\d{3,} \w+ \w+ ", text):
        # A business named after its address, such as "5th Street Grill".
        return False
    has_street = vocabulary.STREET_PATTERN.search(text) and re.search(r"(?<![#\d])\d", text)
    patterns = (vocabulary.STREET_SUFFIX_PATTERN, NUMBERED_ADDRESS_PATTERN)
    return bool(has_street) or any(pattern.search(text) for pattern in patterns)


def has_legal_form(name: str) -> bool:
    text = FALSE_LEGAL_FORM_PATTERN.sub("", normalise_text(name))
    prefix = vocabulary.LEGAL_PREFIX_PATTERN.match(text)
    return bool(
        (prefix and prefix.end() < len(text))
        or vocabulary.LEGAL_SUFFIX_PATTERN.search(text)
        or vocabulary.LEGAL_FORM_PATTERN.search(text, pos=1)
    )


def is_generic(name: str) -> bool:
    """Return whether `name` is only a trade or a legal form, such as "Trading Ltd"."""
    unbracketed = re.sub(r"\(.*?\)|\band\b", "", normalise_text(name))
    remainder = unbracketed
    for pattern in (
        vocabulary.LEGAL_FORM_PATTERN,
        vocabulary.COMPANY_PATTERN,
        vocabulary.TRADE_PATTERN,
        vocabulary.COMPOUND_TRADE_PATTERN,
    ):
        remainder = pattern.sub("", remainder)
    return remainder != unbracketed and not re.search(r"\w", remainder)


def is_town(name: str) -> bool:
    return get_town(name) is not None or TOWN_AND_STATE_PATTERN.search(name) is not None


def is_fragment(name: str) -> bool:
    return len(remove_punctuation(name)) <= MAX_FRAGMENT_LENGTH


def is_same_name(first: str, second: str) -> bool:
    return fuzz.ratio(first, second, processor=remove_punctuation) >= MIN_SIMILARITY


def contains_name(text: str, name: str) -> bool:
    """Return whether `name` is in `text`: nearly, or as a whole word if it is very short."""
    letters, name_letters = remove_punctuation(text), remove_punctuation(name)
    if is_fragment(name):
        return name_letters in map(remove_punctuation, re.split(r"[ .\-]", text))
    is_similar = fuzz.partial_ratio(name_letters, letters) >= MIN_SIMILARITY
    return is_similar and len(name_letters) <= len(letters) + 1


@lru_cache(maxsize=1024)
def remove_punctuation(text: str) -> str:
    return re.sub(r"[\W_]", "", normalise_text(text))


def _is_possible_name(text: str) -> bool:
    letter_count = sum(character.isalpha() for character in text)
    if letter_count < max(2, len(text.replace(" ", "")) / 2):
        return False
    if DATA_PATTERN.search(text) or vocabulary.STAMP_PATTERN.fullmatch(text):
        return False
    return has_legal_form(text) or not _is_boilerplate(join_spaced_letters(text))


def _is_boilerplate(text: str) -> bool:
    patterns = (
        vocabulary.BOILERPLATE_PATTERN,
        vocabulary.CONTACT_LABEL_PATTERN,
        vocabulary.LABEL_PATTERN,
        vocabulary.ADVERTISING_PATTERN,
    )
    text = LONG_WORD_PATTERN.sub(
        lambda match: correct_word(match[0], vocabulary.BOILERPLATE_WORDS), text
    )
    return any(pattern.search(text) for pattern in patterns)
