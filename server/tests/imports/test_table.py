import pytest

from shiftmark.imports.errors import (
    DuplicateColumnError,
    MissingColumnsError,
    UnbalancedQuoteError,
    UndecodableFileError,
)
from shiftmark.imports.members import LAYOUT
from shiftmark.imports.table import read_table


def read_text(text):
    return read_table(text.encode(), LAYOUT)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("email;name\nana@example.com;Ana Ruiz", id="semicolons"),
        pytest.param("email\tname\nana@example.com\tAna Ruiz", id="tabs"),
        pytest.param("\ufeffemail,name\r\nana@example.com,Ana Ruiz\r\n", id="byte-order mark"),
        pytest.param("Team, March\n\nemail;name\nana@example.com;Ana Ruiz", id="title"),
        pytest.param("email,name\n,\n\nana@example.com,Ana Ruiz\n ,\n", id="empty rows"),
        pytest.param(";email;name;\n;ana@example.com;Ana Ruiz;", id="empty columns"),
        pytest.param(' email , name\nana@example.com\u00a0, "Ana  Ruiz"', id="stray spaces"),
        pytest.param('email,name\n"ana@example.com" , "Ana Ruiz" ', id="spaces after quotes"),
        pytest.param("NAME,E-Mail\nAna Ruiz,ana@example.com", id="header order and spelling"),
        pytest.param("Email address,Full name\nana@example.com,Ana Ruiz", id="header aliases"),
    ],
)
def test_spreadsheet_file_reads_like_a_clean_one(text):
    [row] = read_text(text).rows

    assert row.cells == {"email": "ana@example.com", "name": "Ana Ruiz"}


def test_row_numbers_are_those_of_the_spreadsheet():
    table = read_text('Team\n\nemail,name\na@example.com,"Ana\nRuiz"\n\nb@example.com,Bo')

    assert [row.number for row in table.rows] == [4, 6]


def test_unknown_columns_are_reported():
    assert read_text("email,Department,\n").ignored_headers == ["Department"]


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused(encoding):
    with pytest.raises(UndecodableFileError):
        read_table("email,name\ntomas@example.com,Tomás".encode(encoding), LAYOUT)


@pytest.mark.parametrize("text", ["", "name\nAna Ruiz"])
def test_file_without_the_required_header_is_refused(text):
    with pytest.raises(MissingColumnsError):
        read_text(text)


def test_repeated_column_is_refused():
    with pytest.raises(DuplicateColumnError):
        read_text("email,E-mail\n")


def test_unclosed_quote_is_refused_with_its_row():
    with pytest.raises(UnbalancedQuoteError) as raised:
        read_text('email,name\na@example.com,"Ana\nb@example.com,Bo\n')

    assert raised.value.values == {"row": 2}
