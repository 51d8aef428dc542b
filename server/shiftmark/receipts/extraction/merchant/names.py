"""Tells what a piece of text is, and cuts a business name out of it."""

import re

from rapidfuzz import fuzz

from shiftmark.receipts.extraction.keywords import correct_word
from shiftmark.receipts.extraction.merchant import vocabulary
from shiftmark.receipts.extraction.text import (
    join_spaced_letters,
    keep_alphanumerics,
    normalise_text,
)
from shiftmark.receipts.extraction.towns import US_STATE, get_town

MAX_FRAGMENT_LENGTH = 3
MIN_SIMILARITY = 85

# Registration, branch and telephone numbers that share a line with the name.
NUMBER_PATTERN = re.compile(
    r"""
    \(? \b \d{3} \W{1,2} \d{3} \W \d{4} $                     # "617-555-0188"
    | \( [^()]* \d{3} [^()]* \)?                              # "(728515-M)"
    | \# \s? [A-Z]* \d [\d\-]*                                # "#1042"
    | \d{5,} [.\-]? [A-Za-z] \b                               # "728515-M"
    | (?<=[A-Za-z.'][ ]) [\- ]* [A-Z]? \d [\d /\-]{2,} $      # the end of "Heron - 1987"
    """,
    re.VERBOSE,
)
# "Tel. 0107670800" and the rest of its line
CONTACT_PATTERN = re.compile(
    rf"(?i){vocabulary.CONTACT_LABEL_PATTERN.pattern}\W*[A-Z]{{0,3}}\W?\d.*"
)
# "Store 613"
BRANCH_PATTERN = re.compile(rf"(?i){vocabulary.BRANCH_LABEL_PATTERN.pattern}[ .:#]*\d[\d\-]*")
# "Issued by:"
FIELD_LABEL_PATTERN = re.compile(r"^[^:]*:")
NON_NAME_PATTERN = re.compile(
    r"""
    \d{5} | \d[a-z]\d                   # a code: "31802016", "4f2"
    | \d{3} [ \-] \d{3}                 # a telephone number: "555 0100"
    | \$\d | \d [.,:/] \d\d             # a price, time or date: "$5", "4.00", "11:23", "18/03"
    | ww\. | \.com\b | // | \w@\w+\.    # a web or e-mail address
    | : (?![a-z]$)                      # a labelled value, but not the possessive "heron:s"
    """,
    re.VERBOSE,
)
NUMBERED_ADDRESS_PATTERN = re.compile(
    r"""
    ^ (?:\d{3,5} | \d\d-\d{3} | \d{3}[ ]\d\d) [ ] [a-z]   # "219 south court", "00-950 warszawa"
    | ^ (?:no\W*)? \d [\w\-]* , [ ]? [a-z]                # "no. 7, simpang lima"
    | [a-z] , [ ]? \d{1,3} \b (?![.,:/])                  # "san telmo, 2"
    | \b [a-z]{1,2} \d [a-z\d]? [ ] \d [a-z]{2} \b        # "ec1a 4jq"
    | \b [a-z]{2} [., ]+ \d{5} (?:-\d{4})? $              # "tx 78701"
    """,
    re.VERBOSE,
)
# "1200 north town center" is an address, although it ends in a trade.
LONG_ADDRESS_PATTERN = re.compile(r"\d{3,} \w+ \w+ ")
# Any number but a branch's, such as "#1042"
HOUSE_NUMBER_PATTERN = re.compile(r"(?<![#\d])\d")
# "Austin, TX" and "Austin TX". Without a comma, "CO" is a company.
TOWN_AND_STATE_PATTERN = re.compile(rf"(?:, ?[A-Z]{{2}}| (?!CO){US_STATE})\.?$")
CHINESE_CHARACTERS = r"[\u4e00-\u9fff]+"
CORRECTION_BY_PATTERN = {
    re.compile(r"(?<=[A-Z])0(?=[A-Z])|(?<=[A-Z]{3})0\b"): "O",  # "HER0N", "MERCAD0"
    re.compile(r"(?i)\bsp\W{0,2}[z2]\W?[o0]\W{0,2}[o0]\b"): "Sp. z o.o",  # "Sp. 2 0.0"
    re.compile(r"\bS[DO0]N\b(\W+)BH[O0]\b"): r"SDN\1BHD",  # "SON BHO"
    # A row of asterisks beside a Latin name is read as Chinese characters.
    re.compile(rf"^{CHINESE_CHARACTERS}(?= ?[A-Za-z])"): "",
    re.compile(rf"(?<=[A-Za-z]) ?{CHINESE_CHARACTERS}$"): "",
    re.compile(r"(?<=[a-z])11(?!\d)"): "ll",  # "Gri11"
    re.compile(r"(?<=[a-z])[1\]](?!\d)"): "l",  # "Hote1"
}
DECORATION_CHARACTERS = " *=~-,!·<>®™©•"
# Phrases that only resemble "Inc", "S.A." and "Limited".
FALSE_LEGAL_FORM_PATTERN = re.compile(r"\binc\b.*(?:gst|vat|tax)|'s a\b|limited time")
LONG_WORD_PATTERN = re.compile(r"\w{7,}")


def extract_name(text: str) -> str | None:
    """Return `text` without the greeting and numbers around a name, or None if it is no name."""
    text = CONTACT_PATTERN.sub("", text)
    name = vocabulary.INTRODUCTION_PATTERN.split(text)[-1]
    name = NUMBER_PATTERN.sub("", BRANCH_PATTERN.sub("", name))
    for pattern, replacement in CORRECTION_BY_PATTERN.items():
        name = pattern.sub(replacement, name)
    if legal_forms := list(vocabulary.LEGAL_FORM_PATTERN.finditer(name, pos=1)):
        # Digits after the legal form belong to a registration number or an address.
        end = legal_forms[-1].end()
        if re.search(r"\d", name[end:]):
            name = name[:end]
        name = FIELD_LABEL_PATTERN.sub("", name)
    elif is_address(text):
        return None
    name = " ".join(name.replace("_", " ").split()).strip(DECORATION_CHARACTERS).lstrip(".: ")
    return name if _is_possible_name(normalise_text(name)) else None


def is_address(text: str) -> bool:
    text = normalise_text(text)
    last_word = NUMBER_PATTERN.sub("", text).strip(" .").rpartition(" ")[-1]
    if is_generic(last_word) and not LONG_ADDRESS_PATTERN.match(text):
        # A business named after its address, such as "5th Street Grill".
        return False
    has_street = vocabulary.STREET_PATTERN.search(text) and HOUSE_NUMBER_PATTERN.search(text)
    patterns = (vocabulary.STREET_AFFIX_PATTERN, NUMBERED_ADDRESS_PATTERN)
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
    return len(keep_alphanumerics(name)) <= MAX_FRAGMENT_LENGTH


def is_same_name(first: str, second: str) -> bool:
    return fuzz.ratio(first, second, processor=keep_alphanumerics) >= MIN_SIMILARITY


def contains_name(text: str, name: str) -> bool:
    """Return whether `name` is in `text`: nearly, or as a whole word if it is very short."""
    letters, name_letters = keep_alphanumerics(text), keep_alphanumerics(name)
    if is_fragment(name):
        return name_letters in map(keep_alphanumerics, re.split(r"[ .\-]", text))
    if len(name_letters) > len(letters) + 1:
        return False
    return fuzz.partial_ratio(name_letters, letters, score_cutoff=MIN_SIMILARITY) > 0


def _is_possible_name(text: str) -> bool:
    letter_count = sum(character.isalpha() for character in text)
    if letter_count < max(2, len(text.replace(" ", "")) / 2):
        return False
    if NON_NAME_PATTERN.search(text) or vocabulary.STANDALONE_WORD_PATTERN.fullmatch(text):
        return False
    return has_legal_form(text) or not _is_boilerplate(join_spaced_letters(text))


def _is_boilerplate(text: str) -> bool:
    patterns = (
        vocabulary.BOILERPLATE_PATTERN,
        vocabulary.CONTACT_LABEL_PATTERN,
        vocabulary.ORDER_LABEL_PATTERN,
        vocabulary.ADVERTISING_PATTERN,
    )
    text = LONG_WORD_PATTERN.sub(
        lambda match: correct_word(match[0], vocabulary.BOILERPLATE_WORDS), text
    )
    return any(pattern.search(text) for pattern in patterns)
