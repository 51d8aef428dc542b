"""Keyset pagination. A cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar, TypeVarTuple

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Label, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from shiftmark.core.errors import InvalidInputError
from shiftmark.core.schemas import NO_NUL_PATTERN, Schema

DEFAULT_LIMIT = 50
MAX_LIMIT = 200
# Values that Python accepts and PostgreSQL does not must fail as a bad cursor.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    str: Annotated[str, Field(pattern=NO_NUL_PATTERN)],
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
}

ItemT = TypeVar("ItemT")
ColumnTs = TypeVarTuple("ColumnTs")


class InvalidCursorError(InvalidInputError):
    field = "cursor"


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class ResultPage(Generic[ItemT]):
    """A page of database rows. `Page[ItemRead].model_validate` turns it into a response."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageParams:
    cursor: str | None = None
    limit: int = DEFAULT_LIMIT


async def get_page_params(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_LIMIT)] = DEFAULT_LIMIT,
) -> PageParams:
    return PageParams(cursor, limit)


PageParamsDep = Annotated[PageParams, Depends(get_page_params)]


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    params: PageParams,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> ResultPage[ItemT]:
    """Page a statement that selects one entity. See `fetch_row_page` for `order_by`."""
    page = await fetch_row_page(
        session, statement, params, order_by=order_by, descending=descending
    )
    return ResultPage([row[0] for row in page.items], page.next_cursor)


async def fetch_row_page(
    session: AsyncSession,
    statement: Select[*ColumnTs],
    params: PageParams,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = False,
) -> ResultPage[tuple[*ColumnTs]]:
    """Page a statement. The `order_by` expressions must be typed, non-null and jointly unique."""
    keys: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(order_by)
    ]
    if params.cursor:
        row_key, cursor_key = tuple_(*order_by), tuple_(*_decode_cursor(params.cursor, keys))
        statement = statement.where(row_key < cursor_key if descending else row_key > cursor_key)
    ordering = [key.desc() if descending else key.asc() for key in keys]
    result = await session.execute(
        statement.add_columns(*keys).order_by(*ordering).limit(params.limit + 1)
    )
    rows = result.all()
    items: list[Any] = [row[: -len(keys)] for row in rows[: params.limit]]
    if len(rows) <= params.limit:
        return ResultPage(items, None)
    last_key = rows[params.limit - 1][-len(keys) :]
    return ResultPage(items, urlsafe_b64encode(to_json(last_key)).decode())


def _decode_cursor(cursor: str, keys: Sequence[Label[Any]]) -> list[SQLColumnExpression[Any]]:
    try:
        return [
            literal(_parse_cursor_value(value, key.type.python_type), key.type)
            for key, value in zip(keys, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (ValueError, TypeError):
        raise InvalidCursorError from None


def _parse_cursor_value(value: object, python_type: type) -> object:
    return TypeAdapter(CURSOR_VALUE_TYPES.get(python_type, python_type)).validate_python(value)
