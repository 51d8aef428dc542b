from base64 import urlsafe_b64encode

import pytest
from sqlalchemy import select

from shiftmark.core.pagination import InvalidCursorError, PageParams, fetch_page
from shiftmark.members.models import Member
from tests.support.builders import create_member

NAME_ORDER = [Member.name, Member.id]


async def fetch_names_by_page(session, **options):
    pages, cursor = [], None
    while not pages or cursor:
        page = await fetch_page(session, select(Member), PageParams(cursor, limit=2), **options)
        pages.append([member.name for member in page.items])
        cursor = page.next_cursor
    return pages


@pytest.fixture(autouse=True)
async def members(session, organisation):
    for name in ["Ben", "Ana", "Cem", "Ben"]:
        await create_member(session, organisation, name=name)


async def test_equal_sort_values_are_split_across_pages_without_loss(session):
    pages = await fetch_names_by_page(session, order_by=NAME_ORDER)

    assert pages == [["Ana", "Ben"], ["Ben", "Cem"]]


async def test_descending_order_starts_with_the_newest_row(session):
    order_by = [Member.created_at, Member.id]

    pages = await fetch_names_by_page(session, order_by=order_by, descending=True)

    assert pages == [["Ben", "Cem"], ["Ana", "Ben"]]


@pytest.mark.parametrize(
    "content",
    [b"\xff", b"7", b'["Ana"]', b'["Ana", "no-uuid"]', b'["\\u0000", "%s"]' % (b"0" * 32)],
)
async def test_malformed_cursor_is_refused(session, content):
    params = PageParams(cursor=urlsafe_b64encode(content).decode())

    with pytest.raises(InvalidCursorError):
        await fetch_page(session, select(Member), params, order_by=NAME_ORDER)
