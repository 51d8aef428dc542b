import re

import pytest

from dev.catalogues import extract_messages, read_catalogue
from shiftmark.core.translation import LOCALES_DIRECTORY, Language


@pytest.fixture(params=[language for language in Language if language is not Language.ENGLISH])
def messages(request):
    catalogue = read_catalogue(LOCALES_DIRECTORY / f"{request.param}.po")
    return [message for message in catalogue if message.id]


def find_placeholders(text):
    return set(re.findall(r"\{.*?\}", text))


def test_catalogue_lists_exactly_the_messages_in_the_source(messages):
    expected_ids = {message.id for message in extract_messages() if message.id}

    assert {message.id for message in messages} == expected_ids, "Run `python -m dev.catalogues`"


def test_every_message_is_translated(messages):
    assert [item.id for item in messages if item.fuzzy or not item.string] == []


def test_translations_keep_their_placeholders(messages):
    assert [
        item.id for item in messages if find_placeholders(item.id) != find_placeholders(item.string)
    ] == []
